import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {updateProject} from 'store/projects/commands';
import {getProject} from 'store/projects/queries';
import {
  listConflictedOpenings,
  listOpeningConflicts,
  resolveConflict,
  restoreWindowSet,
} from 'store/sync/conflicts';
import {keepOverwrittenSet} from 'store/sync/keepOverwrittenSet';
import {deleteWindowSet} from 'store/windowSets/commands';
import {getWindowSet} from 'store/windowSets/queries';
import {syncDevices} from './support/createDevice';
import {createSyncedSurvey} from './support/createSyncedSurvey';
import {addProject, listRecords, saveSet} from './support/surveyData';

/** Edits the opening on each device in turn, a second apart, without syncing. */
async function editConcurrently({devices, openingId}, valuesByDevice) {
  for (const [index, values] of valuesByDevice.entries()) {
    devices[index].clock.advanceTime(index * 1000);
    await updateOpening(devices[index].store, openingId, values);
  }
}

async function listOfferedWidths({store}, openingId) {
  const conflicts = await listOpeningConflicts(store, openingId);
  return conflicts.map(({readings, windowSet}) =>
    readings ? readings.wTop : windowSet.elements[0].width,
  );
}

async function createReadingConflict() {
  const survey = await createSyncedSurvey();
  await editConcurrently(survey, [{wTop: 1198}, {wTop: 1210}]);
  await syncDevices(survey.devices);
  const [conflict] = await listOpeningConflicts(
    survey.first.store,
    survey.openingId,
  );
  return {...survey, conflict};
}

describe('readings', () => {
  test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
    'three concurrent edits give one result for the sync order %j',
    async order => {
      const survey = await createSyncedSurvey(3);
      await editConcurrently(survey, [
        {wTop: 1101},
        {wTop: 1102},
        {wTop: 1103},
      ]);
      await syncDevices(order.map(index => survey.devices[index]));
      for (const device of survey.devices) {
        expect((await getOpening(device.store, survey.openingId)).wTop).toBe(
          1103,
        );
        expect(await listOfferedWidths(device, survey.openingId)).toEqual([
          1102, 1101,
        ]);
      }
    },
  );

  test('equal timestamps resolve the same way on both devices', async () => {
    const {devices, first, second, openingId} = await createSyncedSurvey();
    await updateOpening(first.store, openingId, {wTop: 1101});
    await updateOpening(second.store, openingId, {wTop: 1102});
    await syncDevices(devices);
    expect(await listRecords(first)).toEqual(await listRecords(second));
    expect(await listOfferedWidths(first, openingId)).toHaveLength(1);
  });

  test('a reading that the loser cleared is offered as empty', async () => {
    const survey = await createSyncedSurvey();
    await editConcurrently(survey, [{wTop: null}, {room: 'Hall'}]);
    await syncDevices(survey.devices);
    expect(await listOfferedWidths(survey.first, survey.openingId)).toEqual([
      null,
    ]);
  });

  test('nothing is offered if both versions have the same readings', async () => {
    const survey = await createSyncedSurvey();
    await editConcurrently(survey, [{room: 'Hall'}, {floor: '2'}]);
    await syncDevices(survey.devices);
    expect(await listOfferedWidths(survey.first, survey.openingId)).toEqual([]);
  });

  test('nothing is offered when a device skips versions in between', async () => {
    const {first, second, third, openingId} = await createSyncedSurvey(3);
    await updateOpening(first.store, openingId, {wTop: 1101});
    await syncDevices([first, second]);
    await updateOpening(second.store, openingId, {wTop: 1102});
    await syncDevices([second, third]);
    expect(await listOfferedWidths(third, openingId)).toEqual([]);
  });

  test('a conflict persists after further edits of the opening', async () => {
    const {devices, first, second, openingId} = await createReadingConflict();
    await updateOpening(first.store, openingId, {hLeft: 1500});
    await updateOpening(first.store, openingId, {hRight: 1500});
    await syncDevices(devices);
    expect(await listOfferedWidths(second, openingId)).toEqual([1198]);
  });

  test('a decision on one device resolves the conflict on the other', async () => {
    const {devices, first, second, openingId, conflict} =
      await createReadingConflict();
    await resolveConflict(first.store, conflict);
    await syncDevices(devices);
    expect(await listOfferedWidths(second, openingId)).toEqual([]);
  });

  test('a conflict stays if the restored reading was not stored', async () => {
    const {first, openingId, conflict} = await createReadingConflict();
    await resolveConflict(first.store, conflict, {wTop: 1198});
    expect(await listOfferedWidths(first, openingId)).toEqual([1198]);
  });

  test('conflicted openings are listed for their own project only', async () => {
    const {first, projectId, openingId} = await createReadingConflict();
    expect(await listConflictedOpenings(first.store, projectId)).toMatchObject([
      {id: openingId, projectName: 'Flat 4B'},
    ]);
    expect(
      await listConflictedOpenings(first.store, await addProject(first)),
    ).toEqual([]);
  });

  test('a reading does not overwrite a concurrent rename of the project', async () => {
    const {devices, first, second, projectId, openingId} =
      await createSyncedSurvey();
    await updateProject(first.store, projectId, {name: 'Flat 5'});
    second.clock.advanceTime(1000);
    await updateOpening(second.store, openingId, {wTop: 1198});
    await syncDevices(devices);
    expect((await getProject(second.store, projectId)).name).toBe('Flat 5');
  });
});

describe('sets', () => {
  async function createSetConflict() {
    const survey = await createSyncedSurvey();
    await saveSet(survey.first, survey, 800);
    survey.second.clock.advanceTime(1000);
    await saveSet(survey.second, survey, 900);
    await syncDevices(survey.devices);
    return survey;
  }

  test('the sizes of a losing set are offered', async () => {
    const {devices, openingId} = await createSetConflict();
    for (const device of devices) {
      expect(await listOfferedWidths(device, openingId)).toEqual([800]);
    }
  });

  test('a restored set replaces the winner on both devices', async () => {
    const {devices, first, second, openingId} = await createSetConflict();
    const [conflict] = await listOpeningConflicts(first.store, openingId);
    await restoreWindowSet(first.store, conflict);
    await syncDevices(devices);
    expect(
      (await getWindowSet(second.store, openingId)).elements,
    ).toMatchObject([{width: 800}]);
    expect(await listOfferedWidths(second, openingId)).toEqual([]);
  });

  test('sizes that a deletion of the set never saw are offered', async () => {
    const survey = await createSyncedSurvey();
    const {devices, first, second, openingId} = survey;
    await saveSet(first, survey, 800);
    await syncDevices(devices);
    await deleteWindowSet(first.store, openingId);
    await saveSet(second, survey, 900);
    await syncDevices(devices);
    expect(await getWindowSet(second.store, openingId)).toBeNull();
    expect(await listOfferedWidths(first, openingId)).toEqual([900]);
  });

  test.each([
    [900, [{type: 'conflict', data: {windowSet: {elements: [{width: 900}]}}}]],
    [800, []],
  ])(
    'a form that loaded width 800 keeps a synced width of %i only if it differs',
    async (width, expected) => {
      const survey = await createSyncedSurvey();
      const {devices, first, second, projectId, openingId} = survey;
      await saveSet(first, survey, 800);
      await syncDevices(devices);
      const loadedSet = await getWindowSet(first.store, openingId);
      await saveSet(second, survey, width);
      await syncDevices(devices);
      expect(
        await keepOverwrittenSet(first.store, projectId, loadedSet),
      ).toMatchObject(expected);
    },
  );
});
