import {AppError} from 'domain/AppError';
import {COVERING_VERSION_INDEX} from './coveringVersionIndex';
import {SURVEY_SCHEMA} from './surveySchema';
import {SYNC_SCHEMA} from './syncSchema';

// A released migration never changes: append a new one.
const MIGRATIONS = [
  {version: 1, statements: SURVEY_SCHEMA},
  {version: 2, statements: SYNC_SCHEMA},
  {version: 3, statements: COVERING_VERSION_INDEX},
];

/** Applies each missing migration in a transaction of its own. */
export async function runMigrations(database) {
  const [{user_version: storedVersion}] = await database.query(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `Database version ${storedVersion} is above ${MIGRATIONS.length}`,
    );
  }
  for (const {version, statements} of MIGRATIONS.slice(storedVersion)) {
    await database.executeBatch(
      [...statements, `PRAGMA user_version = ${version}`].map(sql => ({sql})),
    );
  }
}
