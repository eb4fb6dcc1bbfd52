import {Platform} from 'react-native';

import {convertPathToUri} from './fileUri';

export const shareSheet = {
  /** `path` must be in the cache directory: Android's FileProvider serves no other. */
  async shareFile({path, mimeType}) {
    // Required on first use, so that start-up does not evaluate the library.
    const Share = require('react-native-share').default;
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    if (success) {
      return 'completed';
    }
    // Many Android apps return RESULT_CANCELED after they have sent the file.
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  },
};
