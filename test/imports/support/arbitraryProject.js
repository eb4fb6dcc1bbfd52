import fc from 'fast-check';
import {
  CONTEXTS,
  DIRECTIONS,
  ELEMENT_KINDS,
  HINGE_SIDES,
  OPENING_TYPES,
  OPERATIONS,
  STATUSES,
  UNITS,
} from 'domain/enums';
import {LIMITS} from 'domain/limits';
import {READING_FIELDS} from 'domain/readingFields';
import {SIZE_RULE_FIELDS} from 'domain/sizeRules';
import {createPhoto} from './fixtures';

const createShape = (fields, arbitrary) =>
  Object.fromEntries(fields.map(field => [field, arbitrary]));
const createOptionalEnum = values => fc.option(fc.constantFrom(...values));

const character = fc.constantFrom(
  ...'aZ7 \n\t"\\/<&:.äŁ漢🏠',
  'e\u0301',
  '{{x}}',
);
const text = fc
  .string({unit: character, minLength: 1, maxLength: 8})
  .filter(value => value.trim());
const optionalText = fc.option(text);
const reading = fc.integer({
  min: LIMITS.minReadingMm,
  max: LIMITS.maxReadingMm,
});
const operationShape = {
  operation: createOptionalEnum(OPERATIONS),
  hingeSide: createOptionalEnum(HINGE_SIDES),
  direction: createOptionalEnum(DIRECTIONS),
};

const element = fc.record({
  kind: fc.constantFrom(...ELEMENT_KINDS),
  width: reading,
  height: reading,
  bottomOffset: fc.nat(LIMITS.maxReadingMm),
  ...operationShape,
});

const dimensionLine = fc.record({
  ...createShape(
    ['x1', 'y1', 'x2', 'y2'],
    fc.double({min: 0, max: 1, noNaN: true}),
  ),
  field: createOptionalEnum(READING_FIELDS),
  text: optionalText,
});

const photo = fc
  .record({
    ...createShape(['width', 'height'], fc.integer({min: 1, max: 400})),
    caption: optionalText,
    dimensionLines: fc.array(dimensionLine, {maxLength: 2}),
  })
  .map(values => ({...values, ...createPhoto(values.width, values.height)}));

const attachment = fc
  .tuple(
    text,
    fc.constantFrom(
      ['pdf', 'application/pdf'],
      ['heic', 'image/heic'],
      ['avif', 'image/avif'],
    ),
    fc.uint8Array({maxLength: 50}),
  )
  .map(([stem, [extension, mime], bytes]) => ({
    name: `${stem.trim()}.${extension}`,
    mime,
    bytes,
  }));

const opening = fc.record({
  label: text,
  type: fc.constantFrom(...OPENING_TYPES),
  ...createShape(['room', 'floor', 'notes'], optionalText),
  ...createShape(READING_FIELDS, fc.option(reading)),
  ...operationShape,
  copiedFields: fc.subarray(READING_FIELDS),
  windowSet: fc.option(
    fc.record({
      name: text,
      elements: fc.array(element, {minLength: 1, maxLength: 3}),
    }),
  ),
  photos: fc.array(photo, {maxLength: 2}),
  attachments: fc.array(attachment, {maxLength: 2}),
});

/** Input for seedProjects, with every field that the user can enter. */
export const arbitraryProject = fc.record({
  name: text,
  ...createShape(['client', 'site', 'notes'], optionalText),
  context: fc.constantFrom(...CONTEXTS),
  units: fc.constantFrom(...UNITS),
  status: fc.constantFrom(...STATUSES),
  ...createShape(SIZE_RULE_FIELDS, fc.nat(LIMITS.maxSizeRuleMm)),
  editedAt: fc.nat(2_000_000_000),
  openings: fc.array(opening, {maxLength: 3}),
});
