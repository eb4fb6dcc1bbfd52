import {AppError} from 'domain/AppError';

/** `presentDocument({path, mimeType, title, bytes})` shows the document. */
export function createFakeDocumentViewer({fileSystem, presentDocument}) {
  return {
    async viewDocument({path, mimeType, title}) {
      // iOS ignores mimeType and selects the viewer by the file extension.
      const hasExtension = /\.\w+$/.test(path);
      if (!hasExtension || !(await fileSystem.hasPath(path))) {
        throw new AppError('noViewer', `No viewer can open ${path}`);
      }
      const bytes = fileSystem.readBytes(path);
      await presentDocument({path, mimeType, title, bytes});
    },
  };
}
