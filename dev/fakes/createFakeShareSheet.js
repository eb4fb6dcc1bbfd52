import {getBaseName} from './createFileTree';

/**
 * `presentSheet({name, path, mimeType, bytes})` resolves 'completed',
 * 'cancelled' or 'unknown'.
 */
export function createFakeShareSheet({fileSystem, presentSheet}) {
  let isPresented = false;

  return {
    async shareFile({path, mimeType}) {
      // Android's FileProvider serves nothing outside the cache directory.
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path must be under cacheDirectory: ${path}`);
      }
      if (isPresented) {
        throw new Error('shareFile was called while a share was pending');
      }
      const bytes = fileSystem.readBytes(path);
      const name = getBaseName(path);
      isPresented = true;
      try {
        return await presentSheet({name, path, mimeType, bytes});
      } finally {
        isPresented = false;
      }
    },
  };
}
