import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {AppError} from 'domain/AppError';

import {convertUriToPath} from './fileUri';

// Each copy gets its own directory, so one constant name cannot collide. The
// original name can be null or contain a path separator.
const COPY_FILE_NAME = 'document';

// Android's mail and messenger apps often store ZIP and JSON files with these types.
const ANDROID_IMPORT_TYPES = [
  'application/octet-stream',
  'application/x-zip-compressed',
];

function getFileTypes(kind) {
  if (kind === 'attachment') {
    return [types.pdf, types.images];
  }
  const platformTypes = Platform.OS === 'android' ? ANDROID_IMPORT_TYPES : [];
  return [types.zip, types.json, ...platformTypes];
}

export const documentPicker = {
  async pickDocument({kind}) {
    try {
      const [{uri, name, type, size}] = await pick({type: getFileTypes(kind)});
      return {
        uri,
        name: name ?? null,
        mimeType: type ?? null,
        size: size ?? null,
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  /** Call once for each picked document: iOS moves the source file. */
  async copyToCache({uri}) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: COPY_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new AppError(
        'copyFailed',
        `Copying uri=${uri} failed: ${copy.copyError}`,
      );
    }
    const path = convertUriToPath(copy.localUri);
    return {path, directory: path.slice(0, path.lastIndexOf('/'))};
  },
};
