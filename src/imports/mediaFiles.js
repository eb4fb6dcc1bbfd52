import {toBase64} from '@exodus/bytes/base64.js';
import {AppError} from 'domain/AppError';
import {identifyDocument} from 'store/attachments/identifyDocument';
import {assertFreeSpace} from 'store/files/assertFreeSpace';
import {
  createAttachmentPath,
  createPhotoPaths,
  resolvePath,
} from 'store/files/paths';
import {writeThumbnail} from 'store/photos/writePhotoFiles';

/**
 * Returns `contents` with the relative paths of its photos and attachments. The
 * file names are new, even where the ids stay: sync may be downloading the same
 * project, and a failed import removes the files at these paths.
 */
export function assignMediaPaths(store, contents) {
  const assignPhotoPaths = photo => ({
    ...photo,
    ...createPhotoPaths(store.createId()),
  });
  const assignAttachmentPath = attachment => {
    const {entry, mime} = attachment;
    const {extension} = identifyDocument({name: entry.name, mimeType: mime});
    const filePath = createAttachmentPath(store.createId(), extension);
    return {...attachment, filePath, size: entry.byteCount};
  };
  return {
    ...contents,
    openings: contents.openings.map(opening => ({
      ...opening,
      photos: opening.photos.map(assignPhotoPaths),
      attachments: opening.attachments.map(assignAttachmentPath),
    })),
  };
}

export function listMediaRecords({openings}) {
  return openings.flatMap(({photos, attachments}) => [
    ...photos,
    ...attachments,
  ]);
}

export function listMediaPaths(records) {
  return records.flatMap(({filePath, thumbnailPath}) =>
    thumbnailPath ? [filePath, thumbnailPath] : [filePath],
  );
}

export function sumMediaBytes(records) {
  return records.reduce((sum, {entry}) => sum + entry.byteCount, 0);
}

async function writeImportedThumbnail(services, photo) {
  try {
    await writeThumbnail(services, photo);
  } catch (error) {
    throw error.code === 'imageUnreadable'
      ? new AppError('importPhotoUnreadable', error.message, {
          fileName: photo.entry.name,
        })
      : error;
  }
}

/** Copies each record's `entry` to its `filePath` unchanged, and adds the thumbnails. */
export async function writeMediaFiles(job, records) {
  const {fileSystem} = job.services;
  const totalBytes = sumMediaBytes(records);
  await assertFreeSpace(fileSystem, totalBytes);
  let writtenBytes = 0;
  for (const record of records) {
    const path = resolvePath(fileSystem, record.filePath);
    // An empty entry yields no chunk.
    await fileSystem.writeFile(path, '', 'base64');
    await record.entry.readChunks(async chunk => {
      await fileSystem.appendFile(path, toBase64(chunk));
      writtenBytes += chunk.length;
      job.reportProgress(writtenBytes / totalBytes);
      await job.yieldIfDue();
    });
    if (record.thumbnailPath) {
      await writeImportedThumbnail(job.services, record);
    }
  }
}
