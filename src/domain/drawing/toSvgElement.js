// Print engines and react-native-svg disagree on `dominant-baseline`, so the
// baseline is computed: half the height of a digit, in em.
const BASELINE_OFFSET = 0.36;

function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

function formatPolyline(points) {
  return `M${points.map(point => point.map(roundCoordinate).join(' ')).join('L')}`;
}

const CONVERTERS = {
  rect: shape => ({
    tag: 'rect',
    geometry: {
      x: roundCoordinate(shape.x),
      y: roundCoordinate(shape.y),
      width: roundCoordinate(shape.width),
      height: roundCoordinate(shape.height),
      rx: roundCoordinate(shape.radius),
    },
  }),
  lines: shape => ({
    tag: 'path',
    geometry: {d: shape.polylines.map(formatPolyline).join('')},
  }),
  polygon: shape => ({
    tag: 'path',
    geometry: {d: `${formatPolyline(shape.points)}Z`},
  }),
  circle: shape => ({
    tag: 'circle',
    geometry: {
      cx: roundCoordinate(shape.x),
      cy: roundCoordinate(shape.y),
      r: shape.radius,
    },
  }),
  text: shape => {
    const x = roundCoordinate(shape.x);
    return {
      tag: 'text',
      geometry: {
        x,
        y: roundCoordinate(shape.y + shape.fontSize * BASELINE_OFFSET),
        fontSize: roundCoordinate(shape.fontSize),
        textAnchor: 'middle',
        ...(shape.isVertical && {
          transform: `rotate(-90 ${x} ${roundCoordinate(shape.y)})`,
        }),
      },
    };
  },
};

/**
 * Describes a shape as an SVG element, for both the screen and the report.
 * @returns {tag, attributes (camel case), text (only for a text shape)}
 */
export function toSvgElement(shape, roleStyles) {
  const {tag, geometry} = CONVERTERS[shape.type](shape);
  return {
    tag,
    attributes: {...geometry, ...roleStyles[shape.role]},
    text: shape.text,
  };
}
