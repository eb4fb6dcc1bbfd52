import {describeHint, describeWarning} from 'localization/describeWarning';

export function describeFrame(t, {frame, hasError}, {formatSize, units}) {
  if (frame) {
    return {sizeText: formatSize(frame), units};
  }
  return {
    sizeText: t(hasError ? 'warnings.frameTooSmall.title' : 'sizes.noSize'),
  };
}

function describeDetail(t, {evaluation, hints}, lengthFormat) {
  const {warnings, hasError, set} = evaluation;
  if (hasError) {
    return {
      detail: t('warnings.frameTooSmall.detail'),
      detailColor: 'errorOnInverse',
    };
  }
  if (warnings.length > 0) {
    // The outlier comes first: it names the reading to repeat.
    const findings = [
      ...hints
        .filter(hint => hint.code === 'outlier')
        .map(hint => describeHint(t, hint, lengthFormat)),
      ...warnings.map(warning => describeWarning(t, warning)),
    ];
    return {
      detail: findings.map(finding => finding.title).join(' · '),
      detailColor: 'warningOnInverse',
    };
  }
  if (hints.length > 0) {
    return {detail: describeHint(t, hints[0], lengthFormat).title};
  }
  const size = lengthFormat
    .formatSize(set ? set.size : evaluation)
    .replaceAll(' ', '\u00a0');
  return {
    detail: t(set ? 'opening.setSize' : 'opening.smallestOpeningSize', {size}),
  };
}

/** Returns the result bar's texts: the frame, and the most urgent detail. */
export function describeResult(t, result, lengthFormat) {
  return {
    ...describeFrame(t, result.evaluation, lengthFormat),
    ...describeDetail(t, result, lengthFormat),
  };
}
