import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';

jest.mock('imports/importDocument', () => {
  throw new Error('importDocument was evaluated at start-up');
});
jest.mock('exports/createBackup', () => {
  throw new Error('createBackup was evaluated at start-up');
});

test('the app starts without evaluating the import and backup code', async () => {
  await renderApp();

  expect(
    await screen.findAllByRole('button', {name: 'Import project'}),
  ).not.toHaveLength(0);
});
