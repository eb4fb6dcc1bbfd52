import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {restartServices} from '../support/createTestServices';
import {createTestStore} from '../support/createTestStore';
import {createSurvey} from './createSurvey';

test('keeps the data over a restart', async () => {
  const {services, openingId} = await createSurvey();
  const {store} = await createTestStore(restartServices(services));
  expect(await getOpening(store, openingId)).toMatchObject({wTop: 1200});
});

test('refuses a database from a newer version', async () => {
  const {services} = await createSurvey();
  await services.database.executeBatch([{sql: 'PRAGMA user_version = 99'}]);
  await expect(
    createTestStore(restartServices(services)),
  ).rejects.toMatchObject({code: 'databaseTooNew'});
});

test('creates other ids after a restart', async () => {
  const {store, services} = await createTestStore();
  const {store: restartedStore} = await createTestStore(
    restartServices(services),
  );
  expect(restartedStore.createId()).not.toBe(store.createId());
});

test('notifies a subscriber of a write', async () => {
  const {store, openingId} = await createSurvey();
  const subscriber = jest.fn();
  store.subscribe(subscriber);
  await updateOpening(store, openingId, {wMid: 1198});
  expect(subscriber.mock.calls).toMatchObject([
    [[{type: 'opening', id: openingId}], {hasStatements: false}],
  ]);
});

test('does not notify a subscriber of a failed write', async () => {
  const {store, services, openingId} = await createSurvey();
  const subscriber = jest.fn();
  store.subscribe(subscriber);
  services.disk.setFull(true);
  await expect(updateOpening(store, openingId, {wMid: 1198})).rejects.toThrow(
    'disk is full',
  );
  expect(subscriber).not.toHaveBeenCalled();
});

test('keeps both of two concurrent writes to one opening', async () => {
  const {store, openingId} = await createSurvey();
  await Promise.all([
    updateOpening(store, openingId, {wMid: 1198}),
    updateOpening(store, openingId, {wBottom: 1202}),
  ]);
  expect(await getOpening(store, openingId)).toMatchObject({
    wMid: 1198,
    wBottom: 1202,
  });
});

test('stamps an edit later than its base when the clock goes back', async () => {
  const {store, services, openingId} = await createSurvey();
  const {updatedAt} = await getOpening(store, openingId);
  services.clock.advanceTime(-60000);
  await updateOpening(store, openingId, {wMid: 1198});
  expect((await getOpening(store, openingId)).updatedAt).toBeGreaterThan(
    updatedAt,
  );
});
