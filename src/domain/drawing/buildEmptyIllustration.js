import {getEdges, getPoint} from './boxes';
import {buildDimensionChain} from './dimensionChain';
import {buildGlazedUnit} from './glazedUnit';
import {createCircle, createDrawing, createLines} from './shapes';

const CANVAS = {width: 184, height: 176};
const WINDOW_BOX = {x: 32, y: 32, width: 120, height: 140};

/** A two-pane window with its dimensions, crossed by a laser line. */
export function buildEmptyIllustration() {
  const {left, top, right, bottom, centreX} = getEdges(WINDOW_BOX);
  const sashBox = {...WINDOW_BOX, width: WINDOW_BOX.width / 2};
  const laserEnd = getPoint(WINDOW_BOX, 1, 0.71);
  const buildChain = (side, segment) =>
    buildDimensionChain({
      side,
      box: WINDOW_BOX,
      area: WINDOW_BOX,
      segments: [segment],
    });
  return createDrawing(CANVAS, [
    ...buildGlazedUnit(sashBox, {operation: 'turn', hingeSide: 'left'}),
    ...buildGlazedUnit({...sashBox, x: centreX}, {}),
    ...buildChain('top', {start: left, end: right, text: '1200'}),
    ...buildChain('left', {start: top, end: bottom, text: '1400'}),
    createLines('laser', [[getPoint(WINDOW_BOX, 0, 0.71), laserEnd]]),
    createCircle('laserDot', laserEnd, 5),
  ]);
}
