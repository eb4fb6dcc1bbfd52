import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {createSyncEngine} from 'sync/createSyncEngine';
import {createRemoteDevice} from '../../dev/fakes/sync/createRemoteDevice';
import {createTestStore} from '../support/createTestStore';
import {addOpening, addProject} from './support/surveyData';

async function startEngine() {
  const {store, services} = await createTestStore();
  const {syncStore} = services;
  const openingId = await addOpening({store}, await addProject({store}), {
    wTop: 1200,
  });
  jest.useFakeTimers();
  const engine = createSyncEngine({store, syncStore});
  const stopSync = engine.startSync();
  await jest.advanceTimersByTimeAsync(10_000);
  const pushRecords = jest.spyOn(syncStore, 'pushRecords');
  const pullRecords = jest.spyOn(syncStore, 'pullRecords');
  return {
    store,
    services,
    syncStore,
    engine,
    stopSync,
    openingId,
    pushRecords,
    pullRecords,
  };
}

afterEach(() => jest.useRealTimers());

test('a first pass ends up to date, with its time', async () => {
  const {engine, services} = await startEngine();
  expect(engine.getStatus()).toMatchObject({
    state: 'upToDate',
    lastSyncedAt: services.clock.getTime(),
  });
});

test('an idle engine makes no calls', async () => {
  const {pullRecords} = await startEngine();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(pullRecords).not.toHaveBeenCalled();
});

test('a series of readings is pushed once', async () => {
  const {store, openingId, pushRecords} = await startEngine();
  for (const wTop of [1101, 1102, 1103]) {
    await updateOpening(store, openingId, {wTop});
    await jest.advanceTimersByTimeAsync(500);
  }
  await jest.advanceTimersByTimeAsync(10_000);
  expect(pushRecords.mock.calls).toMatchObject([[[{data: {wTop: 1103}}]]]);
});

test('a remote change starts a pass', async () => {
  const {store, services, openingId} = await startEngine();
  await createRemoteDevice(services).injectReadingConflict();
  await jest.advanceTimersByTimeAsync(1000);
  expect((await getOpening(store, openingId)).wTop).toBe(1212);
});

test('a failing pass is retried after 5, 10, 20 seconds and so on, up to 5 minutes', async () => {
  const {engine, pullRecords} = await startEngine();
  const callTimes = [];
  pullRecords.mockImplementation(async () => {
    callTimes.push(Date.now());
    throw new Error('Pull failed');
  });
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(1_000_000);
  const delays = callTimes
    .slice(1)
    .map((time, index) => (time - callTimes[index]) / 1000);
  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('a failure is reported until a retry succeeds', async () => {
  const {engine, pullRecords} = await startEngine();
  const error = new Error('Pull failed');
  pullRecords.mockRejectedValueOnce(error);
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(engine.getStatus()).toMatchObject({state: 'failed', error});
  await jest.advanceTimersByTimeAsync(5000);
  expect(engine.getStatus().state).toBe('upToDate');
});

test('a call that never settles times out', async () => {
  const {engine, pullRecords} = await startEngine();
  pullRecords.mockReturnValueOnce(new Promise(() => {}));
  engine.requestSync();
  await jest.advanceTimersByTimeAsync(121_000);
  expect(engine.getStatus().error.message).toMatch('pullRecords took longer');
});

test('a slow call does not block an edit', async () => {
  const {store, syncStore, engine, openingId} = await startEngine();
  syncStore.setConditions({delayMs: 60_000});
  await jest.advanceTimersByTimeAsync(2000);
  await updateOpening(store, openingId, {wTop: 1198});
  expect(engine.getStatus().state).toBe('syncing');
  expect((await getOpening(store, openingId)).wTop).toBe(1198);
});

test('stopping during a pass pushes nothing more', async () => {
  const {store, syncStore, engine, stopSync, openingId, pushRecords} =
    await startEngine();
  await updateOpening(store, openingId, {wTop: 1198});
  syncStore.setConditions({delayMs: 5000});
  await jest.advanceTimersByTimeAsync(2000);
  stopSync();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(pushRecords).not.toHaveBeenCalled();
  expect(engine.getStatus().state).toBe('off');
});
