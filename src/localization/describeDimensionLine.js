/**
 * Returns the label of a dimension line, or null. A line whose reading is not
 * entered shows the reading's name.
 */
export function describeDimensionLine(t, line, {readings, formatLength}) {
  if (!line.field) {
    return line.text;
  }
  const valueMm = readings[line.field];
  return valueMm === null ? t(`fields.${line.field}`) : formatLength(valueMm);
}
