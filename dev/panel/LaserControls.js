import {useRef, useState} from 'react';
import {ActionButton} from './ActionButton';
import {Section} from './Section';

const PRESET_READINGS = ['1,234', '1.198 m', '1500', '149.7cm', 'abc'];

// In laser order, for a window whose replacement frame is 1168 x 1447.
const WINDOW_READINGS = [
  ...['1.200', '1.198', '1.202', '1.500', '1.500', '1.497'],
  ...['1.920', '1.922', '0.300', '0.900'],
];
const READING_INTERVAL_MS = 250;

const getFocusedAppElement = () =>
  document.querySelector('iframe').contentDocument.activeElement;

export function LaserControls({controls}) {
  const [text, setText] = useState('1.200');
  const [isFocusMissing, setIsFocusMissing] = useState(false);
  // Editing the text takes the focus out of the app; firing returns it.
  const interruptedElementRef = useRef(null);

  function rememberAppFocus(event) {
    if (document.activeElement !== event.target) {
      interruptedElementRef.current = getFocusedAppElement();
    }
  }

  async function fireReading(reading) {
    if (document.activeElement.matches('input')) {
      interruptedElementRef.current?.focus();
    }
    const isReceived = await controls.fireReading(reading);
    setIsFocusMissing(!isReceived);
    return isReceived;
  }

  async function fireWindowReadings() {
    for (const reading of WINDOW_READINGS) {
      if (!(await fireReading(reading))) {
        return;
      }
      await new Promise(resolve => setTimeout(resolve, READING_INTERVAL_MS));
    }
  }

  function handleSubmit(event) {
    event.preventDefault();
    fireReading(text);
  }

  return (
    <Section
      title="Laser meter"
      hint="Types a reading and Enter into the focused field.">
      <form className="button-row" onSubmit={handleSubmit}>
        <input
          type="text"
          aria-label="Laser reading"
          value={text}
          onChange={event => setText(event.target.value)}
          onPointerDown={rememberAppFocus}
        />
        <button className="action primary">Fire reading</button>
      </form>
      <div className="button-row compact">
        {PRESET_READINGS.map(reading => (
          <ActionButton
            key={reading}
            label={reading}
            onPress={() => fireReading(reading)}
          />
        ))}
      </div>
      <div className="button-row">
        <ActionButton label="Fire ten readings" onPress={fireWindowReadings} />
      </div>
      {isFocusMissing && (
        <p role="alert">No field has the focus. Tap a measurement first.</p>
      )}
    </Section>
  );
}
