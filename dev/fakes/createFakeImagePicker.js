import {AppError} from 'domain/AppError';

/**
 * `chooseImages({source, limit})` resolves the bytes of each chosen image, or
 * an empty array on cancel. `source` is 'camera' or 'library'.
 */
export function createFakeImagePicker({fileSystem, permissions, chooseImages}) {
  async function pickImages(source, limit) {
    const images = await chooseImages({source, limit});
    const files = [];
    // A limit of 0 means "no limit" to both system pickers.
    for (const bytes of images.slice(0, limit || undefined)) {
      const path = fileSystem.createTemporaryPath('.jpg');
      await fileSystem.writeBytes(path, bytes);
      files.push({path});
    }
    return files;
  }

  return {
    async takePhoto() {
      if ((await permissions.requestCamera()) !== 'granted') {
        throw new AppError('permissionDenied', 'Camera permission is denied');
      }
      return pickImages('camera', 1);
    },
    pickPhotos: ({limit}) => pickImages('library', limit),
  };
}
