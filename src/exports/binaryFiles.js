// Binary data is held as "binary strings": one character per byte.

const CHUNK_BYTES = 1024 * 1024;

/** Reads a file in chunks, so that a large one does not block the UI. */
export async function readBinaryFile(job, {path, byteCount}) {
  const {fileSystem} = job.services;
  const chunks = [];
  for (let position = 0; position < byteCount; position += CHUNK_BYTES) {
    chunks.push(atob(await fileSystem.readChunk(path, position, CHUNK_BYTES)));
    await job.yieldIfDue();
  }
  return chunks.join('');
}

/** Appends binary strings to the file at `path`, about CHUNK_BYTES at a time. */
export async function appendBinaryChunks(job, path, chunks) {
  let pendingData = '';
  for (const [index, chunk] of chunks.entries()) {
    pendingData += chunk;
    if (pendingData.length >= CHUNK_BYTES || index === chunks.length - 1) {
      await job.services.fileSystem.appendFile(path, btoa(pendingData));
      pendingData = '';
      await job.yieldIfDue();
    }
  }
}
