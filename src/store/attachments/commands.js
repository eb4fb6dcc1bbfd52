import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {addFiles} from '../files/addFiles';
import {assertFreeSpace} from '../files/assertFreeSpace';
import {getNextCreatedAt} from '../files/getNextCreatedAt';
import {createAttachmentPath, resolvePath} from '../files/paths';
import {removeTemporaryPath} from '../files/removeTemporaryPath';
import {getEditableOpening} from '../openings/queries';
import {createDeletion, createSave} from '../records/changes';
import {requireRecord} from '../requireRecord';
import {identifyDocument} from './identifyDocument';
import {getAttachment} from './queries';

function assertSizeLimit(size) {
  if (size > LIMITS.attachmentBytes) {
    throw new AppError(
      'attachmentTooLarge',
      `size ${size} exceeds the limit of ${LIMITS.attachmentBytes} bytes`,
      {limitMb: LIMITS.attachmentBytes / 2 ** 20},
    );
  }
}

async function storeCopy(store, {openingId, copyPath, name, mime, extension}) {
  const {fileSystem} = store;
  // The size that a provider reports can be missing or wrong.
  const size = await fileSystem.getFileSize(copyPath);
  assertSizeLimit(size);
  if (size === 0) {
    throw new AppError('copyFailed', `copyPath ${copyPath} is empty`);
  }
  const id = store.createId();
  const filePath = createAttachmentPath(id, extension);
  return addFiles(store, {
    paths: [filePath],
    writeFiles: () =>
      fileSystem.moveFile(copyPath, resolvePath(fileSystem, filePath)),
    async getChangeSet() {
      const {projectId} = await getEditableOpening(store, openingId);
      const createdAt = await getNextCreatedAt(store, 'attachments', openingId);
      const attachment = {id, openingId, filePath, mime, name, size, createdAt};
      return {
        changes: [createSave('attachment', attachment, projectId)],
        result: id,
      };
    },
  });
}

/**
 * Stores the result of `documentPicker.pickDocument`. Resolves to the
 * attachment's id, or to null if `signal` was aborted during the copy.
 */
export async function addAttachment(
  store,
  {documentPicker, openingId, pickedDocument, signal},
) {
  await getEditableOpening(store, openingId);
  const identity = identifyDocument(pickedDocument);
  const reportedSize = pickedDocument.size ?? 0;
  assertSizeLimit(reportedSize);
  await assertFreeSpace(store.fileSystem, reportedSize);

  const copy = await documentPicker.copyToCache(pickedDocument);
  try {
    return signal?.aborted
      ? null
      : await storeCopy(store, {openingId, copyPath: copy.path, ...identity});
  } finally {
    await removeTemporaryPath(store.fileSystem, copy.directory);
  }
}

export function deleteAttachment(store, attachmentId) {
  return store.writeChanges(async () => {
    const {openingId} = requireRecord(
      await getAttachment(store, attachmentId),
      'attachment',
      attachmentId,
    );
    await getEditableOpening(store, openingId);
    return createDeletion(store, 'attachment', attachmentId);
  });
}
