import {DEFAULT_SIZE_SETTINGS} from 'domain/sizeRules';

export const SIZE_SETTING_FIELDS = Object.keys(DEFAULT_SIZE_SETTINGS);

export function hasSameSizeSettings(first, second) {
  return SIZE_SETTING_FIELDS.every(field => first[field] === second[field]);
}
