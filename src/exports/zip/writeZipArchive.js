import {appendBinaryChunks, readBinaryFile} from '../binaryFiles';
import {createZipEncoder} from './createZipEncoder';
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
  await assertZipFits(job.services.fileSystem, entries);
  const totalBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const encoder = createZipEncoder(
    job,
    entries.map(entry => entry.name),
  );
  let writtenBytes = 0;
  for (const entry of entries) {
    const content = await readBinaryFile(job, entry);
    const chunks = await encoder.encodeEntry(entry.name, content);
    await appendBinaryChunks(job, path, chunks);
    writtenBytes += entry.byteCount;
    job.reportProgress(writtenBytes / Math.max(totalBytes, 1));
  }
  await appendBinaryChunks(job, path, await encoder.finish());
}
