import {expect, test} from './support/fixtures';

// The recommended frame is 1690 × 2108.
const OPENING = {
  label: 'B1',
  type: 'balconyDoor',
  wTop: 1720,
  wMid: 1720,
  hLeft: 2158,
  hRight: 2158,
};

test.beforeEach(async ({app}) => {
  await app.seed({projects: [{name: 'Flat 4B', openings: [OPENING]}]});
  await app.tap('Flat 4B');
  await app.tap('Add set');
  await app.tap('Opening W1 (new)');
  await app.tap('B1');
});

test('check 7: a mixed-height set has its size, and a warning if it exceeds the frame', async ({
  app,
  page,
}) => {
  await app.tap('Element width');
  await app.fireReadings('0,800', '1,400');
  await app.tap('Add element');
  await app.fireReadings('0,900', '2,100');

  await expect(
    page.getByRole('status').getByText('Set is 10 mm too wide'),
  ).toBeVisible();

  await app.tap('Save');

  await expect(
    page.getByRole('button', {name: /B1 1 warning.*Set 1700 × 2100/}),
  ).toBeVisible();
});

test('an operation is drawn and stored with its element', async ({
  app,
  page,
}) => {
  const dashedSymbol = page
    .getByRole('img', {name: 'Drawing of the set'})
    .locator('path[stroke-dasharray]');
  await app.tap('Element width');
  await app.fireReadings('900', '2100');
  await app.tap('Door');
  await app.tap('Turn');
  await app.tap('Outward');
  await expect(dashedSymbol).toHaveCount(0);

  await app.tap('Hinges right');
  await expect(dashedSymbol).toHaveCount(1);
  await app.tap('Save');

  await expect
    .poll(() =>
      app.queryDatabase(
        'SELECT operation, hingeSide, direction FROM setElements',
      ),
    )
    .toEqual([{operation: 'turn', hingeSide: 'right', direction: 'outward'}]);
});
