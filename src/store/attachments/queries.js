import {markDownloads} from '../files/markDownloads';
import {attachmentTable} from './table';

export async function getAttachment(store, attachmentId) {
  const [attachment] = await attachmentTable.selectRecords(
    store,
    'WHERE id = ?',
    [attachmentId],
  );
  return attachment ?? null;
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
