import {fireEvent, screen} from '@testing-library/react-native';
import {OperationPicker} from 'common/OperationPicker/OperationPicker';
import {renderWithProviders} from '../support/renderApp';

const TILT_AND_TURN = {
  operation: 'tiltTurn',
  hingeSide: 'left',
  direction: 'inward',
};

async function renderPicker(props) {
  const onChange = jest.fn();
  await renderWithProviders(
    <OperationPicker value={TILT_AND_TURN} onChange={onChange} {...props} />,
  );
  return onChange;
}

const queryChoice = name => screen.queryByRole('radio', {name});

test('changing to tilt clears the hinge side and keeps the direction', async () => {
  const onChange = await renderPicker();

  fireEvent.press(queryChoice('Tilt'));

  expect(onChange).toHaveBeenCalledWith({
    operation: 'tilt',
    hingeSide: null,
    direction: 'inward',
  });
});

test('pressing the selected choice clears it', async () => {
  const onChange = await renderPicker();

  fireEvent.press(queryChoice('Hinges left'));

  expect(onChange).toHaveBeenCalledWith({...TILT_AND_TURN, hingeSide: null});
});

test('sliding offers neither a hinge side nor a direction', async () => {
  await renderPicker({value: {operation: 'sliding'}});

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test.each([true, false])('Fixed follows canBeFixed: %s', async canBeFixed => {
  await renderPicker({canBeFixed});

  expect(queryChoice('Fixed') !== null).toBe(canBeFixed);
});

test('a read-only picker says the operation in words', async () => {
  await renderPicker({isReadOnly: true});

  expect(
    screen.getByText('Tilt and turn, hinges left, opens inward'),
  ).toBeOnTheScreen();
});
