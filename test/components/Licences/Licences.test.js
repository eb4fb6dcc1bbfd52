import {fireEvent, screen} from '@testing-library/react-native';
import licences from 'assets/licences.json';
import {Licences} from 'components/Licences/Licences';
import {dependencies} from '../../../package.json';
import {renderWithProviders} from '../../support/renderApp';

test('scripts/generateLicences.mjs has run for the current dependencies', () => {
  expect(licences.map(entry => entry.name)).toEqual([
    'Poppins',
    'Lucide',
    ...Object.keys(dependencies),
  ]);
});

test('an entry opens its licence text', async () => {
  await renderWithProviders(<Licences />);

  fireEvent.press(screen.getByText('Poppins'));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
