import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {useConfirm} from 'common/Confirm/useConfirm';
import {renderWithProviders} from '../support/renderApp';

function SheetExample() {
  const [isVisible, setIsVisible] = useState(false);
  const confirm = useConfirm();
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet
        isVisible={isVisible}
        title="Export"
        onClose={() => setIsVisible(false)}>
        <Button
          label="Share"
          onPress={() => confirm({title: 'Was it sent?'})}
        />
      </BottomSheet>
    </>
  );
}

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));
const queryButton = name => screen.queryByRole('button', {name});

async function openSheet() {
  await renderWithProviders(<SheetExample />);
  pressButton('Open');
}

async function dragSheet(translationY) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      {translationY, velocityY: 0},
    ]);
  });
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(queryButton('Share')).toBeOnTheScreen();
  expect(queryButton('Open')).toBeNull();
});

test('unmounts its content after Close', async () => {
  await openSheet();

  pressButton('Close');

  await waitForElementToBeRemoved(() =>
    screen.getByText('Share', {includeHiddenElements: true}),
  );
});

test('closes on a press outside it', async () => {
  await openSheet();

  fireEvent.press(
    screen.getByTestId('overlay-scrim', {includeHiddenElements: true}),
  );

  expect(queryButton('Open')).toBeOnTheScreen();
});

test('closes after a long drag', async () => {
  await openSheet();

  await dragSheet(200);

  await waitFor(() => expect(queryButton('Share')).toBeNull());
});

test('stays open after a short drag', async () => {
  await openSheet();

  await dragSheet(20);

  expect(queryButton('Share')).toBeOnTheScreen();
});

test('is hidden while a dialog is above it', async () => {
  await openSheet();

  pressButton('Share');

  expect(queryButton('Cancel')).toBeOnTheScreen();
  expect(queryButton('Share')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the Back button closes only the top overlay', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    pressButton('Share');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(queryButton('Cancel')).toBeNull();
    expect(queryButton('Share')).toBeOnTheScreen();
  });
}
