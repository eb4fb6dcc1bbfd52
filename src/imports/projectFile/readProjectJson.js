import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {AppError} from 'domain/AppError';
import {FORMAT_NAME, FORMAT_VERSION} from 'exports/data/formatVersion';
import {IMPORT_LIMITS} from '../importLimits';
import {assertEntryFits} from '../source/assertEntryFits';

const FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

/** Returns the error for content that is not a Mullion project at all. */
export const createForeignFileError = fileName =>
  new AppError('importForeignFile', `${fileName} holds no ${FORMAT_NAME}`);

export const isForeignFileError = error => error.code === 'importForeignFile';

// The decoder drops a byte order mark. Replacing invalid bytes would change text silently.
async function readText(job, entry) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parts = [];
  await entry.readChunks(async chunk => {
    try {
      parts.push(decoder.decode(chunk, {stream: true}));
    } catch (error) {
      throw new AppError('importNotUtf8', `${entry.name}: ${error.message}`, {
        fileName: entry.name,
      });
    }
    await job.yieldIfDue();
  });
  return parts.join('');
}

function parseJson(text, fileName) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw FORMAT_PATTERN.test(text)
      ? new AppError('importJsonDamaged', `${fileName}: ${error.message}`, {
          fileName,
        })
      : createForeignFileError(fileName);
  }
}

/** Resolves to the JSON value of `entry`, whose format and version Mullion reads. */
export async function readProjectJson(job, entry) {
  assertEntryFits(entry, IMPORT_LIMITS.projectFileBytes);
  const json = parseJson(await readText(job, entry), entry.name);
  if (json?.format !== FORMAT_NAME) {
    throw createForeignFileError(entry.name);
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'importNewerVersion',
      `formatVersion is ${json.formatVersion}, and the latest known is ${FORMAT_VERSION}`,
    );
  }
  return json;
}
