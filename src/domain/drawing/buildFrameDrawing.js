import {fitBox, getEdges, insetBox} from './boxes';
import {buildDimensionChain, CHAIN_MARGIN} from './dimensionChain';
import {buildGlazedUnit, getPaneBox} from './glazedUnit';
import {createDrawing, createRect, createText} from './shapes';
import {spreadLabels} from './spreadLabels';
import {estimateTextWidth, getTextBox} from './textMetrics';

const CLEARANCE_FONT_SIZE = 11;
const CLEARANCE_LABEL_DISTANCE = 6;
const SIZE_FONT_SIZES = [15, 13, 11, 9];

// A clearance is about 1 pt wide at the drawing's scale, so its band is
// enlarged. A larger clearance still gets a wider band.
function insetByClearances(box, {gapSide, gapTop, gapBottom}) {
  const getBandWidth = (gap, extent) =>
    gap === 0 ? 0 : Math.min(4 + gap * 0.3, 18, extent / 6);
  const side = getBandWidth(gapSide, box.width);
  return insetBox(box, {
    top: getBandWidth(gapTop, box.height),
    right: side,
    bottom: getBandWidth(gapBottom, box.height),
    left: side,
  });
}

function buildClearanceLabels(texts, box, area) {
  const {top, centreY, bottom, right} = getEdges(box);
  const inset = Math.min(CLEARANCE_FONT_SIZE / 2, box.height / 2);
  const centres = spreadLabels(
    [top + inset, centreY, bottom - inset].map(centre => ({
      centre,
      length: CLEARANCE_FONT_SIZE + 3,
    })),
    area.y,
    area.y + area.height,
  );
  return texts.map((text, index) =>
    createText('accentLabel', text, {
      x:
        right +
        CLEARANCE_LABEL_DISTANCE +
        estimateTextWidth(text, CLEARANCE_FONT_SIZE) / 2,
      y: centres[index],
      fontSize: CLEARANCE_FONT_SIZE,
    }),
  );
}

function buildSizeLabel(text, pane) {
  const isVertical =
    estimateTextWidth(text, 11) + 6 > pane.width && pane.height > pane.width;
  const {centreX: x, centreY: y} = getEdges(pane);
  const label = SIZE_FONT_SIZES.map(fontSize =>
    createText('sizeLabel', text, {x, y, fontSize, isVertical}),
  ).find(candidate => {
    const {width, height} = getTextBox(candidate);
    return width + 6 <= pane.width && height + 6 <= pane.height;
  });
  return label
    ? [createRect('paneMask', insetBox(getTextBox(label), -2)), label]
    : [];
}

/**
 * The recommended frame in its opening, with dimensions and clearances.
 *
 * @param openingSize The smallest {width, height} measured, in millimetres.
 * @param frameSize The recommended {width, height}, in millimetres.
 * @param clearances {gapSide, gapTop, gapBottom}; a project has these.
 * @param opening {operation, hingeSide, direction}, for the symbol.
 * @param formatLength (millimetres) => text without a unit.
 * @param formatLabel (name, lengthText) => text, for the names 'opening',
 *   'top', 'side' and 'bottom'.
 */
export function buildFrameDrawing({
  width,
  height,
  openingSize,
  frameSize,
  clearances,
  opening = {},
  formatLength,
  formatLabel,
}) {
  const clearanceTexts = [
    formatLabel('top', formatLength(clearances.gapTop)),
    formatLabel('side', formatLength(clearances.gapSide)),
    formatLabel('bottom', formatLength(clearances.gapBottom)),
  ];
  const clearanceTextWidth = Math.max(
    ...clearanceTexts.map(text => estimateTextWidth(text, CLEARANCE_FONT_SIZE)),
  );
  const area = insetBox(
    {width, height},
    {
      top: CHAIN_MARGIN,
      right: CLEARANCE_LABEL_DISTANCE + clearanceTextWidth + 1,
      bottom: 5,
      left: CHAIN_MARGIN,
    },
  );
  const openingBox = fitBox(openingSize, area);
  const frameBox = insetByClearances(openingBox, clearances);
  const {left, top, right, bottom} = getEdges(openingBox);
  const buildChain = (side, start, end, length) =>
    buildDimensionChain({
      side,
      box: openingBox,
      area,
      segments: [
        {start, end, text: formatLabel('opening', formatLength(length))},
      ],
    });
  const sizeText = `${formatLength(frameSize.width)} × ${formatLength(frameSize.height)}`;

  return createDrawing({width, height}, [
    createRect('clearance', openingBox),
    ...buildGlazedUnit(frameBox, opening),
    ...buildSizeLabel(sizeText, getPaneBox(frameBox)),
    ...buildChain('top', left, right, openingSize.width),
    ...buildChain('left', top, bottom, openingSize.height),
    ...buildClearanceLabels(clearanceTexts, openingBox, area),
  ]);
}
