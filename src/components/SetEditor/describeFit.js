import {describeWarning} from 'localization/describeWarning';

/**
 * Returns the messages {tone, title, detail} that compare a set with its frame.
 * @param check From checkWindowSet, or null while an element has no size.
 */
export function describeFit(t, check) {
  if (!check) {
    return [
      {
        tone: 'neutral',
        title: t('setEditor.fit.incomplete'),
        detail: t('setEditor.fit.incompleteDetail'),
      },
    ];
  }
  if (!check.spare) {
    return [
      {
        tone: 'info',
        title: t('setEditor.noFrame'),
        detail: t('setEditor.fit.noFrameDetail'),
      },
    ];
  }
  if (check.warnings.length > 0) {
    return check.warnings.map(warning => ({
      tone: 'warning',
      ...describeWarning(t, warning),
    }));
  }
  return [
    {
      tone: 'success',
      title: t('setEditor.fit.fits'),
      detail: t('setEditor.fit.spare', check.spare),
    },
  ];
}
