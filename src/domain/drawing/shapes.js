// A drawing is {width, height, shapes}, in points, with y pointing down. A
// shape has a `role` instead of colours: see roleStyles.js.

/** @param box {x, y, width, height} */
export function createRect(role, box, radius = 0) {
  return {type: 'rect', role, ...box, radius};
}

/**
 * Any number of polylines as one shape, and so as one SVG node.
 * @param polylines Arrays of [x, y] points.
 */
export function createLines(role, polylines) {
  return {type: 'lines', role, polylines};
}

export function createPolygon(role, points) {
  return {type: 'polygon', role, points};
}

export function createCircle(role, [x, y], radius) {
  return {type: 'circle', role, x, y, radius};
}

/** `x` and `y` are the centre of the text. Vertical text reads upwards. */
export function createText(role, text, {x, y, fontSize, isVertical = false}) {
  return {type: 'text', role, text, x, y, fontSize, isVertical};
}

/** Drops `lines` shapes without a polyline, which would be empty SVG nodes. */
export function createDrawing({width, height}, shapes) {
  return {
    width,
    height,
    shapes: shapes.filter(
      shape => shape.type !== 'lines' || shape.polylines.length > 0,
    ),
  };
}
