import {DEVICES} from '../../dev/device/devices.mjs';

const DEFAULTS = {
  device: DEVICES.phone,
  colorScheme: 'light',
  language: 'en',
  textScale: 1,
};

/** The `phone` variant runs every tour. The others run `screens`. */
export const VARIANTS = {
  phone: DEFAULTS,
  dark: {...DEFAULTS, colorScheme: 'dark'},
  tablet: {...DEFAULTS, device: DEVICES.tablet},
  landscape: {...DEFAULTS, device: DEVICES.landscape},
  small: {...DEFAULTS, device: DEVICES.small, language: 'de', textScale: 1.3},
};
