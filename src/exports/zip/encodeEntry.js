import JSZip from 'jszip';
import {shiftToLocalTime} from '../localTime';

const waitForImmediate = () => new Promise(resolve => setImmediate(resolve));

// JSZip computes the CRC in setImmediate callbacks, which are microtasks on
// React Native. Unless it is paused, a large entry blocks the UI.
async function collectChunks(job, stream) {
  const chunks = [];
  let hasEnded = false;
  let streamError = null;
  stream
    .on('data', chunk => chunks.push(chunk))
    .on('end', () => (hasEnded = true))
    .on('error', error => (streamError = error))
    .resume();
  while (!hasEnded) {
    await waitForImmediate();
    if (streamError) {
      throw streamError;
    }
    if (job.isYieldDue()) {
      stream.pause();
      await job.yieldIfDue();
      stream.resume();
    }
  }
  return chunks;
}

/**
 * Encodes one entry, and resolves to the `chunks` of its header and content and
 * to its `directoryRecord`. All are binary strings, because JSZip's own base64
 * codec is several times slower than atob and btoa.
 *
 * Each entry has its own JSZip archive: a shared one allocates a pipeline per
 * entry in advance, and keeps each content until a full garbage collection.
 */
export async function encodeEntry(job, name, content) {
  const archive = new JSZip().file(name, content, {
    binary: true,
    optimizedBinaryString: true,
    createFolders: false,
    date: shiftToLocalTime(job.services.clock.getTime()),
  });
  const stream = archive.generateInternalStream({type: 'binarystring'});
  const chunks = await collectChunks(job, stream);
  // The last two chunks are the directory record and the end record.
  const [directoryRecord] = chunks.splice(-2);
  return {chunks, directoryRecord};
}
