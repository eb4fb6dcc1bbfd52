import {darkColors, lightColors} from 'theme/colors';

const TONES = ['accent', 'success', 'warning', 'error', 'info', 'neutral'];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textMuted'],
    [
      'background',
      'surface',
      'surfaceMuted',
      'accentTint',
      'warningTint',
      'keypadKey',
      'glass',
    ],
  ),
  ...TONES.flatMap(tone =>
    createPairs([`${tone}Text`], [`${tone}Tint`, 'background', 'surface']),
  ),
  ...createPairs(['textOnFill'], ['accentFill', 'errorFill']),
  ...createPairs(
    [
      'textOnInverse',
      'textMutedOnInverse',
      'accentOnInverse',
      'warningOnInverse',
      'errorOnInverse',
    ],
    ['surfaceInverse'],
  ),
];

const GRAPHIC_PAIRS = [
  ...createPairs(
    ['accent', 'accentFill', 'borderStrong'],
    ['background', 'surface'],
  ),
  ...createPairs(
    ['frameLine', 'dimension', 'warningLine'],
    ['surface', 'glass'],
  ),
];

function findPairsBelow(minRatio, pairs, colors) {
  return pairs.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < minRatio,
  );
}

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  test('gives text a contrast ratio of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('gives controls and drawings a contrast ratio of at least 3', () => {
    expect(findPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
