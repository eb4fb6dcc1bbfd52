import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Button} from 'common/Button/Button';
import {renderWithProviders} from '../support/renderApp';

const pressSave = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

test('ignores a second press while onPress is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press again after onPress has settled', async () => {
  const onPress = jest.fn(async () => {});
  await renderWithProviders(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('shows a rejection of onPress as an error toast', async () => {
  const onPress = () => Promise.reject(new Error('database or disk is full'));
  await renderWithProviders(<Button label="Save" onPress={onPress} />);

  pressSave();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test.each(['isBusy', 'isDisabled'])(
  'ignores a press when %s',
  async propName => {
    const onPress = jest.fn();
    await renderWithProviders(
      <Button label="Save" onPress={onPress} {...{[propName]: true}} />,
    );

    await userEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).not.toHaveBeenCalled();
  },
);
