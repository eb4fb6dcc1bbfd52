import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {AppError} from 'domain/AppError';

import {convertUriToPath} from './fileUri';

function getErrorCode({errorCode, errorMessage = ''}, fallbackCode) {
  // Android reports a missing camera permission as `others`, with this text.
  const isPermissionDenied =
    errorCode === 'permission' ||
    errorMessage.includes('Manifest.permission.CAMERA');
  return isPermissionDenied ? 'permissionDenied' : fallbackCode;
}

// iOS ignores load errors, such as an iCloud photo while offline. The resizer
// rejects that one file, so the other picked photos are kept.
function convertAsset({uri}) {
  if (!uri) {
    throw new AppError('imageUnreadable', 'The picked asset has no uri');
  }
  return {path: convertUriToPath(uri)};
}

// The library resolves failures and never rejects.
function convertResponse(response, fallbackCode) {
  if (response.didCancel) {
    return [];
  }
  if (response.errorCode) {
    throw new AppError(
      getErrorCode(response, fallbackCode),
      `Image picker failed: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return response.assets.map(convertAsset);
}

export const imagePicker = {
  async takePhoto() {
    const response = await launchCamera({
      mediaType: 'photo',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    return convertResponse(response, 'cameraUnavailable');
  },

  async pickPhotos({limit}) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    return convertResponse(response, 'imageUnreadable');
  },
};
