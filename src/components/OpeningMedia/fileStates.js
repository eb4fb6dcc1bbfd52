export const FILE_STATE_ICONS = {missing: 'file-x', downloading: 'cloud'};

/** Returns 'ready', 'downloading' or 'missing' for a photo or an attachment. */
export function getFileState(record, storedFiles) {
  if (record.isDownloading) {
    return 'downloading';
  }
  return storedFiles.isMissing(record.filePath) ? 'missing' : 'ready';
}
