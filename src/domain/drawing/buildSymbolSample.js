import {insetBox} from './boxes';
import {buildGlazedUnit} from './glazedUnit';
import {createDrawing} from './shapes';

/** The report's legend. Each `name` is a key under `drawing.legend`. */
export const LEGEND_SAMPLES = [
  {name: 'hingeLeft', operation: 'turn', hingeSide: 'left'},
  {name: 'hingeRight', operation: 'turn', hingeSide: 'right'},
  {name: 'outward', operation: 'turn', hingeSide: 'left', direction: 'outward'},
  {name: 'tilt', operation: 'tilt'},
  {name: 'tiltTurn', operation: 'tiltTurn', hingeSide: 'left'},
  {name: 'sliding', operation: 'sliding'},
];

/** One small unit that shows the symbol of an operation. */
export function buildSymbolSample({width, height, ...item}) {
  return createDrawing(
    {width, height},
    buildGlazedUnit(insetBox({width, height}, 1), item, {maxProfileWidth: 3.5}),
  );
}
