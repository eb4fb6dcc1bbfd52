import {XMLValidator} from 'fast-xml-parser';
import {buildEmptyIllustration} from 'domain/drawing/buildEmptyIllustration';
import {buildPhotoLines} from 'domain/drawing/buildPhotoLines';
import {buildSymbolSample} from 'domain/drawing/buildSymbolSample';
import {writeSvg} from 'domain/drawing/writeSvg';
import {PRINT_PALETTE} from 'theme/drawingPalettes';

test('the output is well-formed XML', () => {
  const svg = writeSvg(buildEmptyIllustration(), PRINT_PALETTE);

  expect(XMLValidator.validate(svg)).toBe(true);
});

test('markup in a label is escaped', () => {
  const lines = [{x1: 0, y1: 0, x2: 1, y2: 1, label: '<b>A & B'}];
  const svg = writeSvg(
    buildPhotoLines({width: 300, height: 200, lines}),
    PRINT_PALETTE,
  );

  expect(svg).toContain('>&lt;b&gt;A &amp; B</text>');
});

test.each([
  ['inward', false],
  ['outward', true],
])('an %s symbol has dashes: %s', (direction, hasDashes) => {
  const drawing = buildSymbolSample({
    width: 30,
    height: 40,
    operation: 'tilt',
    direction,
  });

  expect(writeSvg(drawing, PRINT_PALETTE).includes('stroke-dasharray')).toBe(
    hasDashes,
  );
});
