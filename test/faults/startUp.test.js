import {SURVEY_SCHEMA} from 'store/migrations/surveySchema';
import {openStore} from 'store/openStore';
import {deleteProject} from 'store/projects/commands';
import {createTestServices} from '../support/createTestServices';
import {createTestStore} from '../support/createTestStore';
import {createSurvey} from './support/createSurvey';
import {restartDevice, restoreSnapshot, takeSnapshot} from './support/device';
import {FAULT_KINDS} from './support/injectFault';
import {listOrphanedFiles, readStoredData} from './support/storedData';
import {runTrials} from './support/testEachFault';

async function readSchema({database}) {
  return {
    version: await database.query('PRAGMA user_version'),
    objects: await database.query('SELECT sql FROM sqlite_master ORDER BY sql'),
  };
}

async function findOrphanedFiles(services) {
  return listOrphanedFiles(services, await readStoredData(services));
}

/** Resolves to the device after a start-up with the trial's fault and a restart. */
async function startWithFault(kind, {services, injector, callIndex}) {
  injector.armFault(kind, callIndex);
  const [{status}] = await Promise.allSettled([openStore(injector.services)]);
  return {status, ...(await restartDevice(services))};
}

async function createOutdatedServices() {
  const services = createTestServices();
  await services.database.open();
  await services.database.executeBatch(
    [
      ...SURVEY_SCHEMA,
      "UPDATE settings SET companyName = 'Fenster'",
      'PRAGMA user_version = 1',
    ].map(sql => ({sql})),
  );
  return services;
}

describe.each(FAULT_KINDS)('%s at each call', kind => {
  test.each([
    ['an empty', createTestServices, null],
    ['an outdated', createOutdatedServices, 'Fenster'],
  ])(
    'the migration of %s database is reported, and completes after a restart',
    async (description, createServices, companyName) => {
      const schema = await readSchema((await createTestStore()).services);

      await runTrials(createServices, async trial => {
        const {status, services} = await startWithFault(kind, trial);

        expect(status).toBe(
          trial.injector.getFailedCall() ? 'rejected' : 'fulfilled',
        );
        expect(await readSchema(services)).toEqual(schema);
        const {rows} = await readStoredData(services);
        expect(rows['settings/1'].companyName).toBe(companyName);
      });
    },
  );

  test('the files of an interrupted deletion are removed after a restart', async () => {
    const survey = await createSurvey();
    const device = await createTestStore(
      await restoreSnapshot(survey.snapshot),
    );
    jest
      .spyOn(device.services.fileSystem, 'removePath')
      .mockRejectedValue(new Error('EIO'));
    await deleteProject(device.store, survey.projectId);
    expect(await findOrphanedFiles(device.services)).toHaveLength(3);
    const snapshot = takeSnapshot(device.services);

    await runTrials(
      () => restoreSnapshot(snapshot),
      async trial => {
        const {services} = await startWithFault(kind, trial);

        expect(await findOrphanedFiles(services)).toEqual([]);
      },
    );
  });
});
