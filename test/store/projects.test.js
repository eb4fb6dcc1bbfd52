import {reorderOpenings} from 'store/openingOrders/commands';
import {
  createOpening,
  deleteOpening,
  duplicateOpening,
  updateOpening,
} from 'store/openings/commands';
import {
  applySizeSettings,
  changeProjectStatus,
  createProject,
  deleteProject,
  markProjectShared,
  updateProject,
} from 'store/projects/commands';
import {getProjectOverview} from 'store/projects/contents';
import {getProject, listProjects} from 'store/projects/queries';
import {updateSettings} from 'store/settings/commands';
import {deleteWindowSet, saveWindowSet} from 'store/windowSets/commands';
import {
  OPENING_VALUES,
  PROJECT_VALUES,
  SET_VALUES,
  closeProject,
  createSurvey,
} from './createSurvey';

describe('size rules', () => {
  test.each([
    ['new', {gapSide: 10, gapTop: 15, gapBottom: 30}],
    ['replacement', {gapSide: 15, gapTop: 20, gapBottom: 30}],
  ])('a project in the context %s copies %j', async (context, expectedGaps) => {
    const {store} = await createSurvey();
    const projectId = await createProject(store, {...PROJECT_VALUES, context});
    expect(await getProject(store, projectId)).toMatchObject(expectedGaps);
  });

  test('a change in Settings leaves a project as it is', async () => {
    const {store, projectId} = await createSurvey();
    await updateSettings(store, {gapSideRepl: 25});
    expect((await getProject(store, projectId)).gapSide).toBe(15);
  });

  test('applying Settings changes a Draft project', async () => {
    const {store, projectId} = await createSurvey();
    await updateSettings(store, {gapSideRepl: 25});
    await applySizeSettings(store);
    expect((await getProject(store, projectId)).gapSide).toBe(25);
  });

  test('applying Settings leaves a Closed project as it is', async () => {
    const {store, projectId} = await createSurvey();
    await closeProject(store, projectId);
    await updateSettings(store, {gapSideRepl: 25});
    await applySizeSettings(store);
    expect((await getProject(store, projectId)).gapSide).toBe(15);
  });
});

describe('status', () => {
  test.each([
    [[], 'closed'],
    [['active'], 'draft'],
    [['active', 'closed'], 'draft'],
  ])('after %j, the status %s is refused', async (earlierStatuses, status) => {
    const {store, projectId} = await createSurvey();
    for (const earlierStatus of earlierStatuses) {
      await changeProjectStatus(store, projectId, earlierStatus);
    }
    await expect(
      changeProjectStatus(store, projectId, status),
    ).rejects.toMatchObject({code: 'statusChangeRefused'});
  });
});

describe('a Closed project', () => {
  async function createClosedSurvey() {
    const survey = await createSurvey();
    await closeProject(survey.store, survey.projectId);
    return survey;
  }

  test.each(
    Object.entries({
      updateProject: ({store, projectId}) =>
        updateProject(store, projectId, {name: 'Other'}),
      createOpening: ({store, projectId}) =>
        createOpening(store, projectId, OPENING_VALUES),
      updateOpening: ({store, openingId}) =>
        updateOpening(store, openingId, {wTop: 900}),
      duplicateOpening: ({store, openingId}) =>
        duplicateOpening(store, openingId),
      deleteOpening: ({store, openingId}) => deleteOpening(store, openingId),
      reorderOpenings: ({store, projectId}) =>
        reorderOpenings(store, projectId, []),
      saveWindowSet: ({store, projectId, openingId}) =>
        saveWindowSet(store, {projectId, openingId, values: SET_VALUES}),
      deleteWindowSet: ({store, openingId}) =>
        deleteWindowSet(store, openingId),
    }),
  )('refuses %s', async (name, runCommand) => {
    await expect(runCommand(await createClosedSurvey())).rejects.toMatchObject({
      code: 'projectClosed',
    });
  });

  test('can be reopened', async () => {
    const {store, projectId} = await createClosedSurvey();
    await changeProjectStatus(store, projectId, 'active');
    expect((await getProject(store, projectId)).status).toBe('active');
  });

  test('can be marked as shared', async () => {
    const {store, services, projectId} = await createClosedSurvey();
    await markProjectShared(store, projectId, 'revision');
    expect((await getProject(store, projectId)).sharedAt).toBe(
      services.clock.getTime(),
    );
  });

  test('can be deleted', async () => {
    const {store, projectId} = await createClosedSurvey();
    await deleteProject(store, projectId);
    expect(await listProjects(store)).toEqual([]);
  });
});

test('deleting a project deletes its openings and sets', async () => {
  const {store, projectId, openingId} = await createSurvey();
  await saveWindowSet(store, {projectId, openingId, values: SET_VALUES});
  await deleteProject(store, projectId);
  expect(
    await store.query(
      'SELECT id FROM openings UNION SELECT id FROM windowSets UNION SELECT id FROM setElements',
    ),
  ).toEqual([]);
});

test('editing an opening advances the last-edited time, but not the project record', async () => {
  const {store, services, projectId, openingId} = await createSurvey();
  const project = await getProject(store, projectId);
  services.clock.advanceTime(5000);
  await updateOpening(store, openingId, {wMid: 1198});
  expect((await listProjects(store))[0].lastEditedAt).toBe(
    services.clock.getTime(),
  );
  expect(await getProject(store, projectId)).toEqual(project);
});

describe('content revision', () => {
  const getRevision = async ({store, projectId}) =>
    (await getProjectOverview(store, projectId)).contentRevision;

  test.each(
    Object.entries({
      'a reading': ({store, openingId}) =>
        updateOpening(store, openingId, {wTop: 900}),
      'a deletion': ({store, openingId}) => deleteOpening(store, openingId),
      'a clearance': ({store, projectId}) =>
        updateProject(store, projectId, {gapTop: 5}),
    }),
  )('changes with %s', async (name, runCommand) => {
    const survey = await createSurvey();
    const revision = await getRevision(survey);
    await runCommand(survey);
    expect(await getRevision(survey)).not.toBe(revision);
  });

  test('stays the same when the status changes', async () => {
    const survey = await createSurvey();
    const revision = await getRevision(survey);
    await changeProjectStatus(survey.store, survey.projectId, 'active');
    expect(await getRevision(survey)).toBe(revision);
  });
});
