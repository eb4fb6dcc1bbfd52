/** Joins each number to its unit with a no-break space, so that no line ends between them. */
export function attachUnits(text) {
  return text.replace(/(\d) (mm|cm|MB|GB)\b/g, '$1\u00A0$2');
}
