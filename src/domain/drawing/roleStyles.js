const DASHES = '4 3';

function createStroke(stroke, strokeWidth, overrides) {
  return {fill: 'none', stroke, strokeWidth, ...overrides};
}

/**
 * SVG presentation attributes for each shape role. Roles differ in weight or
 * dashes as well as in colour, so a black and white print loses nothing.
 *
 * @param palette A theme's colours, or PRINT_PALETTE.
 */
export function createRoleStyles(palette) {
  const {frameLine, frameFill, dimension, glass, accent, accentTint} = palette;
  const rounded = {strokeLinecap: 'round', strokeLinejoin: 'round'};
  const dashed = {strokeDasharray: DASHES};
  return {
    frame: createStroke(frameLine, 1.5, {fill: frameFill}),
    pane: createStroke(frameLine, 0.75, {fill: glass}),
    selectedFrame: createStroke(accent, 2, {fill: accentTint}),
    selectedPane: createStroke(accent, 0.75, {fill: glass}),
    placeholder: createStroke(dimension, 1.25, {fill: frameFill, ...dashed}),
    selectedPlaceholder: createStroke(accent, 1.5, {
      fill: accentTint,
      ...dashed,
    }),
    paneMask: {fill: glass},
    symbol: createStroke(frameLine, 0.75, {strokeLinejoin: 'round'}),
    outwardSymbol: createStroke(frameLine, 0.75, {
      strokeLinejoin: 'round',
      ...dashed,
    }),
    outline: createStroke(dimension, 1, dashed),
    clearance: createStroke(dimension, 1, {
      fill: palette.clearanceTint,
      ...dashed,
    }),
    dimension: createStroke(dimension, 1),
    leader: createStroke(dimension, 0.5),

    hatching: createStroke(palette.hatch, 0.8),
    hole: createStroke(frameLine, 1.5, {fill: glass}),
    wallEdge: createStroke(frameLine, 1.5),
    measuringLine: createStroke(dimension, 0.9),
    diagonalLine: createStroke(dimension, 0.6, {strokeDasharray: '2 3'}),
    warnedLine: createStroke(palette.warningLine, 2),
    laser: createStroke(accent, 2.5, rounded),
    laserDot: {fill: accent},

    photoCasing: createStroke(palette.surfaceInverse, 5, rounded),
    photoLine: createStroke(palette.textOnFill, 2.25, rounded),
    thinPhotoCasing: createStroke(palette.surfaceInverse, 2.5, rounded),
    thinPhotoLine: createStroke(palette.textOnFill, 1, rounded),
    photoTag: createStroke(palette.textOnFill, 0.75, {
      fill: palette.surfaceInverse,
    }),
    selectedPhotoTag: createStroke(palette.textOnFill, 1.5, {
      fill: palette.accentFill,
    }),
    photoHandle: createStroke(palette.textOnFill, 2.5, {
      fill: palette.accentFill,
    }),

    label: {fill: dimension, fontWeight: 500},
    accentLabel: {fill: palette.accentText, fontWeight: 600},
    sizeLabel: {fill: frameLine, fontWeight: 600},
    photoLabel: {fill: palette.textOnFill, fontWeight: 600},
  };
}
