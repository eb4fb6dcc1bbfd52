import {SKEWED_OPENING, SQUARE_OPENING} from '../support/measuredOpenings';
import {expect, test} from './support/fixtures';

const getCards = page => page.getByTestId('project-card');
const getRows = page => page.getByTestId('opening-row');
const getButton = (page, name) => page.getByRole('button', {name, exact: true});

async function dragBy(page, locator, {deltaX = 0, deltaY = 0}) {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.down();
  // A finger rests on a handle before it moves, which is when the row lifts.
  await page.waitForTimeout(150);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 12,
  });
  await page.waitForTimeout(150);
  await page.mouse.up();
}

test('check 1: a fresh install shows the empty state', async ({app, page}) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM projects')).toEqual([]);
});

test('check 2: a new project is a Draft with 0 openings', async ({
  app,
  page,
}) => {
  await app.tap('Create project');
  await page.getByRole('textbox', {name: 'Name'}).fill('Flat 4B');
  await app.tap('Replacement');
  await app.tap('Save');
  await expect(page.getByText('Replacement · frame sizes in mm')).toBeVisible();
  await app.tap('Back');

  await expect(getCards(page)).toHaveText([/Flat 4B.*Draft.*0 openings/]);
});

test('check 10: the Closed filter shows 2 of 3 projects', async ({
  app,
  page,
}) => {
  await app.seed({
    projects: [
      {name: 'Flat 4B'},
      {name: 'Bakery', status: 'closed'},
      {name: 'School', status: 'closed'},
    ],
  });

  await page.getByRole('radio', {name: 'Closed'}).click();

  await expect(getCards(page)).toHaveText([/Closed/, /Closed/]);
});

test('a swipe deletes a project with its files', async ({app, page}) => {
  await app.seed({
    projects: [
      {name: 'Flat 4B', editedAt: 2000, openings: [{photos: [{}]}]},
      {name: 'Bakery', editedAt: 1000},
    ],
  });
  expect(await app.listFilePaths()).not.toEqual([]);

  await dragBy(page, getCards(page).first(), {deltaX: -140});
  await app.tap('Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(getCards(page)).toHaveText([/Bakery/]);
  await expect.poll(app.listFilePaths).toEqual([]);
});

test('a swiped card does not pass its Delete button on to a search result', async ({
  app,
  page,
}) => {
  await app.seed({
    projects: [
      {name: 'Flat 4B', editedAt: 2000},
      {name: 'Bakery', editedAt: 1000},
    ],
  });
  await dragBy(page, getCards(page).first(), {deltaX: -140});
  await expect(getButton(page, 'Delete')).toBeVisible();

  await page.getByRole('searchbox').fill('bakery');

  await expect(getCards(page)).toHaveText([/Bakery/]);
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('a card that scrolls into view gets its warning count', async ({
  app,
  page,
}) => {
  const projects = Array.from({length: 16}, (_, index) => ({
    name: `Flat ${index}`,
    editedAt: 1000 + index,
    openings: index === 0 ? [SKEWED_OPENING] : [],
  }));
  await app.seed({projects});
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByLabel('1 opening with warnings')).toBeVisible({
      timeout: 300,
    });
  }).toPass();
});

test('a dragged opening keeps its position after a restart', async ({
  app,
  page,
}) => {
  const expectedLabels = [/^W2/, /^W3/, /^W1/];
  await app.seed({projects: [{name: 'Flat 4B', openings: [{}, {}, {}]}]});
  await app.tap('Flat 4B');

  await dragBy(page, page.getByTestId('drag-handle').first(), {deltaY: 200});
  await expect(getRows(page)).toHaveText(expectedLabels);
  await app.seed({projects: []});
  await app.tap('Flat 4B');

  await expect(getRows(page)).toHaveText(expectedLabels);
});

test('an opening can be dragged in a scrolled list', async ({app, page}) => {
  await app.seed({projects: [{name: 'Flat 4B', openings: Array(24).fill({})}]});
  await app.tap('Flat 4B');
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getButton(page, 'Close project')).toBeInViewport({
      timeout: 200,
    });
  }).toPass();

  await dragBy(page, page.getByTestId('drag-handle').nth(-2), {deltaY: 100});

  await expect(getRows(page).last()).toHaveText(/^W23/);
});

test('a closed project is read-only until it is reopened', async ({
  app,
  page,
}) => {
  await app.seed({projects: [{name: 'Flat 4B', status: 'active'}]});
  await app.tap('Flat 4B');

  await app.tap('Close project');
  await getButton(page.getByRole('alertdialog'), 'Close project').click();
  await expect(page.getByRole('radio', {name: 'Closed'})).toBeChecked();
  await expect(getButton(page, 'Add opening')).toBeHidden();
  await app.tap('Reopen');

  await expect(page.getByRole('radio', {name: 'Active'})).toBeChecked();
  await expect(getButton(page, 'Add opening')).toBeVisible();
});

test('the site check leads to a wrong reading and then is all clear', async ({
  app,
  page,
}) => {
  const opening = {...SQUARE_OPENING, wMid: 1020, photos: [{}]};
  await app.seed({projects: [{name: 'Flat 4B', openings: [opening]}]});
  await app.tap('Flat 4B');
  await app.tap('before you leave');

  await app.tap('Width middle stands out');
  await expect(page.getByRole('textbox', {name: 'Width middle'})).toBeFocused();
  await app.fireReadings('1.201');
  await app.tap('Done');

  await expect(page.getByText('All clear')).toBeVisible();
});

test('text typed straight after Enter goes to the next field', async ({
  app,
  page,
}) => {
  await app.tap('Create project');
  await page.getByRole('textbox', {name: 'Name'}).fill('Flat 4B');

  await page.keyboard.type('\nHarbour');

  await expect(page.getByRole('textbox', {name: 'Client'})).toHaveValue(
    'Harbour',
  );
});

test('a toast without a button does not block the search field', async ({
  app,
  page,
}) => {
  await app.seed({projects: [{name: 'Flat 4B'}, {name: 'Bakery'}]});
  await app.tap('More actions');
  await app.tap('Delete project');
  await app.tap('Delete');
  await expect(page.getByText('Project deleted')).toBeInViewport({ratio: 1});
  await expect(
    page.getByRole('alertdialog', {includeHidden: true}),
  ).toHaveCount(0);

  // Forced, so that the click does not wait for the toast to leave.
  await page.getByRole('searchbox').click({force: true});

  await expect(page.getByRole('searchbox')).toBeFocused();
});
