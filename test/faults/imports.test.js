import {createTestServices} from '../support/createTestServices';
import {createTestStore} from '../support/createTestStore';
import {
  acceptAll,
  createBackupBytes,
  importContent,
} from '../imports/support/fixtures';
import {createSurvey} from './support/createSurvey';
import {restoreSnapshot, takeSnapshot} from './support/device';
import {testEachFault} from './support/testEachFault';

let survey;
let backupBytes;
let emptySnapshot;
beforeAll(async () => {
  survey = await createSurvey();
  backupBytes = await createBackupBytes(
    await createTestStore(await restoreSnapshot(survey.snapshot)),
  );
  const {services} = await createTestStore(createTestServices());
  emptySnapshot = takeSnapshot(services);
});

// A project's failure reaches the caller in its result, not as a rejection.
async function importBackup(store, services) {
  const [{error}] = await importContent({store, services}, backupBytes, {
    resolveConflicts: acceptAll,
  });
  if (error) {
    throw error;
  }
}

testEachFault('import', {
  createServices: () => restoreSnapshot(emptySnapshot),
  run: importBackup,
});

testEachFault('import as a copy', {
  createServices: () => restoreSnapshot(survey.snapshot),
  run: importBackup,
});
