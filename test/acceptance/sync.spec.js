import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

const OPENING = {wTop: 1200, wMid: 1198, hLeft: 1500, hCentre: 1500};

let frame;
let panel;

const tapPanelButton = name =>
  panel.getByRole('button', {name, exact: true}).click();
const tapAppButton = name => frame.getByRole('button', {name}).first().click();
const getField = name => frame.getByRole('textbox', {name});

async function showOpening() {
  await tapAppButton('Flat 4B');
  await tapAppButton('W1');
  await expect(getField('Width top')).toBeVisible();
}

test.beforeEach(async ({app, page}) => {
  await app.seed({
    projects: [{name: 'Flat 4B', openings: [OPENING]}],
    settings: {icloud: true},
  });
  await page.goto('/');
  frame = page.frameLocator('iframe');
  panel = page.getByRole('complementary', {name: 'Control panel'});
});

test('a reading that lost a conflict is restored in the editor', async () => {
  await showOpening();
  await tapPanelButton('Reading conflict');
  await expect(getField('Width top')).toHaveAttribute('placeholder', '1212');

  await tapAppButton('Sync replaced some readings');
  await frame.getByRole('radio', {name: 'Width top (mm), Replaced'}).click();
  await tapAppButton('Restore 1 reading');

  await expect(getField('Width top')).toHaveAttribute('placeholder', '1200');
  await expect(getField('Height left')).toHaveAttribute('placeholder', '1508');
  await expect(frame.getByText('Sync replaced some readings')).toBeHidden();
});

test('an incoming change does not overwrite text that is being typed', async ({
  page,
}) => {
  await showOpening();
  await getField('Width top').click();
  await page.keyboard.type('119');

  await tapPanelButton('Reading conflict');
  await expect(getField('Height left')).toHaveAttribute('placeholder', '1508');
  await page.keyboard.type('7');
  await page.keyboard.press('Enter');

  await expect(getField('Width top')).toHaveAttribute('placeholder', '1197');
});

test('a deletion that never saw an opening leaves a recovered project', async () => {
  await tapPanelButton('Delete it unseen');

  await expect(
    frame.getByRole('button', {name: /Flat 4B.*Recovered|Recovered.*Flat 4B/}),
  ).toBeVisible();
});

test('a photo shows as downloading until its file arrives', async () => {
  await showOpening();
  await tapPanelButton('Add a photo, file late');
  await expect(frame.getByText('Loading', {exact: true})).toBeVisible();

  await tapPanelButton('Deliver the photo’s file');

  await expect(frame.getByText('Loading', {exact: true})).toBeHidden();
});
