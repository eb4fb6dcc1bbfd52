import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {truncateToLength} from 'domain/truncateToLength';
import {listRecordIds} from '../recordIds';
import {
  openingCountSchema,
  openingFileSchema,
  photoCountSchema,
  projectFileSchema,
} from './schemas';

const MAX_VALUE_LENGTH = 40;

/** Returns a short text for a number, string or boolean, and null for other values. */
function formatValue(value) {
  if (value === undefined || typeof value === 'object') {
    return null;
  }
  const text = JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? null : text;
}

function parseOrThrow(schema, value, label) {
  const {data, error} = schema.safeParse(value, {reportInput: true});
  if (error) {
    const [{path, keys = [], message, input}] = error.issues;
    const field = [...path, ...keys.slice(0, 1)].join('.') || 'openings';
    throw new AppError('importInvalidValue', `Invalid ${field}: ${message}`, {
      label,
      field,
      value: formatValue(input),
      rule: message,
    });
  }
  return data;
}

function getOpeningLabel(opening, index) {
  const label = typeof opening?.label === 'string' ? opening.label.trim() : '';
  return truncateToLength(label, LIMITS.labelLength) || `#${index + 1}`;
}

// Saving is an upsert, so the second of two records with one id would replace the first.
function assertUniqueIds(contents) {
  const seenIds = new Set();
  for (const id of listRecordIds(contents)) {
    if (seenIds.has(id)) {
      throw new AppError('importDuplicateId', `The id ${id} is used twice`, {
        id,
      });
    }
    seenIds.add(id);
  }
}

/** Resolves to the validated `{project, openings}`, or rejects for the first invalid value. */
export async function parseProjectJson(job, json) {
  const {project, openings, exceedsLimits} = parseOrThrow(
    projectFileSchema,
    json,
    null,
  );
  if (!exceedsLimits) {
    parseOrThrow(openingCountSchema, json, null);
  }
  const contents = {project, openings: []};
  for (const [index, opening] of openings.entries()) {
    const label = getOpeningLabel(opening, index);
    contents.openings.push(parseOrThrow(openingFileSchema, opening, label));
    if (!exceedsLimits) {
      parseOrThrow(photoCountSchema, opening, label);
    }
    await job.yieldIfDue();
  }
  assertUniqueIds(contents);
  return contents;
}
