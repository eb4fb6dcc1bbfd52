import {act, fireEvent, screen} from '@testing-library/react-native';
import {useConfirm} from 'common/Confirm/useConfirm';
import {renderWithProviders} from '../support/renderApp';

let confirm;

function ConfirmProbe() {
  confirm = useConfirm();
  return null;
}

function openDialog(options) {
  let answer;
  act(() => {
    answer = confirm({title: 'Delete W1?', confirmLabel: 'Delete', ...options});
  });
  return answer;
}

beforeEach(() => renderWithProviders(<ConfirmProbe />));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (name, expectedAnswer) => {
  const answer = openDialog();

  fireEvent.press(screen.getByRole('button', {name}));

  await expect(answer).resolves.toBe(expectedAnswer);
});

test('a second request declines the first', async () => {
  const firstAnswer = openDialog();

  openDialog({title: 'Delete W2?'});

  await expect(firstAnswer).resolves.toBe(false);
});

test('a cancelLabel of null leaves one button', () => {
  openDialog({cancelLabel: null});

  expect(screen.getAllByRole('button')).toHaveLength(1);
});
