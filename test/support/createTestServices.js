import initSqlJs from 'sql.js';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFakeDatabase} from '../../dev/fakes/createFakeDatabase';
import {createFakeDisk} from '../../dev/fakes/createFakeDisk';
import {createFakeFileSystem} from '../../dev/fakes/createFakeFileSystem';
import {createFakeHaptics} from '../../dev/fakes/createFakeHaptics';
import {createFakeKeepAwake} from '../../dev/fakes/createFakeKeepAwake';
import {createFakeLocale} from '../../dev/fakes/createFakeLocale';
import {createFakePermissions} from '../../dev/fakes/createFakePermissions';
import {createFakePreferences} from '../../dev/fakes/createFakePreferences';
import {createFakeSyncStore} from '../../dev/fakes/sync/createFakeSyncStore';
import {
  createTestDocumentPicker,
  createTestDocumentViewer,
  createTestImagePicker,
  createTestImageResizer,
  createTestPdfRenderer,
  createTestShareSheet,
} from './scriptedServices';

export const TEST_START_TIME = Date.UTC(2026, 2, 12, 9, 30);

/**
 * Creates the services of one simulated phone, plus its `disk`. The clock is
 * stopped at TEST_START_TIME. Phones that share a `cloud` (createFakeCloud) sync
 * with each other. `overrides` replaces whole services.
 */
export function createTestServices({
  deviceLocale = 'en-GB',
  databaseBytes,
  cloud,
  ...overrides
} = {}) {
  const disk = createFakeDisk();
  const clock = overrides.clock ?? createFakeClock({time: TEST_START_TIME});
  const fileSystem =
    overrides.fileSystem ?? createFakeFileSystem({disk, clock});
  const permissions = createFakePermissions();

  return {
    disk,
    clock,
    fileSystem,
    permissions,
    database: createFakeDatabase({
      loadSqlJs: initSqlJs,
      disk,
      initialBytes: databaseBytes,
    }),
    documentPicker: createTestDocumentPicker({fileSystem}),
    documentViewer: createTestDocumentViewer({fileSystem}),
    haptics: createFakeHaptics(),
    imagePicker: createTestImagePicker({fileSystem, permissions}),
    imageResizer: createTestImageResizer({fileSystem}),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale({deviceLocales: [deviceLocale]}),
    pdfRenderer: createTestPdfRenderer({fileSystem}),
    preferences: createFakePreferences({disk}),
    shareSheet: createTestShareSheet({fileSystem}),
    syncStore: createFakeSyncStore({fileSystem, cloud}),
    ...overrides,
  };
}

/** Returns the same phone after a restart: its database is a new connection. */
export function restartServices(services) {
  return {
    ...services,
    database: createFakeDatabase({
      loadSqlJs: initSqlJs,
      disk: services.disk,
      initialBytes: services.database.exportBytes(),
    }),
  };
}
