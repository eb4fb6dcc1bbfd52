import {DIAGONAL_FIELDS} from '../readingFields';
import {fitBox, getEdges, getPoint, insetBox} from './boxes';
import {layOutGuideOutline} from './guideOutline';
import {buildHatching, buildLaserLine} from './guideParts';
import {createDrawing, createLines, createPolygon, createRect} from './shapes';
import {getTypicalSize} from './typicalSizes';

function getMeasuringLines({widthSpan, heightSpan}) {
  const getWidthLine = y => [
    getPoint(widthSpan, 0, y),
    getPoint(widthSpan, 1, y),
  ];
  const getHeightLine = x => [
    getPoint(heightSpan, x, 0),
    getPoint(heightSpan, x, 1),
  ];
  return {
    wTop: getWidthLine(0.14),
    wMid: getWidthLine(0.5),
    wBottom: getWidthLine(0.86),
    hLeft: getHeightLine(0.14),
    hCentre: getHeightLine(0.5),
    hRight: getHeightLine(0.86),
    diag1: [getPoint(heightSpan, 0, 0), getPoint(heightSpan, 1, 1)],
    diag2: [getPoint(heightSpan, 1, 0), getPoint(heightSpan, 0, 1)],
  };
}

function buildElevation({canvas, size, elements, focusedField, warnedFields}) {
  const wallWidth = Math.min(canvas.width, canvas.height) * 0.085;
  const area = insetBox(canvas, wallWidth);
  const outline = layOutGuideOutline({size, elements, area});
  const lines = getMeasuringLines(outline);
  const getRole = field => {
    if (warnedFields.includes(field)) {
      return 'warnedLine';
    }
    return DIAGONAL_FIELDS.includes(field) ? 'diagonalLine' : 'measuringLine';
  };
  const unfocusedFields = Object.keys(lines).filter(
    field => field !== focusedField,
  );
  return [
    buildHatching([insetBox(outline.bounds, -wallWidth)]),
    createPolygon('hole', outline.points),
    ...['measuringLine', 'diagonalLine', 'warnedLine'].map(role =>
      createLines(
        role,
        unfocusedFields
          .filter(field => getRole(field) === role)
          .map(field => lines[field]),
      ),
    ),
    ...(lines[focusedField] ? buildLaserLine(lines[focusedField]) : []),
  ];
}

/** The wall cut through and seen from above, with the laser along the reveal. */
function buildDepthView(canvas) {
  const section = fitBox({width: 2, height: 1}, insetBox(canvas, 1));
  const {left, right, top, bottom, centreY} = getEdges(section);
  const pierWidth = section.width * 0.27;
  const piers = [left, right - pierWidth].map(x => ({
    ...section,
    x,
    width: pierWidth,
  }));
  const laserX = left + pierWidth + section.width * 0.09;
  return [
    createRect('pane', {
      x: left + pierWidth,
      y: centreY - section.height * 0.3,
      width: section.width - 2 * pierWidth,
      height: section.height * 0.16,
    }),
    buildHatching(piers),
    ...piers.map(pier => createRect('wallEdge', pier)),
    ...buildLaserLine([
      [laserX, top],
      [laserX, bottom],
    ]),
  ];
}

/** The wall down to the floor, with the laser from the floor to the sill. */
function buildSillView(canvas) {
  const wall = fitBox({width: 4, height: 5}, insetBox(canvas, 4));
  const {left, right, bottom, centreX} = getEdges(wall);
  const hole = insetBox(wall, {
    top: wall.height * 0.08,
    right: wall.width * 0.22,
    bottom: wall.height * 0.4,
    left: wall.width * 0.22,
  });
  return [
    buildHatching([wall]),
    createRect('hole', hole),
    createLines('wallEdge', [
      [
        [left - 3, bottom],
        [right + 3, bottom],
      ],
    ]),
    ...buildLaserLine([
      [centreX, hole.y + hole.height],
      [centreX, bottom],
    ]),
  ];
}

/**
 * Shows where to measure `focusedField`. It is redrawn on every reading, so it
 * has at most 8 shapes.
 *
 * @param openingSize {width, height}; the typical size of `openingType` is
 *   drawn while it or either of its values is null.
 * @param elements The elements of a mixed-height set, for an L-shaped outline.
 */
export function buildMeasuringGuide({
  width,
  height,
  openingType,
  openingSize = null,
  elements = null,
  focusedField = null,
  warnedFields = [],
}) {
  const canvas = insetBox({width, height}, 1);
  if (focusedField === 'depth') {
    return createDrawing({width, height}, buildDepthView(canvas));
  }
  if (focusedField === 'sillHeight') {
    return createDrawing({width, height}, buildSillView(canvas));
  }
  const size =
    openingSize?.width && openingSize?.height
      ? openingSize
      : getTypicalSize(openingType);
  return createDrawing(
    {width, height},
    buildElevation({canvas, size, elements, focusedField, warnedFields}),
  );
}
