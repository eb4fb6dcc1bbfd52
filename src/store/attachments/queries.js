import {markDownloads} from '../files/markDownloads';
import {attachmentTable} from './table';

export function getAttachment(store, attachmentId) {
  return attachmentTable.selectRecord(store, attachmentId);
}

/** Returns the opening's attachments, oldest first, each with `isDownloading`. */
export async function listAttachments(store, openingId) {
  const records = await attachmentTable.selectRecords(
    store,
    'WHERE openingId = ? ORDER BY createdAt, id',
    [openingId],
  );
  return markDownloads(store, 'attachment', records);
}
listAttachments.recordTypes = ['attachment'];
