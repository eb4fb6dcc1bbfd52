import {buildSymbolSample} from 'domain/drawing/buildSymbolSample';
import {findShapes} from './drawingChecks';

function buildSample(item) {
  const drawing = buildSymbolSample({width: 30, height: 40, ...item});
  const [, pane, symbol] = drawing.shapes;
  return {drawing, pane, symbol};
}

test.each([
  ['left', 1],
  ['right', 0],
])(
  'with hinges on the %s the apex is on the opposite side',
  (hingeSide, fraction) => {
    const {pane, symbol} = buildSample({operation: 'turn', hingeSide});

    expect(symbol.polylines[0][1]).toEqual([
      pane.x + pane.width * fraction,
      20,
    ]);
  },
);

test('a tilt symbol has its apex at the top', () => {
  const {pane, symbol} = buildSample({operation: 'tilt'});

  expect(symbol.polylines[0][1]).toEqual([15, pane.y]);
});

test.each([
  [{operation: 'turn', hingeSide: null}, 0],
  [{operation: 'tiltTurn', hingeSide: null}, 1],
  [{operation: 'tiltTurn', hingeSide: 'left'}, 2],
  [{operation: 'fixed', hingeSide: 'left'}, 0],
])('%j has %i triangles', (item, triangleCount) => {
  const symbols = findShapes(buildSample(item).drawing, 'symbol');

  expect(symbols.flatMap(symbol => symbol.polylines)).toHaveLength(
    triangleCount,
  );
});

test('an outward symbol has its own line style', () => {
  const {symbol} = buildSample({operation: 'tilt', direction: 'outward'});

  expect(symbol.role).toBe('outwardSymbol');
});
