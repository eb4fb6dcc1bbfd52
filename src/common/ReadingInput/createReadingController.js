import {createKeyboardBuffer} from './createKeyboardBuffer';
import {parsePendingText} from './parsePendingText';
import {SINK_FIELD, selectPending} from './readingState';

// The next field's focus event follows a blur within this time.
const BLUR_DELAY_MS = 80;
const MAX_KEYPAD_LENGTH = 7;

/**
 * The state of one screen's reading fields. It lives outside React because
 * React state lags behind a burst of keys. See useReadingController for options.
 */
export function createReadingController(getOptions) {
  const buffer = createKeyboardBuffer();
  const inputs = new Map();
  const listeners = new Set();
  // Fields that focusField has left, and whose blur event has not arrived yet.
  const leavingFields = new Set();
  let blurTimer;
  let state = {
    activeField: getOptions().initialField ?? null,
    keypadText: '',
    meterText: '',
    message: null,
    history: [],
    refusalCount: 0,
  };

  function setState(changes) {
    state = {...state, ...changes, meterText: buffer.getPendingText().trim()};
    listeners.forEach(listener => listener());
  }

  const getPending = () => selectPending(state);

  function storeValue(field, valueMm, details) {
    const {getValue, onCommit, haptics} = getOptions();
    const previousMm = getValue(field) ?? null;
    const revert = onCommit(field, valueMm);
    haptics.vibrateSuccess();
    setState({
      history: [...state.history, {field, previousMm, revert}],
      message: {type: 'stored', field, valueMm, previousMm, ...details},
      refusalCount: 0,
    });
  }

  function refuse(message) {
    getOptions().haptics.vibrateFailure();
    const isUnreadable = message.type === 'refused' && !message.isFromKeypad;
    setState({
      message,
      refusalCount: state.refusalCount + (isUnreadable ? 1 : 0),
    });
  }

  /** Returns 'empty', 'stored' or 'refused'. */
  function commit() {
    const field = state.activeField;
    const pending = getPending();
    buffer.markAsRead();
    setState({keypadText: ''});
    if (!pending) {
      return 'empty';
    }
    if (field === SINK_FIELD) {
      refuse({type: 'ignored'});
      return 'empty';
    }
    const {getKind, units} = getOptions();
    const result = parsePendingText(pending, {kind: getKind(field), units});
    if (result.error) {
      refuse({type: 'refused', field, ...pending, ...result});
      return 'refused';
    }
    storeValue(field, result.valueMm, {...pending, ...result});
    return 'stored';
  }

  function focusField(field) {
    clearTimeout(blurTimer);
    leavingFields.add(state.activeField).delete(field);
    setState({activeField: field});
    inputs.get(field)?.focus();
  }

  function releaseFocus() {
    if (inputs.has(SINK_FIELD)) {
      focusField(SINK_FIELD);
    } else {
      const input = inputs.get(state.activeField);
      setState({activeField: null});
      input?.blur();
    }
  }

  function focusNextField() {
    const {fields} = getOptions();
    const index = fields.indexOf(state.activeField);
    if (index === -1 || index === fields.length - 1) {
      releaseFocus();
    } else {
      focusField(fields[index + 1]);
    }
  }

  function focusPreviousField() {
    const {fields} = getOptions();
    const index = fields.indexOf(state.activeField);
    focusField(index === -1 ? fields.at(-1) : fields[Math.max(0, index - 1)]);
  }

  function handleFocus(field) {
    const isMidReading = [...leavingFields].some(buffer.getUnreadText);
    if (isMidReading) {
      return;
    }
    clearTimeout(blurTimer);
    leavingFields.delete(field);
    if (field !== state.activeField) {
      const isRefused = commit() === 'refused';
      if (isRefused) {
        focusField(state.activeField);
      } else {
        setState({activeField: field});
      }
    }
  }

  function handleBlur(field) {
    leavingFields.delete(field);
    if (field !== state.activeField) {
      return;
    }
    const isRefused = commit() === 'refused';
    clearTimeout(blurTimer);
    blurTimer = setTimeout(() => setState({activeField: null}), BLUR_DELAY_MS);
    if (isRefused) {
      focusField(field);
    }
  }

  function receiveText(field, text, options) {
    if (field !== state.activeField && !leavingFields.has(field)) {
      handleFocus(field);
    }
    buffer.setText(field, text, options);
    // The meter's text replaces the keypad's, and is never appended to it.
    setState(buffer.getPendingText() ? {keypadText: '', message: null} : {});
  }

  function handleSubmit(field, text) {
    receiveText(field, text, {isSubmit: true});
    if (commit() === 'stored' && getOptions().isLaserMode) {
      focusNextField();
    }
  }

  function clearValue() {
    const {getValue, getKind} = getOptions();
    const field = state.activeField;
    const canClear = field !== SINK_FIELD && getKind(field) !== 'sizeRule';
    if (canClear && !getPending() && Number.isFinite(getValue(field))) {
      storeValue(field, null);
    }
  }

  function setKeypadText(keypadText) {
    buffer.markAsRead();
    setState({
      keypadText: keypadText.slice(0, MAX_KEYPAD_LENGTH),
      message: null,
    });
  }

  function undo() {
    const entry = state.history.at(-1);
    if (!entry) {
      return;
    }
    setKeypadText('');
    if (typeof entry.revert === 'function') {
      entry.revert();
    } else {
      getOptions().onCommit(entry.field, entry.previousMm);
    }
    setState({history: state.history.slice(0, -1)});
    focusField(entry.field);
  }

  const afterCommit = action => () => {
    if (commit() !== 'refused') {
      action();
    }
  };

  return {
    getState: () => state,
    getOptions,
    getInputText: buffer.getInputText,
    getInput: field => inputs.get(field),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    registerInput(field, input) {
      inputs.set(field, input);
      return () => inputs.delete(field);
    },

    handleFocus,
    handleBlur,
    handleChangeText: (field, text) => receiveText(field, text),
    handleSubmit,
    clearValue,

    pressCharacter: character => setKeypadText(state.keypadText + character),
    pressBackspace: () =>
      getPending()
        ? setKeypadText(state.keypadText.slice(0, -1))
        : clearValue(),
    pressNext: afterCommit(focusNextField),
    pressPrevious: afterCommit(focusPreviousField),
    hideKeypad() {
      setState({message: null});
      afterCommit(releaseFocus)();
    },
    readAsCentimetres: () =>
      storeValue(state.message.field, state.message.centimetreValueMm),
    undo,
    clearHistory: () => setState({history: [], message: null}),

    focusField: field => afterCommit(() => focusField(field))(),
    /** Stores pending text. Returns false if that text was refused. */
    commitPending: () => commit() !== 'refused',
    dispose: () => clearTimeout(blurTimer),
  };
}
