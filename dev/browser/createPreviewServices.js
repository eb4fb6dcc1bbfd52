import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakeDatabase} from '../fakes/createFakeDatabase';
import {createFakeDisk} from '../fakes/createFakeDisk';
import {createFakeDocumentPicker} from '../fakes/createFakeDocumentPicker';
import {createFakeDocumentViewer} from '../fakes/createFakeDocumentViewer';
import {createFakeFileSystem} from '../fakes/createFakeFileSystem';
import {createFakeHaptics} from '../fakes/createFakeHaptics';
import {createFakeImagePicker} from '../fakes/createFakeImagePicker';
import {createFakeImageResizer} from '../fakes/createFakeImageResizer';
import {createFakeKeepAwake} from '../fakes/createFakeKeepAwake';
import {createFakeLocale} from '../fakes/createFakeLocale';
import {createFakePdfRenderer} from '../fakes/createFakePdfRenderer';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {createFakePreferences} from '../fakes/createFakePreferences';
import {createFakeShareSheet} from '../fakes/createFakeShareSheet';
import {FakePhotoViewer} from '../fakes/FakePhotoViewer';
import {createFakeSyncStore} from '../fakes/sync/createFakeSyncStore';
import {notifyPanel} from '../panel/panelEvents';
import {createBlobUri} from './createBlobUri';
import {chooseDocument, chooseImages} from './fileChooser';
import {decodeImage, encodeImage} from './imageCodec';
import {openStorage} from './openStorage';
import {presentDocument} from './presentDocument';
import {presentShareSheet} from './presentShareSheet';
import {presentSystemSettings} from './presentSystemSettings';
import {printHtml} from './printHtml';

function createPreviewPermissions() {
  const permissions = createFakePermissions({
    async onOpenSettings() {
      if (await presentSystemSettings()) {
        permissions.setCameraStatus('granted');
        notifyPanel('camera-granted');
      }
    },
  });
  return permissions;
}

/** Connects the fakes to the browser. `locale` overrides its languages. */
export async function createPreviewServices({locale}) {
  const storage = await openStorage({
    exportDatabaseBytes: () => database.exportBytes(),
  });
  const disk = createFakeDisk();
  const clock = createFakeClock();
  const permissions = createPreviewPermissions();
  const database = createFakeDatabase({
    loadSqlJs: () => initSqlJs({locateFile: () => sqlWasmUrl}),
    disk,
    initialBytes: storage.database.initialBytes,
    onWrite: storage.database.scheduleSave,
  });
  const fileSystem = createFakeFileSystem({
    disk,
    clock,
    initialEntries: storage.fileEntries,
    onChange: storage.saveFileChanges,
    createFileUri: createBlobUri,
  });

  const services = {
    clock,
    database,
    disk,
    documentPicker: createFakeDocumentPicker({fileSystem, chooseDocument}),
    documentViewer: createFakeDocumentViewer({fileSystem, presentDocument}),
    fileSystem,
    haptics: createFakeHaptics({
      onVibrate: kind => notifyPanel('vibrate', kind),
    }),
    imagePicker: createFakeImagePicker({fileSystem, permissions, chooseImages}),
    imageResizer: createFakeImageResizer({
      fileSystem,
      decodeImage,
      encodeImage,
    }),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale({
      deviceLocales: locale ? [locale] : navigator.languages,
    }),
    pdfRenderer: createFakePdfRenderer({fileSystem, printHtml}),
    permissions,
    PhotoViewer: FakePhotoViewer,
    preferences: createFakePreferences({
      disk,
      initialItems: storage.preferences,
      onChange: storage.savePreferences,
    }),
    shareSheet: createFakeShareSheet({
      fileSystem,
      presentSheet: presentShareSheet,
    }),
    syncStore: createFakeSyncStore({fileSystem}),
  };
  return {services, storage};
}
