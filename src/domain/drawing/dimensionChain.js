import {getEdges} from './boxes';
import {createLines, createText} from './shapes';
import {spreadLabels} from './spreadLabels';
import {estimateTextWidth} from './textMetrics';

const FONT_SIZE = 11;
const MIN_FONT_SIZE = 7;
const LINE_DISTANCE = 11;
const LABEL_DISTANCE = 6;
const LABEL_SPACING = 5;
const TICK_RADIUS = 3;

/** The margin that a chain needs when its labels run along the line. */
export const CHAIN_MARGIN = LINE_DISTANCE + LABEL_DISTANCE + FONT_SIZE + 2;

function getLabelLength(text, fontSize) {
  return estimateTextWidth(text, fontSize) + LABEL_SPACING;
}

/**
 * Labels run along the line where all of them fit in `availableLength`, and
 * across it otherwise. `depth` is their extent away from the line.
 */
function chooseLabelLayout(texts, availableLength) {
  const totalLength = texts.reduce(
    (sum, text) => sum + getLabelLength(text, FONT_SIZE),
    0,
  );
  if (totalLength <= availableLength) {
    return {isAcross: false, fontSize: FONT_SIZE, depth: FONT_SIZE};
  }
  if (texts.length <= 2) {
    const spacing = texts.length * LABEL_SPACING;
    const fontSize =
      (FONT_SIZE * (availableLength - spacing)) / (totalLength - spacing);
    return {isAcross: false, fontSize, depth: fontSize};
  }
  const fontSize = Math.min(FONT_SIZE, availableLength / texts.length - 1);
  const depth = Math.max(
    ...texts.map(text => estimateTextWidth(text, fontSize)),
  );
  return {isAcross: true, fontSize, depth};
}

/** The margin that a chain with these labels needs. */
export function getChainMargin(texts, availableLength) {
  const {depth} = chooseLabelLayout(texts, availableLength);
  return CHAIN_MARGIN - FONT_SIZE + depth;
}

/**
 * A dimension line with a tick at each segment's ends and a label for each.
 * A label that had to leave its segment gets a leader line.
 *
 * @param side 'top', 'right', 'bottom' or 'left' of `box`.
 * @param area The labels stay within this box's extent along the line.
 * @param segments [{start, end, text, isSelected?}], in ascending order.
 */
export function buildDimensionChain({side, box, area, segments}) {
  const isVertical = side === 'left' || side === 'right';
  const outward = side === 'top' || side === 'left' ? -1 : 1;
  const linePosition = getEdges(box)[side] + outward * LINE_DISTANCE;
  const toPoint = (along, distance) => {
    const across = linePosition + outward * distance;
    return isVertical ? [across, along] : [along, across];
  };

  const {left, top, right, bottom} = getEdges(area);
  const [min, max] = isVertical ? [top, bottom] : [left, right];
  const {isAcross, fontSize} = chooseLabelLayout(
    segments.map(segment => segment.text),
    max - min,
  );
  const labelledSegments = fontSize >= MIN_FONT_SIZE ? segments : [];
  const centres = spreadLabels(
    labelledSegments.map(({start, end, text}) => ({
      centre: (start + end) / 2,
      length: isAcross ? fontSize + 1 : getLabelLength(text, fontSize),
    })),
    min,
    max,
  );

  const tickPositions = [
    segments[0].start,
    ...segments.map(segment => segment.end),
  ];
  const line = [toPoint(tickPositions[0], 0), toPoint(tickPositions.at(-1), 0)];
  const ticks = tickPositions.map(position => {
    const [x, y] = toPoint(position, 0);
    return [
      [x - TICK_RADIUS, y + TICK_RADIUS],
      [x + TICK_RADIUS, y - TICK_RADIUS],
    ];
  });
  const leaders = labelledSegments.flatMap(({start, end}, index) =>
    centres[index] < start || centres[index] > end
      ? [
          [
            toPoint((start + end) / 2, 0),
            toPoint(centres[index], LABEL_DISTANCE - 1),
          ],
        ]
      : [],
  );
  const labels = labelledSegments.map(({text, isSelected}, index) => {
    const depth = isAcross ? estimateTextWidth(text, fontSize) : fontSize;
    const [x, y] = toPoint(centres[index], LABEL_DISTANCE + depth / 2);
    return createText(isSelected ? 'accentLabel' : 'label', text, {
      x,
      y,
      fontSize,
      isVertical: isVertical !== isAcross,
    });
  });

  return [
    createLines('dimension', [line, ...ticks]),
    createLines('leader', leaders),
    ...labels,
  ];
}
