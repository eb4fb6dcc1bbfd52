import {fitBox, insetBox} from './boxes';
import {buildGlazedUnit} from './glazedUnit';
import {layOutSet} from './layOutSet';
import {createDrawing, createRect} from './shapes';
import {getTypicalSize} from './typicalSizes';

const UNIT_OPTIONS = {maxProfileWidth: 3.5};

function buildShapes({area, opening, frameSize, elements}) {
  if (elements?.length > 0) {
    return layOutSet({elements, area}).elementBoxes.flatMap((box, index) =>
      buildGlazedUnit(box, elements[index], UNIT_OPTIONS),
    );
  }
  if (frameSize) {
    return buildGlazedUnit(fitBox(frameSize, area), opening, UNIT_OPTIONS);
  }
  return [createRect('outline', fitBox(getTypicalSize(opening.type), area))];
}

/**
 * The set's elements if there are any, else the frame, else a dashed outline.
 * @param opening {type, operation, hingeSide, direction}
 */
export function buildThumbnail({width, height, opening, frameSize, elements}) {
  const area = insetBox({width, height}, Math.min(width, height) / 8);
  return createDrawing(
    {width, height},
    buildShapes({area, opening, frameSize, elements}),
  );
}
