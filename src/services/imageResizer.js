import ImageResizer from '@bam.tech/react-native-image-resizer';

import {convertPathToUri} from './fileUri';

// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
// EXIF data includes the GPS position.
const KEEPS_METADATA = false;

export const imageResizer = {
  /** `format` is 'jpeg' or 'png'. Only PNG keeps transparency. */
  async resizeImage({path, maxEdge, quality, format = 'jpeg'}) {
    const image = await ImageResizer.createResizedImage(
      convertPathToUri(path),
      maxEdge,
      maxEdge,
      format.toUpperCase(),
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {
      path: image.path,
      width: image.width,
      height: image.height,
      size: image.size,
    };
  },
};
