import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

let frame;
let panel;

const tapPanelButton = name =>
  panel.getByRole('button', {name, exact: true}).click();

// A reading field shows its stored value as the placeholder.
const expectReading = (name, text) =>
  expect(frame.getByRole('textbox', {name})).toHaveAttribute(
    'placeholder',
    text,
  );

async function focusWidthTop() {
  await frame.getByRole('button', {name: 'Flat 4B'}).first().click();
  await frame.getByRole('button', {name: 'Add opening'}).click();
  await expect(frame.getByRole('textbox', {name: 'Width top'})).toBeFocused();
}

test.beforeEach(async ({app, page}) => {
  await app.seed({projects: [{name: 'Flat 4B'}]});
  await page.goto('/');
  frame = page.frameLocator('iframe');
  panel = page.getByRole('complementary', {name: 'Control panel'});
});

test('ten fired readings complete an opening', async () => {
  await focusWidthTop();

  await tapPanelButton('Fire ten readings');

  await expectReading('Sill height', '900');
  await expect(frame.getByText('1168 × 1447').first()).toBeVisible();
});

test('an edited reading goes to the field that had the focus', async ({
  page,
}) => {
  await focusWidthTop();

  await panel.getByLabel('Laser reading').click({clickCount: 3});
  await page.keyboard.type('0,987');
  await tapPanelButton('Fire reading');

  await expectReading('Width top', '987');
});

test('Reset empties the app', async () => {
  await tapPanelButton('Reset');
  await tapPanelButton('Delete everything');

  await expect(frame.getByText('No projects yet')).toBeVisible();
});
