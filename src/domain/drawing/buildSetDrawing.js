import {getSetSize} from '../checkWindowSet';
import {canTilt} from '../operationRules';
import {getEdges, insetBox} from './boxes';
import {
  buildDimensionChain,
  CHAIN_MARGIN,
  getChainMargin,
} from './dimensionChain';
import {buildGlazedUnit, getPaneBox} from './glazedUnit';
import {hasElementSize, layOutSet} from './layOutSet';
import {createDrawing, createRect, createText} from './shapes';
import {estimateTextWidth, getTextBox} from './textMetrics';

const NUMBER_FONT_SIZES = [11, 9, 7];
const MISSING_LENGTH_TEXT = '?';
// Keeps the dashed outline visible around a set that fills the frame exactly.
const OUTLINE_OFFSET = 2;

function buildElement(element, box, isSelected) {
  if (!hasElementSize(element)) {
    return [
      createRect(isSelected ? 'selectedPlaceholder' : 'placeholder', box),
    ];
  }
  return buildGlazedUnit(box, element, {isSelected});
}

function buildElementNumber(element, box, index) {
  const text = String(index + 1);
  const pane = getPaneBox(box);
  const fontSize = NUMBER_FONT_SIZES.find(
    size =>
      estimateTextWidth(text, size) <= pane.width && size + 2 <= pane.height,
  );
  if (!fontSize) {
    return [];
  }
  // The apex of a tilt symbol takes the top of the pane.
  const topOffset = canTilt(element.operation) ? pane.height / 2 : fontSize + 2;
  const label = createText('label', text, {
    x: getEdges(box).centreX,
    y: pane.y + Math.min(topOffset, pane.height / 2),
    fontSize,
  });
  const textBox = getTextBox(label);
  const needsMask =
    hasElementSize(element) &&
    element.operation &&
    textBox.width + 2 < pane.width;
  return needsMask ? [createRect('paneMask', textBox), label] : [label];
}

// The left chain details an element whose height the total on the right does
// not already give: the selected one if it qualifies, or else the first.
function findDetailIndex(elements, selectedIndex, setHeight) {
  const needsDetail = element => element.height !== setHeight;
  return selectedIndex !== null && needsDetail(elements[selectedIndex])
    ? selectedIndex
    : elements.findIndex(needsDetail);
}

/**
 * A set with its dimension lines, over the outline of the recommended frame.
 *
 * @param elements At least one. A null width or height is drawn dashed.
 * @param frameSize The recommended {width, height}, or null.
 * @param formatLength (millimetres) => text without a unit.
 * @returns The drawing, with the `elementBoxes` for hit testing.
 */
export function buildSetDrawing({
  width,
  height,
  elements,
  frameSize = null,
  selectedIndex = null,
  formatLength,
}) {
  const formatOptional = length =>
    length === null ? MISSING_LENGTH_TEXT : formatLength(length);
  const widthTexts = elements.map(element => formatOptional(element.width));
  const hasTotals = elements.length > 1 && elements.every(hasElementSize);
  const area = insetBox(
    {width, height},
    {
      top: getChainMargin(widthTexts, width - 2 * CHAIN_MARGIN),
      right: CHAIN_MARGIN,
      bottom: elements.length > 1 ? CHAIN_MARGIN : 5,
      left: CHAIN_MARGIN,
    },
  );
  const {bounds, setBox, frameBox, elementBoxes} = layOutSet({
    elements,
    frameSize,
    area,
  });
  const setEdges = getEdges(setBox);
  const {width: setWidth, height: setHeight} = getSetSize(elements);
  const buildChain = (side, segments) =>
    buildDimensionChain({side, box: bounds, area, segments});

  const buildDetailChain = index => {
    const element = elements[index];
    const {top, bottom} = getEdges(elementBoxes[index]);
    const isSelected = index === selectedIndex;
    const segments = [
      {
        start: top,
        end: bottom,
        text: formatOptional(element.height),
        isSelected,
      },
    ];
    if (element.bottomOffset > 0) {
      const text = formatLength(element.bottomOffset);
      segments.push({start: bottom, end: setEdges.bottom, text, isSelected});
    }
    return buildChain('left', segments);
  };
  const detailIndex = hasTotals
    ? findDetailIndex(elements, selectedIndex, setHeight)
    : (selectedIndex ?? 0);

  const buildTotalChains = () => [
    ...buildChain('bottom', [
      {start: setEdges.left, end: setEdges.right, text: formatLength(setWidth)},
    ]),
    ...buildChain('right', [
      {
        start: setEdges.top,
        end: setEdges.bottom,
        text: formatLength(setHeight),
      },
    ]),
  ];

  // The selected element comes last, so that no neighbour covers its outline.
  const paintOrder = [...elements.keys()].sort(
    (first, second) =>
      Number(first === selectedIndex) - Number(second === selectedIndex),
  );

  const drawing = createDrawing({width, height}, [
    ...paintOrder.flatMap(index =>
      buildElement(
        elements[index],
        elementBoxes[index],
        index === selectedIndex,
      ),
    ),
    ...(frameBox
      ? [createRect('outline', insetBox(frameBox, -OUTLINE_OFFSET))]
      : []),
    ...elements.flatMap((element, index) =>
      buildElementNumber(element, elementBoxes[index], index),
    ),
    ...buildChain(
      'top',
      elementBoxes.map((box, index) => ({
        start: box.x,
        end: box.x + box.width,
        text: widthTexts[index],
        isSelected: index === selectedIndex,
      })),
    ),
    ...(detailIndex >= 0 ? buildDetailChain(detailIndex) : []),
    ...(hasTotals ? buildTotalChains() : []),
  ]);
  return {...drawing, elementBoxes};
}
