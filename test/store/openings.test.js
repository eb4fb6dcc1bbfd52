import {reorderOpenings} from 'store/openingOrders/commands';
import {
  createOpening,
  duplicateOpening,
  updateOpening,
} from 'store/openings/commands';
import {getOpening, listOpenings} from 'store/openings/queries';
import {saveWindowSet} from 'store/windowSets/commands';
import {getWindowSet} from 'store/windowSets/queries';
import {seedProjects} from '../../dev/samples/seedProjects';
import {createTestStore} from '../support/createTestStore';
import {OPENING_VALUES, SET_VALUES, createSurvey} from './createSurvey';

const addOpening = (store, projectId, label) =>
  createOpening(store, projectId, {...OPENING_VALUES, label});

test('refuses an out-of-range reading and keeps the old one', async () => {
  const {store, openingId} = await createSurvey();
  await expect(
    updateOpening(store, openingId, {wTop: 49}),
  ).rejects.toMatchObject({code: 'invalidValue'});
  expect((await getOpening(store, openingId)).wTop).toBe(1200);
});

test('stores SQL in a label as text', async () => {
  const {store, openingId} = await createSurvey();
  const label = "'); DROP TABLE openings; --";
  await updateOpening(store, openingId, {label});
  expect((await getOpening(store, openingId)).label).toBe(label);
});

test('lists an opening that is added after a reorder last', async () => {
  const {store, projectId, openingId} = await createSurvey();
  const secondId = await addOpening(store, projectId, 'W2');
  await reorderOpenings(store, projectId, [secondId, openingId]);
  await addOpening(store, projectId, 'W3');
  expect(
    (await listOpenings(store, projectId)).map(opening => opening.label),
  ).toEqual(['W2', 'W1', 'W3']);
});

test('refuses the opening after the 2000th, and names the limit', async () => {
  const {store, services} = await createTestStore();
  const [{projectId}] = await seedProjects(services, [
    {name: 'Tower', openings: Array(1999).fill({})},
  ]);
  await addOpening(store, projectId, 'W2000');
  await expect(addOpening(store, projectId, 'W2001')).rejects.toMatchObject({
    code: 'tooManyOpenings',
    params: {limit: 2000},
  });
});

test('a duplicate has the next label and its readings marked as copied', async () => {
  const {store, openingId} = await createSurvey();
  const copyId = await duplicateOpening(store, openingId);
  expect(await getOpening(store, copyId)).toMatchObject({
    label: 'W2',
    wTop: 1200,
    copiedFields: ['wTop'],
  });
});

describe('with a set', () => {
  async function createSurveyWithSet() {
    const survey = await createSurvey();
    const {store, projectId, openingId} = survey;
    await saveWindowSet(store, {projectId, openingId, values: SET_VALUES});
    return survey;
  }

  test('an edit of the opening keeps the set', async () => {
    const {store, openingId} = await createSurveyWithSet();
    await updateOpening(store, openingId, {wTop: 1750});
    expect(await getWindowSet(store, openingId)).toMatchObject(SET_VALUES);
  });

  test('a duplicate and its original each have the set', async () => {
    const {store, openingId} = await createSurveyWithSet();
    const copyId = await duplicateOpening(store, openingId);
    expect(await getWindowSet(store, copyId)).toMatchObject(SET_VALUES);
    expect(await getWindowSet(store, openingId)).toMatchObject(SET_VALUES);
  });

  test('a second set is refused', async () => {
    const {store, projectId, openingId} = await createSurveyWithSet();
    await expect(
      saveWindowSet(store, {projectId, openingId, values: SET_VALUES}),
    ).rejects.toMatchObject({code: 'openingHasSet'});
  });

  test('the set moves to a new opening', async () => {
    const {store, projectId, openingId} = await createSurveyWithSet();
    const newId = await saveWindowSet(store, {
      projectId,
      newOpening: {label: 'B1', type: 'balconyDoor'},
      loadedSet: await getWindowSet(store, openingId),
      values: SET_VALUES,
    });
    expect(await getWindowSet(store, openingId)).toBeNull();
    expect(await getWindowSet(store, newId)).toMatchObject(SET_VALUES);
  });
});
