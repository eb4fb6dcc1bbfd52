import {useState} from 'react';
import {ActionButton} from './ActionButton';
import {Section} from './Section';

export function DataControls({controls}) {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function reset() {
    await controls.reset();
    setIsConfirmingReset(false);
  }

  return (
    <Section title="Data" hint="Kept in this browser over a reload.">
      {isConfirmingReset ? (
        <div key="confirmation" className="button-row">
          <ActionButton
            label="Keep data"
            onPress={() => setIsConfirmingReset(false)}
          />
          <ActionButton label="Delete everything" onPress={reset} />
        </div>
      ) : (
        <div key="actions" className="button-row">
          <ActionButton
            label="Load sample projects"
            onPress={controls.loadSampleProjects}
          />
          <ActionButton
            label="Reset"
            onPress={() => setIsConfirmingReset(true)}
          />
        </div>
      )}
    </Section>
  );
}
