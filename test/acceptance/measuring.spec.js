import {expect, test} from './support/fixtures';

const SIDES = ['1200', '1198', '1202', '1500', '1500', '1497'];
const ALL_READINGS = [...SIDES, '1.917', '1.918', '0.24', '0.85'];

const getField = (page, name) => page.getByRole('textbox', {name, exact: true});
const expectValue = (page, name, text) =>
  expect(getField(page, name)).toHaveAttribute('placeholder', text);

test.beforeEach(async ({app, page}) => {
  await app.seed({projects: [{name: 'Flat 4B', context: 'replacement'}]});
  await app.tap('Flat 4B');
  await app.tap('Add opening');
  await expect(getField(page, 'Width top')).toBeFocused();
});

test('check 3: six readings recommend 1168 × 1447 with no warning', async ({
  app,
  page,
}) => {
  await app.fireReadings(...SIDES);
  await expect(
    page.getByRole('button', {name: /Recommended frame/}),
  ).toHaveText(/1168 × 1447 mm.*OK/);
});

test('check 4: unequal diagonals warn that the opening is out of square', async ({
  app,
  page,
}) => {
  await app.tap('Diagonal 1');
  await app.fireReadings('1900', '1910');
  await expect(page.getByText(/Out of square/)).toBeVisible();
});

test('check 5: a laser reading is stored and moves the focus', async ({
  app,
  page,
}) => {
  await app.fireReadings('1,234');
  await expectValue(page, 'Width top', '1234');
  await expect(getField(page, 'Width middle')).toBeFocused();
});

test('check 6: a bad reading is refused and keeps the value', async ({
  app,
  page,
}) => {
  await app.fireReadings('1200');
  await app.tap('Width top');
  await app.fireReadings('abc');
  await expect(page.getByText('Reading not understood')).toBeVisible();
  await expectValue(page, 'Width top', '1200');
});

test('a reading that ends with Tab is stored and moves the focus', async ({
  page,
}) => {
  await page.keyboard.type('1.234');
  await page.keyboard.press('Tab');
  await expectValue(page, 'Width top', '1234');
  await expect(getField(page, 'Width middle')).toBeFocused();
});

test('ten readings complete an opening that survives a reload', async ({
  app,
}) => {
  await app.fireReadings(...ALL_READINGS);
  await app.reload();
  expect(
    await app.queryDatabase('SELECT wTop, diag2, sillHeight FROM openings'),
  ).toEqual([{wTop: 1200, diag2: 1918, sillHeight: 850}]);
});

test('a reading after the sill height changes no value and presses no button', async ({
  app,
  page,
}) => {
  await app.fireReadings(...ALL_READINGS, '1.234 m');
  await expect(
    page.getByText('Reading not saved. Tap a field first.'),
  ).toBeVisible();
  await expectValue(page, 'Sill height', '850');
});

test('Next opening is ready for the meter', async ({app, page}) => {
  await app.fireReadings(...ALL_READINGS);
  await app.tap('Next opening');
  await expect(page.getByRole('heading', {name: 'W2'})).toBeVisible();
  await expect(getField(page, 'Width top')).toBeFocused();
});

test('Laser mode is remembered', async ({app, page}) => {
  await app.tap('Laser mode');
  await app.reload();
  await app.tap('Flat 4B');
  await app.tap('Add opening');
  await expect(
    page.getByRole('switch', {name: 'Laser mode'}),
  ).not.toBeChecked();
});

test('the active field stays above the keypad on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.fireReadings(...SIDES);
  await expect(getField(page, 'Diagonal 1')).toBeInViewport({ratio: 1});
});

test('a change to the tablet layout keeps the focus and pending digits', async ({
  app,
  page,
}) => {
  await app.tap('9');
  await page.setViewportSize({width: 1180, height: 820});
  await expect(page.getByText('Clearance each side')).toBeVisible();
  await expect(getField(page, 'Width top')).toBeFocused();
  await expectValue(page, 'Width top', '9');
});

test.describe('on the smallest phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test.beforeEach(({app}) => app.tap('W1'));

  test('the title goes to the type, label and room', async ({page}) => {
    await expect(page.getByRole('textbox', {name: 'Room'})).toBeInViewport({
      ratio: 1,
    });
  });

  test('Start measuring returns to the first field', async ({app, page}) => {
    await app.tap('Kitchen');

    await app.tap('Start measuring');

    await expect(page.getByLabel('Width top')).toBeFocused();
    await expect(page.getByLabel('Width top')).toBeInViewport({ratio: 1});
  });
});

test('a new set for this opening is ready for the meter', async ({
  app,
  page,
}) => {
  await app.fireReadings(...ALL_READINGS);

  await app.tap('Add set');

  await expect(getField(page, 'Element width')).toBeFocused();
});
