import {createReadingController} from 'common/ReadingInput/createReadingController';
import {SINK_FIELD, selectPending} from 'common/ReadingInput/readingState';

const FIELDS = ['first', 'second', 'third'];

/** Returns a controller whose first field has the focus. */
function createSubject({values = {}, ...options} = {}) {
  const onCommit = jest.fn((field, valueMm) => {
    values[field] = valueMm;
  });
  const haptics = {vibrateSuccess: jest.fn(), vibrateFailure: jest.fn()};
  const controller = createReadingController(() => ({
    fields: FIELDS,
    units: 'mm',
    isLaserMode: true,
    getKind: () => 'reading',
    getValue: field => values[field],
    onCommit,
    haptics,
    ...options,
  }));
  const focusedFields = [];
  for (const field of [...FIELDS, SINK_FIELD]) {
    controller.registerInput(field, {focus: () => focusedFields.push(field)});
  }
  controller.handleFocus('first');

  /** Types `text` key by key into the input of `field`, after `prefix`. */
  function typeText(field, text, prefix = '') {
    for (let length = 1; length <= text.length; length += 1) {
      controller.handleChangeText(field, prefix + text.slice(0, length));
    }
  }
  function fireReading(field, text, prefix = '') {
    typeText(field, text, prefix);
    controller.handleSubmit(field, prefix + text);
  }
  const pressKeys = text => [...text].forEach(controller.pressCharacter);
  return {
    controller,
    values,
    onCommit,
    haptics,
    focusedFields,
    typeText,
    fireReading,
    pressKeys,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('meter', () => {
  test('two readings fill two fields', () => {
    const {values, fireReading} = createSubject();
    fireReading('first', '1.200');
    fireReading('second', '1.198');
    expect(values).toEqual({first: 1200, second: 1198});
  });

  test('a reading that arrives before the focus has moved goes to the next field', () => {
    const {values, fireReading} = createSubject();
    fireReading('first', '1.200');
    fireReading('first', '1.198', '1.200');
    expect(values).toEqual({first: 1200, second: 1198});
  });

  test('a reading that the focus move splits in two is joined', () => {
    const {controller, values, typeText, fireReading} = createSubject();
    fireReading('first', '1.200');
    typeText('first', '1.', '1.200');
    controller.handleBlur('first');
    controller.handleFocus('second');
    fireReading('second', '198');
    expect(values).toEqual({first: 1200, second: 1198});
  });

  test('the submitted text wins over the last change event', () => {
    const {controller, values, typeText} = createSubject();
    typeText('first', '1.23');
    controller.handleSubmit('first', '1.234');
    expect(values.first).toBe(1234);
  });

  test('submit, submit and blur give one write, one vibration and one focus move', () => {
    const {controller, onCommit, haptics, focusedFields, fireReading} =
      createSubject();
    fireReading('first', '1,234');
    controller.handleSubmit('first', '1,234');
    controller.handleBlur('first');
    expect(onCommit.mock.calls).toEqual([['first', 1234]]);
    expect(haptics.vibrateSuccess).toHaveBeenCalledTimes(1);
    expect(focusedFields).toEqual(['second']);
  });

  test('a second Enter in the next field moves nothing', () => {
    const {controller, fireReading} = createSubject();
    fireReading('first', '1,234');
    controller.handleSubmit('second', '');
    expect(controller.getState().activeField).toBe('second');
  });

  test('Tab stores the reading once', () => {
    const {controller, onCommit, typeText} = createSubject();
    typeText('first', '1.234');
    controller.handleBlur('first');
    controller.handleFocus('second');
    expect(onCommit.mock.calls).toEqual([['first', 1234]]);
  });

  test('a reading replaces the stored value', () => {
    const {values, fireReading} = createSubject({values: {first: 120}});
    fireReading('first', '1.234');
    expect(values.first).toBe(1234);
  });

  test('without Laser mode, the focus stays', () => {
    const {focusedFields, fireReading} = createSubject({isLaserMode: false});
    fireReading('first', '1.234');
    expect(focusedFields).toEqual([]);
  });

  test('a reading is not appended to one that the input has not cleared yet', () => {
    const {values, fireReading} = createSubject({isLaserMode: false});
    fireReading('first', '1234');
    fireReading('first', '1,5', '1234');
    expect(values.first).toBe(1500);
  });

  test('a reading that starts with the previous one is read whole', () => {
    const {values, fireReading} = createSubject({isLaserMode: false});
    fireReading('first', '2');
    fireReading('first', '2.5');
    expect(values.first).toBe(2500);
  });

  test('a reading after the last field changes no value', () => {
    const {controller, values, fireReading} = createSubject();
    controller.handleFocus('third');
    fireReading('third', '0.85');
    fireReading(SINK_FIELD, '1.234 m');
    expect(values).toEqual({third: 850});
  });
});

describe('refused reading', () => {
  test('keeps the value and the focus, and vibrates differently', () => {
    const {controller, values, haptics, fireReading} = createSubject({
      values: {first: 1200},
    });
    fireReading('first', 'abc');
    expect(values.first).toBe(1200);
    expect(controller.getState().activeField).toBe('first');
    expect(haptics.vibrateFailure).toHaveBeenCalledTimes(1);
  });

  test('takes the focus back after Tab', () => {
    const {controller, focusedFields, typeText} = createSubject();
    typeText('first', 'abc');
    controller.handleBlur('first');
    expect(focusedFields).toEqual(['first']);
  });
});

describe('keypad', () => {
  test("the meter's text replaces pending digits", () => {
    const {values, fireReading, pressKeys} = createSubject();
    pressKeys('1');
    fireReading('first', '850');
    expect(values.first).toBe(850);
  });

  test('follows the rule for metres in a mm project', () => {
    const {controller, values, pressKeys} = createSubject();
    pressKeys('1.2');
    controller.pressNext();
    expect(values.first).toBe(1200);
  });

  test('Next skips an untouched field', () => {
    const {controller, onCommit, focusedFields} = createSubject();
    controller.pressNext();
    expect(focusedFields).toEqual(['second']);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('Backspace removes the last pending digit', () => {
    const {controller, pressKeys} = createSubject();
    pressKeys('125');
    controller.pressBackspace();
    expect(selectPending(controller.getState()).text).toBe('12');
  });

  test('Backspace clears an untouched field', () => {
    const {controller, values} = createSubject({values: {first: 1200}});
    controller.pressBackspace();
    expect(values.first).toBeNull();
  });
});

describe('cm project', () => {
  test('Enter on an untouched field changes nothing', () => {
    const {controller, onCommit} = createSubject({
      units: 'cm',
      values: {first: 1234},
    });
    controller.handleSubmit('first', '');
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('the keypad enters centimetres, and the meter follows its own rule', () => {
    const {controller, values, fireReading, pressKeys} = createSubject({
      units: 'cm',
    });
    pressKeys('119.8');
    controller.pressNext();
    pressKeys('12');
    controller.pressNext();
    fireReading('third', '1198');
    expect(values).toEqual({first: 1198, second: 120, third: 1198});
  });

  test('meter text that was read as millimetres can be read as centimetres', () => {
    const {controller, values, fireReading} = createSubject({units: 'cm'});
    fireReading('first', '119.8');
    controller.readAsCentimetres();
    expect(values).toEqual({first: 1198});
  });

  test.each(['1.2', '120mm'])('%j is not offered as centimetres', text => {
    const {controller, fireReading} = createSubject({units: 'cm'});
    fireReading('first', text);
    expect(controller.getState().message.centimetreValueMm).toBeUndefined();
  });
});

test('Undo steps back through the readings', () => {
  const {controller, values, fireReading} = createSubject({
    values: {first: 900},
  });
  fireReading('first', '1.200');
  fireReading('second', '1.198');
  controller.undo();
  controller.undo();
  expect(values).toEqual({first: 900, second: null});
});
