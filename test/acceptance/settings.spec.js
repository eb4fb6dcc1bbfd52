import {expect, test} from './support/fixtures';

const PROJECT = {
  name: 'Flat 4B',
  context: 'replacement',
  openings: [{label: 'W1', wTop: 1200, wMid: 1198, hLeft: 1500, hRight: 1497}],
};

test('a clearance typed on the keypad changes a project after the question', async ({
  app,
  page,
}) => {
  await app.seed({projects: [PROJECT]});

  await app.tap('Settings');
  await app.tap('Replacement: clearance each side');
  await app.tap('2');
  await app.tap('0');
  await app.tap('Back');
  await app.tap('Apply to projects');
  await app.tap('Flat 4B');

  await expect(page.getByText('1158 × 1447')).toBeVisible();
});

test('a chosen language is in use after a restart', async ({app, page}) => {
  const editedAt = new Date(2020, 11, 14).getTime();
  await app.seed({projects: [{...PROJECT, editedAt}]});
  await app.tap('Settings');
  await page.getByRole('button', {name: /^Language/}).click();
  await app.tap('Deutsch');
  await expect(
    page.getByRole('button', {name: /Deutsch/}).first(),
  ).toBeVisible();

  await app.reload();

  await expect(page.getByText('14. Dez. 2020')).toBeVisible();
});

test('the laser test field reads consecutive readings', async ({app, page}) => {
  await app.tap('Settings');
  await app.tap('Laser input help');
  await app.tap('Test a reading');

  await app.fireReadings('1.200m', '1,198 m');

  await expect(page.getByText('1,198 m', {exact: true})).toBeVisible();
  await expect(page.getByText('1198 mm')).toBeVisible();
});

test('widening the window adds the rail and keeps the text and the focus', async ({
  app,
  page,
}) => {
  await app.tap('Create project');
  const nameInput = page.getByRole('textbox', {name: 'Name', exact: true});
  await nameInput.fill('Flat 4B');

  await page.setViewportSize({width: 1024, height: 768});

  await expect(page.getByRole('tab', {name: 'Projects'})).toBeVisible();
  await expect(nameInput).toHaveValue('Flat 4B');
  await expect(nameInput).toBeFocused();
});

test('the rail returns from Settings to the project list', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1024, height: 768});
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Settings');

  await page.getByRole('tab', {name: 'Projects'}).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Projects');
});

test('the language switches without a restart, also on covered screens', async ({
  app,
  page,
}) => {
  await app.tap('Settings');
  await page.getByRole('button', {name: /^Language/}).click();

  await app.tap('Deutsch');

  await expect(
    page.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeVisible();
  await app.tap('Zurück');
  await expect(page.getByText('Noch keine Projekte')).toBeVisible();
});

test('rotating the editor keeps a half-typed reading', async ({app, page}) => {
  await app.seed({projects: [PROJECT]});
  await app.tap('Flat 4B');
  await app.tap('Add opening');
  const widthTop = page.getByRole('textbox', {name: 'Width top'});
  await expect(widthTop).toBeFocused();
  await page.keyboard.type('12');

  await page.setViewportSize({width: 1180, height: 820});
  await expect(page.getByRole('tab', {name: 'Projects'})).toBeVisible();
  await app.fireReadings('34');

  await expect(widthTop).toHaveAttribute('placeholder', '1234');
});
