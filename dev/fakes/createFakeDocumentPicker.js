import {AppError} from 'domain/AppError';

/**
 * `chooseDocument({kind})` resolves `{name, mimeType, size, readBytes}`, or
 * null on cancel.
 */
export function createFakeDocumentPicker({fileSystem, chooseDocument}) {
  const readersByUri = new Map();
  let pickCount = 0;

  return {
    async pickDocument({kind}) {
      const chosen = await chooseDocument({kind});
      if (!chosen) {
        return null;
      }
      pickCount += 1;
      const uri = `content://documents/${pickCount}`;
      readersByUri.set(uri, chosen.readBytes);
      const {name, mimeType, size} = chosen;
      return {uri, name, mimeType, size};
    },

    async copyToCache({uri}) {
      const readBytes = readersByUri.get(uri);
      // iOS moves the source, so each pick can be copied once.
      readersByUri.delete(uri);
      const bytes = await readBytes?.();
      // Android fails to copy an empty file.
      if (!bytes?.length || bytes.length > (await fileSystem.getFreeSpace())) {
        throw new AppError('copyFailed', `Failed to copy ${uri}`);
      }
      const directory = fileSystem.createTemporaryPath('');
      const path = `${directory}/document`;
      await fileSystem.makeDirectory(directory);
      await fileSystem.writeBytes(path, bytes);
      return {path, directory};
    },
  };
}
