import {AppError} from 'domain/AppError';
import {
  getDirectoryPrefix,
  isEscapingPath,
  isJsonEntryName,
  normalizeEntryName,
} from './entryNames';
import {listZipEntries} from './listZipEntries';
import {readBytes} from './readBytes';

const ZIP_SIGNATURE = 'PK';
const CHUNK_BYTES = 256 * 1024;

// Mail apps drop names and MIME types, so the content decides.
async function isZip(fileSystem, file) {
  const bytes = await readBytes(fileSystem, file, 0, ZIP_SIGNATURE.length);
  return String.fromCharCode(...bytes) === ZIP_SIGNATURE;
}

function createStandaloneSource(fileSystem, file) {
  async function readChunks(handleChunk) {
    for (let position = 0; position < file.byteCount; position += CHUNK_BYTES) {
      await handleChunk(
        await readBytes(fileSystem, file, position, CHUNK_BYTES),
      );
    }
  }
  const jsonEntry = {name: file.name, byteCount: file.byteCount, readChunks};
  return {jsonEntry, isStandalone: true, getMediaEntry: () => null};
}

function requireEntry(entriesByName, directoryPrefix, entryName) {
  const fileName = normalizeEntryName(entryName);
  if (isEscapingPath(fileName)) {
    throw new AppError(
      'importUnsafePath',
      `entryName ${entryName} leaves the project's directory`,
      {fileName},
    );
  }
  const entry = entriesByName.get(directoryPrefix + fileName);
  if (!entry) {
    throw new AppError(
      'importEntryMissing',
      `The ZIP has no entry ${directoryPrefix}${fileName}`,
      {fileName},
    );
  }
  return entry;
}

function createZipSources(entries) {
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  return entries
    .filter(entry => isJsonEntryName(entry.name))
    .map(jsonEntry => ({
      jsonEntry,
      isStandalone: false,
      getMediaEntry: entryName =>
        requireEntry(
          entriesByName,
          getDirectoryPrefix(jsonEntry.name),
          entryName,
        ),
    }));
}

/**
 * Resolves to a source for each JSON file in `file` (`{name, path, byteCount}`),
 * which is a ZIP or itself JSON. A source is `{jsonEntry, isStandalone,
 * getMediaEntry(entryName)}`, with entries as in listZipEntries. A standalone
 * JSON file has no media entries.
 */
export async function listSources(job, file) {
  const {fileSystem} = job.services;
  return (await isZip(fileSystem, file))
    ? createZipSources(await listZipEntries(job, file))
    : [createStandaloneSource(fileSystem, file)];
}
