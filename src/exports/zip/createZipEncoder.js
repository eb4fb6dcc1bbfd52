import JSZip from 'jszip';
import {shiftToLocalTime} from '../localTime';

const waitForImmediate = () => new Promise(resolve => setImmediate(resolve));

/**
 * Feeds JSZip one entry at a time, so that memory holds one entry. Each entry
 * is a promise that stays pending until its turn. All data is binary strings:
 * JSZip's own base64 codec is several times slower than atob and btoa.
 */
export function createZipEncoder(job, entryNames) {
  const archive = new JSZip();
  const resolversByName = new Map();
  const options = {
    binary: true,
    optimizedBinaryString: true,
    createFolders: false,
    date: shiftToLocalTime(job.services.clock.getTime()),
  };
  for (const name of entryNames) {
    const content = new Promise(resolve => resolversByName.set(name, resolve));
    archive.file(name, content, options);
  }
  if (resolversByName.size !== entryNames.length) {
    throw new Error('entryNames contains a duplicate');
  }
  const stream = archive.generateInternalStream({type: 'binarystring'});
  // Otherwise `archive` retains each entry's content through its promise.
  entryNames.forEach(name => archive.remove(name));

  const outputChunks = [];
  let hasEnded = false;
  let streamError = null;
  stream
    .on('data', chunk => outputChunks.push(chunk))
    .on('end', () => (hasEnded = true))
    .on('error', error => (streamError = error))
    .resume();

  // JSZip computes the CRC in setImmediate callbacks, which are microtasks on
  // React Native. Unless it is paused, a large entry blocks the UI.
  async function takeOutputWhen(isReady) {
    while (!isReady()) {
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
    return outputChunks.splice(0);
  }

  return {
    /**
     * Resolves to the output chunks of the next entry. JSZip emits them all at
     * once, when it knows the CRC for the header.
     */
    encodeEntry(name, content) {
      resolversByName.get(name)(content);
      resolversByName.delete(name);
      return takeOutputWhen(() => outputChunks.length > 0);
    },

    /** Resolves to the remaining output chunks. */
    finish: () => takeOutputWhen(() => hasEnded),
  };
}
