const DASHES = '4 3';

function createStroke(stroke, strokeWidth, overrides) {
  return {fill: 'none', stroke, strokeWidth, ...overrides};
}

/**
 * SVG presentation attributes for each shape role. Roles differ in weight or
 * dashes as well as in colour, so a black and white print loses nothing.
 *
 * @param palette See theme/drawingPalettes.
 */
export function createRoleStyles(palette) {
  const {ink, muted, surface, glass, accent, accentTint} = palette;
  const rounded = {strokeLinecap: 'round', strokeLinejoin: 'round'};
  const dashed = {strokeDasharray: DASHES};
  return {
    frame: createStroke(ink, 1.5, {fill: surface}),
    pane: createStroke(ink, 0.75, {fill: glass}),
    selectedFrame: createStroke(accent, 2, {fill: accentTint}),
    selectedPane: createStroke(accent, 0.75, {fill: glass}),
    placeholder: createStroke(muted, 1.25, {fill: surface, ...dashed}),
    selectedPlaceholder: createStroke(accent, 1.5, {
      fill: accentTint,
      ...dashed,
    }),
    paneMask: {fill: glass},
    symbol: createStroke(ink, 0.75, {strokeLinejoin: 'round'}),
    outwardSymbol: createStroke(ink, 0.75, {
      strokeLinejoin: 'round',
      ...dashed,
    }),
    outline: createStroke(muted, 1, dashed),
    clearance: createStroke(muted, 1, {fill: accentTint, ...dashed}),
    dimension: createStroke(muted, 1),
    leader: createStroke(muted, 0.5),

    hatching: createStroke(muted, 0.6),
    hole: createStroke(ink, 1.5, {fill: glass}),
    wallEdge: createStroke(ink, 1.5),
    measuringLine: createStroke(muted, 0.9),
    diagonalLine: createStroke(muted, 0.6, {strokeDasharray: '2 3'}),
    warnedLine: createStroke(palette.warning, 2),
    laser: createStroke(accent, 2.5, rounded),
    laserDot: {fill: accent},

    photoCasing: createStroke(palette.photoDark, 5, rounded),
    photoLine: createStroke(palette.photoLight, 2.25, rounded),
    thinPhotoCasing: createStroke(palette.photoDark, 2.5, rounded),
    thinPhotoLine: createStroke(palette.photoLight, 1, rounded),
    photoTag: createStroke(palette.photoLight, 0.75, {fill: palette.photoDark}),
    selectedPhotoTag: createStroke(palette.photoLight, 1.5, {
      fill: palette.photoSelection,
    }),
    photoHandle: createStroke(palette.photoLight, 2.5, {
      fill: palette.photoSelection,
    }),

    label: {fill: muted, fontWeight: 500},
    accentLabel: {fill: palette.accentText, fontWeight: 600},
    sizeLabel: {fill: ink, fontWeight: 600},
    photoLabel: {fill: palette.photoLight, fontWeight: 600},
  };
}
