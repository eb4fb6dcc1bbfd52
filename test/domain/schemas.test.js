import {openingSchema, projectSchema, windowSetSchema} from 'domain/schemas';
import {SIZE_RULES, buildWindowSet} from './fixtures';

const SUBJECTS = {
  project: [
    projectSchema,
    {name: 'Flat', context: 'new', units: 'mm', ...SIZE_RULES},
  ],
  opening: [openingSchema, {label: 'W1', type: 'window'}],
};

function getMessage(subject, values) {
  const [schema, validValues] = SUBJECTS[subject];
  return schema.safeParse({...validValues, ...values}).error?.issues[0].message;
}

describe.each([
  ['project', 'name', 80, 'projectNameTooLong'],
  ['project', 'client', 200, 'textTooLong'],
  ['project', 'site', 200, 'textTooLong'],
  ['project', 'notes', 5000, 'notesTooLong'],
  ['opening', 'label', 40, 'labelTooLong'],
  ['opening', 'room', 200, 'textTooLong'],
  ['opening', 'floor', 200, 'textTooLong'],
  ['opening', 'notes', 5000, 'notesTooLong'],
])('%s %s', (subject, field, maxLength, expectedMessage) => {
  test(`takes ${maxLength} characters`, () => {
    expect(
      getMessage(subject, {[field]: 'a'.repeat(maxLength)}),
    ).toBeUndefined();
  });

  test('refuses one more', () => {
    expect(getMessage(subject, {[field]: 'a'.repeat(maxLength + 1)})).toBe(
      expectedMessage,
    );
  });
});

test('a name of spaces is missing', () => {
  expect(getMessage('project', {name: '  '})).toBe('required');
});

test.each([49, 10001])('a reading of %i mm is out of range', wTop => {
  expect(getMessage('opening', {wTop})).toBe('readingOutOfRange');
});

test.each([-1, 201])('a clearance of %i mm is out of range', gapTop => {
  expect(getMessage('project', {gapTop})).toBe('sizeRuleOutOfRange');
});

test.each([
  [0, 'noElements'],
  [20, undefined],
  [21, 'tooManyElements'],
])(
  'a set of %i elements gives the message %s',
  (elementCount, expectedMessage) => {
    const windowSet = buildWindowSet(
      ...Array(elementCount).fill({width: 500, height: 500}),
    );
    expect(windowSetSchema.safeParse(windowSet).error?.issues[0].message).toBe(
      expectedMessage,
    );
  },
);
