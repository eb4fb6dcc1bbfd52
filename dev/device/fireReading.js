const KEY_INTERVAL_MS = 8;

function dispatchKey(type, key) {
  const options = {key, bubbles: true, cancelable: true};
  return document.activeElement.dispatchEvent(new KeyboardEvent(type, options));
}

function pressKey(key) {
  const isDefaultAllowed = dispatchKey('keydown', key);
  if (isDefaultAllowed && key !== 'Enter') {
    // Unlike setting `value`, this edits at the caret and fires input events.
    document.execCommand('insertText', false, key);
  }
  dispatchKey('keyup', key);
}

/**
 * Types `text` and Enter wherever the focus is, as a meter in HID keyboard mode
 * does. Resolves whether a text input had the focus.
 */
export async function fireReading(text) {
  const hasFocusedInput = document.activeElement.matches('input, textarea');
  for (const key of [...text, 'Enter']) {
    pressKey(key);
    await new Promise(resolve => setTimeout(resolve, KEY_INTERVAL_MS));
  }
  return hasFocusedInput;
}
