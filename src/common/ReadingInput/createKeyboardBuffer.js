/**
 * Tracks the text that the meter has typed and that is not yet committed.
 *
 * Clearing an input and moving the focus are asynchronous on a phone, and a
 * meter types faster than both. So a new reading can be appended to a committed
 * one, or start in the input that is losing the focus.
 */
export function createKeyboardBuffer() {
  const inputs = new Map();

  function getUnreadText(field) {
    const {text = '', readLength = 0} = inputs.get(field) ?? {};
    return text.slice(readLength);
  }

  function setText(field, text, {isSubmit = false} = {}) {
    const previous = inputs.get(field);
    if (isSubmit && previous?.text === text) {
      return;
    }
    const readText = previous?.text.slice(0, previous.readLength) ?? '';
    const isAppended =
      text.length > readText.length && text.startsWith(readText);
    // Inserted last, so that the map's order is the order of typing.
    inputs.delete(field);
    inputs.set(field, {text, readLength: isAppended ? readText.length : 0});
  }

  /** Returns the `value` for the input: its own text, unchanged, until read. */
  function getInputText(field) {
    return getUnreadText(field) ? inputs.get(field).text : '';
  }

  function getPendingText() {
    return [...inputs.keys()].map(getUnreadText).join('');
  }

  function markAsRead() {
    for (const input of inputs.values()) {
      input.readLength = input.text.length;
    }
  }

  return {setText, getUnreadText, getInputText, getPendingText, markAsRead};
}
