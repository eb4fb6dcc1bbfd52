import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Body} from 'common/Text/Text';
import {createProject} from 'store/projects/commands';
import {App} from '../src/App';
import {
  createTestServices,
  restartServices,
} from './support/createTestServices';
import {createTestStore} from './support/createTestStore';
import {renderWithProviders} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('when the database cannot be opened', () => {
  async function renderWithFailingOpen() {
    const {store, services: firstServices} = await createTestStore();
    await createProject(store, {name: 'Flat 4B', context: 'new', units: 'mm'});
    const services = restartServices(firstServices);
    jest
      .spyOn(services.database, 'open')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    render(<App services={services} />);
  }

  test('the app says so, with the technical cause', async () => {
    await renderWithFailingOpen();

    expect(
      await screen.findByText('Your projects could not be opened'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/unable to open database file/)).toBeOnTheScreen();
  });

  test('Retry opens the existing projects', async () => {
    await renderWithFailingOpen();

    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('Flat 4B')).toBeOnTheScreen();
  });
});

test('a database from a newer version asks for an update', async () => {
  const services = createTestServices();
  await services.database.open();
  await services.database.query('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('a rendering error shows the recovery screen, which leads back to the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = false;
  function UnreliableScreen() {
    const [, setPressCount] = useState(0);
    if (isFailing) {
      throw new Error('Rendering failed');
    }
    return (
      <Body onPress={() => setPressCount(count => count + 1)}>Content</Body>
    );
  }
  await renderWithProviders(<UnreliableScreen />);

  isFailing = true;
  fireEvent.press(screen.getByText('Content'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isFailing = false;
  fireEvent.press(screen.getByRole('button', {name: 'Back to projects'}));
  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
