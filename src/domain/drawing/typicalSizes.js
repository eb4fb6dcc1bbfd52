import {isDoorType} from '../enums';

const WINDOW_SIZE = {width: 1200, height: 1500};
const DOOR_SIZE = {width: 1000, height: 2000};

/** The proportions to draw for an opening that has no size yet. */
export function getTypicalSize(openingType) {
  return isDoorType(openingType) ? DOOR_SIZE : WINDOW_SIZE;
}
