import {clampValue, getEdges, hasOverlap} from './boxes';
import {
  createCircle,
  createDrawing,
  createLines,
  createRect,
  createText,
} from './shapes';
import {estimateTextWidth, truncateText} from './textMetrics';

const HANDLE_RADIUS = 9;
// Fractions of the line's length, in order of preference.
const LABEL_POSITIONS = [0.5, 0.3, 0.7, 0.15, 0.85];

function buildStroke(start, end, tickRadius) {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const tickX = -Math.sin(angle) * tickRadius;
  const tickY = Math.cos(angle) * tickRadius;
  const ticks = [start, end].map(([x, y]) => [
    [x - tickX, y - tickY],
    [x + tickX, y + tickY],
  ]);
  return [[start, end], ...ticks];
}

/** The first position on the line that no earlier label covers. */
function findLabelBox({start, end, size, canvas, usedBoxes}) {
  const candidates = LABEL_POSITIONS.map(fraction => {
    const x = start[0] + (end[0] - start[0]) * fraction - size.width / 2;
    const y = start[1] + (end[1] - start[1]) * fraction - size.height / 2;
    return {
      x: clampValue(x, 0, canvas.width - size.width),
      y: clampValue(y, 0, canvas.height - size.height),
      ...size,
    };
  });
  const isFree = box => !usedBoxes.some(usedBox => hasOverlap(box, usedBox));
  return candidates.find(isFree) ?? candidates[0];
}

function buildLabels(segments, canvas, fontSize) {
  const usedBoxes = [];
  return segments
    .filter(segment => segment.label)
    .flatMap(({start, end, label, isSelected}) => {
      const text = truncateText(label, fontSize, canvas.width - fontSize);
      const size = {
        width: estimateTextWidth(text, fontSize) + fontSize,
        height: fontSize * 1.6,
      };
      const box = findLabelBox({start, end, size, canvas, usedBoxes});
      usedBoxes.push(box);
      const {centreX: x, centreY: y} = getEdges(box);
      return [
        createRect(
          isSelected ? 'selectedPhotoTag' : 'photoTag',
          box,
          fontSize * 0.4,
        ),
        createText('photoLabel', text, {x, y, fontSize}),
      ];
    });
}

/**
 * Dimension lines to lay over a photo shown at `width` × `height`. A light
 * line on a dark casing stays visible on any background.
 *
 * @param lines [{x1, y1, x2, y2, label}], in fractions of the photo's size.
 * @param selectedIndex The line that gets drag handles, or null.
 * @param isThumbnail Draws thinner lines and smaller labels.
 */
export function buildPhotoLines({
  width,
  height,
  lines,
  selectedIndex = null,
  isThumbnail = false,
  fontSize = isThumbnail ? 7 : 13,
}) {
  const segments = lines.map((line, index) => ({
    start: [line.x1 * width, line.y1 * height],
    end: [line.x2 * width, line.y2 * height],
    label: line.label,
    isSelected: index === selectedIndex,
  }));
  const strokes = segments.flatMap(({start, end}) =>
    buildStroke(start, end, fontSize / 2),
  );
  const handles = segments
    .filter(segment => segment.isSelected)
    .flatMap(({start, end}) => [start, end])
    .map(point => createCircle('photoHandle', point, HANDLE_RADIUS));
  return createDrawing({width, height}, [
    createLines(isThumbnail ? 'thinPhotoCasing' : 'photoCasing', strokes),
    createLines(isThumbnail ? 'thinPhotoLine' : 'photoLine', strokes),
    ...buildLabels(segments, {width, height}, fontSize),
    ...handles,
  ]);
}
