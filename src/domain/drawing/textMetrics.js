// Upper bounds, in em, for Poppins SemiBold. The report's system fonts are
// narrower, so a layout that holds on the screen also holds in print.
function getCharacterWidth(character) {
  if (/[ .,:;'!|ijlI]/.test(character)) {
    return 0.32;
  }
  if (/[1frt]/.test(character)) {
    return 0.45;
  }
  if (/[mwMW@%]/.test(character) || character.codePointAt(0) > 0x2000) {
    return 1.05;
  }
  return character === character.toLowerCase() ? 0.68 : 0.78;
}

export function estimateTextWidth(text, fontSize) {
  return [...text].reduce(
    (width, character) => width + getCharacterWidth(character) * fontSize,
    0,
  );
}

/** The box that a `text` shape covers. */
export function getTextBox({text, x, y, fontSize, isVertical}) {
  const length = estimateTextWidth(text, fontSize);
  const [width, height] = isVertical ? [fontSize, length] : [length, fontSize];
  return {x: x - width / 2, y: y - height / 2, width, height};
}

/** Shortens `text` with an ellipsis until it is at most `maxWidth` wide. */
export function truncateText(text, fontSize, maxWidth) {
  const characters = [...text];
  let result = text;
  while (
    characters.length > 0 &&
    estimateTextWidth(result, fontSize) > maxWidth
  ) {
    characters.pop();
    result = `${characters.join('').trimEnd()}…`;
  }
  return result;
}
