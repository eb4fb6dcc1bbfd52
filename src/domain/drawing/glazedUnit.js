import {insetBox} from './boxes';
import {buildOperationSymbol} from './operationSymbol';
import {createRect} from './shapes';

const MAX_PROFILE_WIDTH = 7;

export function getPaneBox(box, maxProfileWidth = MAX_PROFILE_WIDTH) {
  return insetBox(
    box,
    Math.min(maxProfileWidth, box.width / 7, box.height / 7),
  );
}

/**
 * A frame with its pane and opening symbol.
 * @param item An opening or a set element: {operation, hingeSide, direction}.
 */
export function buildGlazedUnit(box, item, {isSelected, maxProfileWidth} = {}) {
  const pane = getPaneBox(box, maxProfileWidth);
  return [
    createRect(isSelected ? 'selectedFrame' : 'frame', box),
    createRect(isSelected ? 'selectedPane' : 'pane', pane),
    ...buildOperationSymbol(pane, item),
  ];
}
