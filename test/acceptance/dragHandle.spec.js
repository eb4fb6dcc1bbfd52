// Covers the patch of react-native-draggable-flatlist.
import {expect, test} from './support/fixtures';

const SWIPE_DISTANCE = 200;
// Long enough for a row to lift, or for a dropped row to settle.
const SETTLE_TIME_MS = 800;

/** A swipe that no scrolling takes over, because the list fits the screen. */
async function swipeList(page) {
  const heading = page.getByRole('heading', {name: '3 openings'});
  const {x, y} = await heading.boundingBox();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + SWIPE_DISTANCE, {steps: 12});
  await page.mouse.up();
}

test('a press on a drag handle after a swipe moves no opening', async ({
  app,
  page,
}) => {
  await app.seed({projects: [{name: 'Flat 4B', openings: [{}, {}, {}]}]});
  await app.tap('Flat 4B');
  const firstRow = page.getByTestId('opening-row').first();
  await swipeList(page);
  const expectedBox = await firstRow.boundingBox();

  await page.getByTestId('drag-handle').first().click({delay: SETTLE_TIME_MS});
  await page.waitForTimeout(SETTLE_TIME_MS);

  expect(await firstRow.boundingBox()).toEqual(expectedBox);
});
