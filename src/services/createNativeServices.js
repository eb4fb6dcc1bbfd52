import {clock} from './clock';
import {createDatabase} from './database';
import {documentPicker} from './documentPicker';
import {documentViewer} from './documentViewer';
import {fileSystem} from './fileSystem';
import {haptics} from './haptics';
import {imagePicker} from './imagePicker';
import {imageResizer} from './imageResizer';
import {keepAwake} from './keepAwake';
import {locale} from './locale';
import {pdfRenderer} from './pdfRenderer';
import {permissions} from './permissions';
import {PhotoViewer} from './PhotoViewer';
import {createPreferences} from './preferences';
import {shareSheet} from './shareSheet';
import {createSyncStore} from './syncStore/createSyncStore';

/** Paths in every service are absolute and decoded, with no scheme. */
export function createNativeServices() {
  return {
    clock,
    database: createDatabase(),
    documentPicker,
    documentViewer,
    fileSystem,
    haptics,
    imagePicker,
    imageResizer,
    keepAwake,
    locale,
    pdfRenderer,
    permissions,
    PhotoViewer,
    preferences: createPreferences(),
    shareSheet,
    syncStore: createSyncStore({fileSystem}),
  };
}
