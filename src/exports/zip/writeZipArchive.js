import {appendBinaryChunks, readBinaryFile} from '../binaryFiles';
import {createCentralDirectory} from './createCentralDirectory';
import {encodeEntry} from './encodeEntry';
import {assertZipFits} from './zipLimits';

/** Resolves to the entry `name` for the existing file at `path`. */
export async function createZipEntry(fileSystem, name, path) {
  return {name, path, byteCount: await fileSystem.getFileSize(path)};
}

/**
 * Streams `entries`, each `{name, path, byteCount}`, into a new ZIP at `path`.
 * They are stored uncompressed, since photos and PDFs are compressed already.
 */
export async function writeZipArchive({entries, path, job}) {
  if (new Set(entries.map(entry => entry.name)).size < entries.length) {
    throw new Error('entries contains a duplicate name');
  }
  await assertZipFits(job.services.fileSystem, entries);
  const totalBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const centralDirectory = createCentralDirectory();
  let writtenBytes = 0;
  for (const entry of entries) {
    const content = await readBinaryFile(job, entry);
    const encodedEntry = await encodeEntry(job, entry.name, content);
    await appendBinaryChunks(job, path, encodedEntry.chunks);
    centralDirectory.addEntry(encodedEntry);
    writtenBytes += entry.byteCount;
    job.reportProgress(writtenBytes / Math.max(totalBytes, 1));
  }
  await appendBinaryChunks(job, path, centralDirectory.getChunks());
}
