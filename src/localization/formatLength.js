const separatorByLanguage = new Map();

export function getDecimalSeparator(language) {
  if (!separatorByLanguage.has(language)) {
    separatorByLanguage.set(language, (1.5).toLocaleString(language)[1]);
  }
  return separatorByLanguage.get(language);
}

/** Converts a stored length to the number that is shown in `units`. */
export function convertLength(valueMm, units) {
  return units === 'cm' ? valueMm / 10 : valueMm;
}

/**
 * Returns the formatters for lengths in `units`. There is no thousands
 * separator, because "1.200" and "1,200" read as metres.
 */
export function createLengthFormat(language, units) {
  const decimalSeparator = getDecimalSeparator(language);
  const formatLength = valueMm =>
    String(convertLength(valueMm, units)).replace('.', decimalSeparator);
  const formatSize = ({width, height}) =>
    `${formatLength(width)} × ${formatLength(height)}`;
  return {
    units,
    decimalSeparator,
    formatLength,
    formatSize,
    formatLengthWithUnit: valueMm => `${formatLength(valueMm)} ${units}`,
    formatSizeWithUnit: size => `${formatSize(size)} ${units}`,
  };
}
