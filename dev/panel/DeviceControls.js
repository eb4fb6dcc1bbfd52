import {DEVICES} from '../device/devices';
import {Section} from './Section';
import {Segmented} from './Segmented';
import {Toggle} from './Toggle';

const DEVICE_OPTIONS = Object.entries(DEVICES).map(([value, {label}]) => ({
  value,
  label,
}));

export function DeviceControls({options, onChange}) {
  const {width, height} = DEVICES[options.deviceId];

  return (
    <Section title="Device" hint={`${width} × ${height} pt`}>
      <Segmented
        label="Device size"
        options={DEVICE_OPTIONS}
        value={options.deviceId}
        onChange={deviceId => onChange({deviceId})}
      />
      <Toggle
        label="Dark theme"
        isChecked={options.theme === 'dark'}
        onChange={isDark => onChange({theme: isDark ? 'dark' : 'light'})}
      />
      <Toggle
        label="130% text"
        isChecked={options.isTextLarge}
        onChange={isTextLarge => onChange({isTextLarge})}
      />
      <Toggle
        label="Camera permission"
        isChecked={options.isCameraAllowed}
        onChange={isCameraAllowed => onChange({isCameraAllowed})}
      />
      <Toggle
        label="Disk full"
        isChecked={options.isDiskFull}
        onChange={isDiskFull => onChange({isDiskFull})}
      />
    </Section>
  );
}
