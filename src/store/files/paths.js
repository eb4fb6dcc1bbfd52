// Rows hold relative paths, because iOS moves the documents directory when the
// app is updated or restored.

export function resolvePath(fileSystem, relativePath) {
  return `${fileSystem.documentsDirectory}/${relativePath}`;
}

export function createPhotoPaths(photoId) {
  return {
    filePath: `photos/${photoId}.jpg`,
    thumbnailPath: `thumbnails/${photoId}.jpg`,
  };
}

export function createAttachmentPath(attachmentId, extension) {
  return `attachments/${attachmentId}.${extension}`;
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
