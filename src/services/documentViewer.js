import {errorCodes, viewDocument} from '@react-native-documents/viewer';

import {AppError} from 'domain/AppError';

import {convertPathToUri} from './fileUri';

export const documentViewer = {
  /** iOS ignores `mimeType` and reads the type from the extension of `path`. */
  async viewDocument({path, mimeType, title}) {
    try {
      await viewDocument({
        uri: convertPathToUri(path),
        mimeType,
        headerTitle: title,
      });
    } catch (error) {
      if (error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw new AppError(
          'noViewer',
          `No viewer for mimeType=${mimeType}: ${error.message}`,
        );
      }
      throw error;
    }
  },
};
