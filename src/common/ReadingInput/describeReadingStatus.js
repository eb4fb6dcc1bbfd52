import {parsePendingText} from './parsePendingText';
import {selectActiveField, selectPending} from './readingState';

/** Returns the text for a parser error: the spec's message, or the valid range. */
export function describeRefusal(t, {error, minMm, maxMm}, lengthFormat) {
  return error === 'unparseable'
    ? t('readingInput.unparseable')
    : t('readingInput.outOfRange', {
        min: lengthFormat.formatLength(minMm),
        max: lengthFormat.formatLengthWithUnit(maxMm),
      });
}

function describeStored(t, message, {label, formatLengthWithUnit}) {
  const {valueMm, previousMm, centimetreValueMm, text} = message;
  const value = valueMm !== null && formatLengthWithUnit(valueMm);
  const previous = previousMm !== null && formatLengthWithUnit(previousMm);
  if (centimetreValueMm) {
    return t('readingInput.readAsMillimetres', {text, value});
  }
  if (!value) {
    return t('readingInput.cleared', {label, previous});
  }
  return previous
    ? t('readingInput.replaced', {label, value, previous})
    : t('readingInput.stored', {label, value});
}

/** Returns `{text, color}` for the line above the keypad, or null. */
export function describeReadingStatus(t, {state, options, lengthFormat}) {
  const {getLabel, getKind, units} = options;
  const {message} = state;
  const activeField = selectActiveField(state);
  const pending = activeField && selectPending(state);

  if (pending) {
    const {valueMm, error} = parsePendingText(pending, {
      kind: getKind(activeField),
      units,
    });
    if (!error) {
      const text = `= ${lengthFormat.formatLengthWithUnit(valueMm)}`;
      return {text, color: 'text', isPreview: true};
    }
  } else if (message?.type === 'refused') {
    return {
      text: describeRefusal(t, message, lengthFormat),
      color: 'errorText',
    };
  } else if (message?.type === 'ignored') {
    return {text: t('readingInput.ignored'), color: 'warningText'};
  } else if (message) {
    const label = getLabel(message.field);
    const text = describeStored(t, message, {label, ...lengthFormat});
    return {text, color: message.centimetreValueMm ? 'warningText' : 'text'};
  }

  if (!activeField) {
    return null;
  }
  const prompt = {label: getLabel(activeField), units};
  return {
    text: t('readingInput.prompt', prompt),
    color: 'textMuted',
    isPreview: true,
  };
}
