/** Returns `{title, detail}` for a warning from evaluateOpening. */
export function describeWarning(t, {code, ...params}) {
  return {
    title: t(`warnings.${code}.title`, params),
    detail: t(`warnings.${code}.detail`, params),
  };
}

/** Returns `{title, detail}` for a hint from findHints. */
export function describeHint(t, {code, fields, ...params}, lengthFormat) {
  const lengthMm = params.valueMm ?? params.expectedMm;
  const values = {
    ...params,
    count: fields.length,
    field: t(`fields.${fields[0]}`, ''),
    length: lengthMm && lengthFormat.formatLengthWithUnit(lengthMm),
  };
  return {
    title: t(`hints.${code}.title`, values),
    detail: t(`hints.${code}.detail`, values),
  };
}
