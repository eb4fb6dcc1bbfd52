import {LIMITS} from 'domain/limits';
import {READING_FIELDS} from 'domain/readingFields';
import {describeError} from 'localization/describeError';

// A reading has a name in the app. Other fields keep the name that they have in the file.
function describeField(t, field) {
  const reading = READING_FIELDS.find(name => field === `readings.${name}`);
  return reading ? t(`fields.${reading}`) : field;
}

function describeInvalidValue(t, {label, field, value, rule}) {
  const location = label ? 'inOpening' : 'inProject';
  const key = value === null ? location : `${location}WithValue`;
  return [
    t(`importSheet.invalidValue.${key}`, {
      label,
      value,
      field: describeField(t, field),
    }),
    t([`importSheet.rules.${rule}`, 'importSheet.rules.other'], LIMITS),
  ].join(' ');
}

export function describeImportError(t, error) {
  return error.code === 'importInvalidValue'
    ? describeInvalidValue(t, error.params)
    : describeError(t, error);
}
