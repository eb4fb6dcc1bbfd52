/** The hidden input that holds the focus when no field should take a reading. */
export const SINK_FIELD = 'sink';

/** Returns the field that takes the next reading, or null. */
export function selectActiveField({activeField}) {
  return activeField === SINK_FIELD ? null : activeField;
}

/** Returns the text that is typed and not committed, as `{text, isFromKeypad}`, or null. */
export function selectPending({keypadText, meterText}) {
  const text = keypadText || meterText;
  return text ? {text, isFromKeypad: Boolean(keypadText)} : null;
}
