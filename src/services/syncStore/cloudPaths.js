import {createNameBasedId} from 'domain/createNameBasedId';

// A path is `<writerId>/<type>.<id>.<generation>.<suffix>`. The suffix of a
// record is the hash of its text, so no file is ever written twice. iCloud's
// modification times are too coarse to tell two versions of one file apart.

const PATH_PATTERN = /^([\w-]+)\/(\w+\.[\w-]+)\.(\d+)\.([\w.-]+)$/;
const RECORD_SUFFIX_PATTERN = /^[\w-]+\.json$/;

export const getEntryKey = ({type, id}) => `${type}.${id}`;

export const getRecordSuffix = text => `${createNameBasedId(text)}.json`;

export const getFileSuffix = relativePath => relativePath.replace('/', '.');

/** Returns the entry that `path` names, or null for a path of another form. */
export function parseCloudPath(path) {
  const match = PATH_PATTERN.exec(path);
  if (!match) {
    return null;
  }
  const [, writerId, key, generation, suffix] = match;
  return {
    path,
    writerId,
    key,
    generation: Number(generation),
    suffix,
    isRecord: RECORD_SUFFIX_PATTERN.test(suffix),
  };
}

export function createCloudEntry(writerId, record, suffix) {
  const {generation} = record.version;
  return parseCloudPath(
    `${writerId}/${getEntryKey(record)}.${generation}.${suffix}`,
  );
}

const isTombstone = entry => entry.generation % 2 === 1;

/** Tells whether `entry` holds data that the given generation has deleted. */
export function isDeletedBy(entry, generation) {
  return !isTombstone(entry) && entry.generation < generation;
}

/**
 * Tells whether the record `newEntry` replaces `entry`, which has the same key.
 * Only a tombstone replaces a tombstone, because it lists deleted descendants.
 */
export function isReplacedBy(entry, newEntry) {
  return (
    entry.isRecord &&
    entry.writerId === newEntry.writerId &&
    entry.suffix !== newEntry.suffix &&
    entry.generation <= newEntry.generation &&
    isTombstone(entry) === isTombstone(newEntry)
  );
}
