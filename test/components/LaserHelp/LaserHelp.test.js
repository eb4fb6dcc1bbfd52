import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {LaserHelp} from 'components/LaserHelp/LaserHelp';
import {renderWithProviders} from '../../support/renderApp';

const PAIRING_TEXTS = {
  ios: /under Other Devices/,
  android: /tap Connected devices/,
};

let services;

function sendReading(text) {
  fireEvent(screen.getByLabelText('Test a reading'), 'submitEditing', {
    nativeEvent: {text},
  });
}

beforeEach(async () => {
  ({services} = await renderWithProviders(<LaserHelp />));
});

test('starts with the steps for this platform', () => {
  expect(screen.getByText(PAIRING_TEXTS[Platform.OS])).toBeOnTheScreen();
});

test('shows the steps for the other platform on request', () => {
  fireEvent.press(screen.getByRole('radio', {checked: false}));

  expect(
    screen.getByText(PAIRING_TEXTS[Platform.OS === 'ios' ? 'android' : 'ios']),
  ).toBeOnTheScreen();
});

test('shows the raw text and the value that it gives', () => {
  sendReading('1,234 m');

  expect(screen.getByText('1,234 m')).toBeOnTheScreen();
  expect(screen.getByText('1234 mm')).toBeOnTheScreen();
});

test.each([
  ['1.234', /No unit, so read as metres/],
  ['abc', /one metric value/],
  ['&:é"\',', /looks like a French or Czech/],
  ['12 m', /from 50 to 10000 mm/],
])('explains the reading %s', (text, expectedText) => {
  sendReading(text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a doubled Enter counts once', () => {
  sendReading('1.234m');
  sendReading('');

  expect(services.haptics.vibrations).toEqual(['success']);
});
