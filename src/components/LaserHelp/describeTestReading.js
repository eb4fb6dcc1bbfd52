// What the digit keys give, unshifted, on the French and the Czech layout.
const GARBLED_DIGIT_PATTERN = /[&é(èçàěščřžýáí]/;

/** Returns the `Notice` props that explain `reading`, the result of parsing `text`. */
export function describeTestReading(t, text, reading) {
  if (reading.error === 'outOfRange') {
    return {
      tone: 'error',
      title: t('laserHelp.test.outOfRange'),
      detail: t('laserHelp.test.range', {
        minMm: reading.minMm,
        maxMm: reading.maxMm,
      }),
    };
  }
  if (reading.error) {
    return {
      tone: 'error',
      title: t('laserHelp.test.notUnderstood'),
      detail: GARBLED_DIGIT_PATTERN.test(text)
        ? t('laserHelp.test.checkLayout')
        : t('laserHelp.test.checkFormat'),
    };
  }
  if (reading.inferredUnit) {
    return {
      tone: 'info',
      title: t(`laserHelp.test.inferredUnit.${reading.inferredUnit}`),
      detail: t('laserHelp.test.sendUnit'),
    };
  }
  return {tone: 'success', title: t('laserHelp.test.ready')};
}
