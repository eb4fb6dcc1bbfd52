import fc from 'fast-check';
import {CONTEXTS, ELEMENT_KINDS, OPENING_TYPES} from 'domain/enums';
import {READING_FIELDS} from 'domain/readingFields';

// Mostly plausible lengths, with some that leave no frame.
const length = fc.oneof(
  {arbitrary: fc.integer({min: 1195, max: 1205}), weight: 6},
  {arbitrary: fc.integer({min: 50, max: 10000}), weight: 1},
);

const element = fc.record({
  kind: fc.constantFrom(...ELEMENT_KINDS),
  width: fc.integer({min: 50, max: 900}),
  height: fc.integer({min: 50, max: 1400}),
  bottomOffset: fc.integer({min: 0, max: 300}),
});

const opening = fc.record({
  type: fc.constantFrom(...OPENING_TYPES),
  ...Object.fromEntries(
    READING_FIELDS.map(field => [field, fc.option(length, {freq: 3})]),
  ),
  windowSet: fc.option(
    fc.record({elements: fc.array(element, {minLength: 1, maxLength: 6})}),
    {freq: 2},
  ),
});

export const arbitraryProject = fc.record({
  context: fc.constantFrom(...CONTEXTS),
  gapSide: fc.integer({min: 0, max: 200}),
  gapTop: fc.integer({min: 0, max: 200}),
  openings: fc.array(opening, {minLength: 1, maxLength: 6}),
});
