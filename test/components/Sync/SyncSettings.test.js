import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {SyncSettings} from 'components/Sync/SyncSettings';
import {unsupportedSyncStore} from 'services/syncStore/unsupportedSyncStore';
import {listProjects} from 'store/projects/queries';
import {
  listConflictedOpenings,
  listOpeningConflicts,
  resolveConflict,
} from 'store/sync/conflicts';
import {createRemoteDevice} from '../../../dev/fakes/sync/createRemoteDevice';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestServices} from '../../support/createTestServices';
import {renderWithProviders} from '../../support/renderApp';

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const toggleSync = () =>
  act(async () =>
    fireEvent.press(screen.getByRole('switch', {name: 'iCloud sync'})),
  );
const runPasses = () => act(() => jest.advanceTimersByTimeAsync(3000));

async function renderSynced() {
  const services = createTestServices();
  await seedProjects(services, [{name: 'Flat 4B', openings: [{wTop: 1200}]}]);
  const {store} = await renderWithProviders(<SyncSettings />, {services});
  // React's act() needs the real microtask queue and setImmediate.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await toggleSync();
  await runPasses();
  return {store, services, syncStore: services.syncStore};
}

afterEach(() => jest.useRealTimers());

test('sync is off at first', async () => {
  await renderWithProviders(<SyncSettings />);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(
    screen.getByText(/iCloud unavailable\s+Sync is off/),
  ).toBeOnTheScreen();
});

test('without iCloud, the switch is disabled and the reason is shown', async () => {
  await renderWithProviders(<SyncSettings />, {
    services: createTestServices({syncStore: unsupportedSyncStore}),
  });
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(
    screen.getByText(/iCloud unavailable\s+iCloud needs an iPhone/),
  ).toBeOnTheScreen();
});

test('turning sync on shows the time of the last sync', async () => {
  await renderSynced();
  expect(screen.getByText(/^Up to date · Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('turning sync off deletes nothing', async () => {
  const {store, syncStore} = await renderSynced();
  await toggleSync();
  await runPasses();
  expect(await listProjects(store)).toHaveLength(1);
  expect(syncStore.getCloud().listPaths()).toHaveLength(2);
});

test.each([
  [{unavailableReason: 'signedOut'}, /iCloud unavailable\s+Sign in to iCloud/],
  [
    {unavailableReason: 'offline'},
    /iCloud unavailable\s+There is no connection/,
  ],
  [{isStorageFull: true}, /iCloud storage is full\s+Free up space/],
  [{delayMs: 60_000}, /^Syncing…$/],
])('the condition %j shows %s', async (conditions, expected) => {
  const {syncStore} = await renderSynced();
  syncStore.setConditions(conditions);
  await runPasses();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('returning to the app starts a pass, and Try again repeats a failed one', async () => {
  const {syncStore} = await renderSynced();
  jest
    .spyOn(syncStore, 'pullRecords')
    .mockRejectedValueOnce(new Error('Pull failed'));
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.getByText(/^Sync failed/)).toBeOnTheScreen();
  await pressButton(/Try again/);
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.getByText(/^Up to date/)).toBeOnTheScreen();
});

test.each([
  ['Upload', 2],
  ['Cancel', 0],
])(
  'after an account change, %s leaves %i records in the new account',
  async (answer, recordCount) => {
    const {syncStore} = await renderSynced();
    syncStore.switchAccount();
    await runPasses();
    await pressButton('Sync with the new account');
    await pressButton(answer);
    await runPasses();
    expect(syncStore.getCloud().listPaths()).toHaveLength(recordCount);
  },
);

test('skipped records are reported until dismissed', async () => {
  const {services} = await renderSynced();
  await createRemoteDevice(services).injectUnreadableRecords();
  await runPasses();
  await pressButton(/2 items were skipped/);
  expect(
    screen.getByText(/1 item comes from a newer version/),
  ).toBeOnTheScreen();
  await pressButton('Hide notice');
  await runPasses();
  expect(screen.queryByText('2 items were skipped')).toBeNull();
});

test('an opening with a conflict is listed', async () => {
  const {services} = await renderSynced();
  await createRemoteDevice(services).injectReadingConflict();
  await runPasses();
  await pressButton(/1 opening has sizes to compare/);
  expect(screen.getByRole('button', {name: 'W1'})).toHaveTextContent(/Flat 4B/);
});

test('a list that another device emptied stays closed at the next conflict', async () => {
  const {services, store} = await renderSynced();
  const remoteDevice = createRemoteDevice(services);
  await remoteDevice.injectReadingConflict();
  await runPasses();
  await pressButton(/1 opening has sizes to compare/);
  const [opening] = await listConflictedOpenings(store);
  const [conflict] = await listOpeningConflicts(store, opening.id);
  await act(() => resolveConflict(store, conflict));

  await remoteDevice.injectReadingConflict();
  await runPasses();

  expect(screen.queryByText('Sizes to compare')).toBeNull();
  expect(screen.getByText('1 opening has sizes to compare')).toBeOnTheScreen();
});
