import {z} from 'zod';
import {AppError} from './AppError';
import {
  CONTEXTS,
  DIRECTIONS,
  ELEMENT_KINDS,
  HINGE_SIDES,
  OPENING_TYPES,
  OPERATIONS,
  UNITS,
} from './enums';
import {LIMITS} from './limits';
import {READING_FIELDS} from './readingFields';
import {DEFAULT_SIZE_SETTINGS, SIZE_RULE_FIELDS} from './sizeRules';

// The rules for what the user enters, shared by the forms and the store.
// Each message is a key under `validation` in the language files.

function createRequiredText(maxLength, message) {
  return z.string('required').trim().min(1, 'required').max(maxLength, message);
}

function createOptionalText(maxLength, message) {
  return z
    .string()
    .trim()
    .max(maxLength, message)
    .nullish()
    .transform(text => text || null);
}

function createInteger(min, max, message) {
  return z.int('required').min(min, message).max(max, message);
}

function createOptionalEnum(values) {
  return z.enum(values).nullable().default(null);
}

function createShape(fields, schema) {
  return Object.fromEntries(fields.map(field => [field, schema]));
}

const shortText = createOptionalText(LIMITS.shortTextLength, 'textTooLong');
const notes = createOptionalText(LIMITS.notesLength, 'notesTooLong');
const sizeRule = createInteger(0, LIMITS.maxSizeRuleMm, 'sizeRuleOutOfRange');
const reading = createInteger(
  LIMITS.minReadingMm,
  LIMITS.maxReadingMm,
  'readingOutOfRange',
);
const coordinate = z.number().min(0).max(1);
const operationShape = {
  operation: createOptionalEnum(OPERATIONS),
  hingeSide: createOptionalEnum(HINGE_SIDES),
  direction: createOptionalEnum(DIRECTIONS),
};

export const projectSchema = z.object({
  name: createRequiredText(LIMITS.projectNameLength, 'projectNameTooLong'),
  client: shortText,
  site: shortText,
  notes,
  context: z.enum(CONTEXTS),
  units: z.enum(UNITS),
  ...createShape(SIZE_RULE_FIELDS, sizeRule),
});

export const openingSchema = z.object({
  label: createRequiredText(LIMITS.labelLength, 'labelTooLong'),
  type: z.enum(OPENING_TYPES),
  room: shortText,
  floor: shortText,
  notes,
  ...createShape(READING_FIELDS, reading.nullable().default(null)),
  ...operationShape,
  copiedFields: z.array(z.enum(READING_FIELDS)).default([]),
});

export const setElementSchema = z.object({
  kind: z.enum(ELEMENT_KINDS),
  width: reading,
  height: reading,
  bottomOffset: createInteger(
    0,
    LIMITS.maxReadingMm,
    'offsetOutOfRange',
  ).default(0),
  ...operationShape,
});

export function createElementList(elementSchema) {
  return z
    .array(elementSchema)
    .min(1, 'noElements')
    .max(LIMITS.elementsPerSet, 'tooManyElements');
}

export const windowSetSchema = z.object({
  name: createRequiredText(LIMITS.shortTextLength, 'textTooLong'),
  layout: z.literal('horizontal').default('horizontal'),
  elements: createElementList(setElementSchema),
});

export const dimensionLineSchema = z.object({
  ...createShape(['x1', 'y1', 'x2', 'y2'], coordinate),
  field: createOptionalEnum(READING_FIELDS),
  text: createOptionalText(LIMITS.labelLength, 'labelTooLong'),
});

export const photoSchema = z.object({
  caption: shortText,
  dimensionLines: z
    .array(dimensionLineSchema)
    .max(LIMITS.dimensionLinesPerPhoto, 'tooManyDimensionLines')
    .default([]),
});

export const companyProfileSchema = z.object({
  companyName: shortText,
  surveyorName: shortText,
  contactDetails: shortText,
});

export const settingsSchema = companyProfileSchema.extend({
  language: z.string().nullable(),
  reportLanguage: z.string().nullable(),
  ...createShape(Object.keys(DEFAULT_SIZE_SETTINGS), sizeRule),
  autoActivate: z.boolean(),
  icloud: z.boolean(),
  logoPath: z.string().nullable(),
});

/** Returns the parsed `values`, or throws an AppError for the first invalid field. */
export function parseValues(schema, values) {
  const {data, error} = schema.safeParse(values);
  if (error) {
    const [{path, message}] = error.issues;
    const field = path.join('.');
    throw new AppError('invalidValue', `Invalid ${field}: ${message}`, {field});
  }
  return data;
}
