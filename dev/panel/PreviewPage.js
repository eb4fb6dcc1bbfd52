import {useEffect, useState} from 'react';
import {DEVICES} from '../device/devices';
import {DataControls} from './DataControls';
import {DeviceControls} from './DeviceControls';
import {DeviceFrame} from './DeviceFrame';
import {LaserControls} from './LaserControls';
import {subscribeToApp} from './panelEvents';
import {SyncControls} from './SyncControls';
import {useDeviceOptions} from './useDeviceOptions';

// A press on the panel must leave the focus in the app's reading input.
function preventFocusChange(event) {
  if (!event.target.matches('input[type=text]')) {
    event.preventDefault();
  }
}

export function PreviewPage() {
  const [controls, setControls] = useState(null);
  const [options, changeOptions] = useDeviceOptions(controls);

  useEffect(() => subscribeToApp('ready', setControls), []);

  return (
    <div className="preview-page" onMouseDown={preventFocusChange}>
      <DeviceFrame device={DEVICES[options.deviceId]} theme={options.theme} />
      <aside className="panel" aria-label="Control panel">
        <header>
          <h1>Mullion preview</h1>
          <p>The phone app, with a simulated meter, camera and storage.</p>
        </header>
        {controls && (
          <>
            <LaserControls controls={controls} />
            <DataControls controls={controls} />
            <DeviceControls options={options} onChange={changeOptions} />
            <SyncControls controls={controls} />
          </>
        )}
      </aside>
    </div>
  );
}
