import {act, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {updateOpening} from 'store/openings/commands';
import {SKEWED_OPENING, SQUARE_OPENING} from '../../support/measuredOpenings';
import {pressButton, renderProjectRoute} from '../../support/projectScreens';
import {createTestJpeg} from '../../support/testJpeg';

const PHOTO_SIZE = {width: 8, height: 8};
const photos = [{...PHOTO_SIZE, bytes: createTestJpeg(PHOTO_SIZE)}];

const renderSiteCheck = openings =>
  renderProjectRoute(ROUTES.SiteCheck, {openings});

const getFindingTitles = () =>
  screen
    .getAllByLabelText(/^W\d+: /)
    .map(row => row.props.accessibilityLabel.split('.')[0]);

test('lists warnings before hints', async () => {
  await renderSiteCheck([SQUARE_OPENING, {...SKEWED_OPENING, photos}]);

  expect(getFindingTitles()).toEqual(['W2: Out of square', 'W1: No photo']);
});

test('a hint about a reading comes before the routine hints', async () => {
  await renderSiteCheck([
    SQUARE_OPENING,
    {...SQUARE_OPENING, diag1: 2400, diag2: 2400, photos},
  ]);

  expect(getFindingTitles().map(title => title.split(':')[0])).toEqual([
    'W2',
    'W2',
    'W1',
  ]);
});

test('a hint opens the field that it names', async () => {
  const {navigation, openingIds} = await renderSiteCheck([
    {...SQUARE_OPENING, wMid: 1020},
  ]);

  await pressButton(/Width middle stands out/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.OpeningEditor,
    params: {openingId: openingIds[0], focusField: 'wMid'},
  });
});

test('a warning about a set opens the set editor', async () => {
  const windowSet = {elements: [{width: 1200, height: 1440}]};
  const {navigation, openingIds} = await renderSiteCheck([
    {...SQUARE_OPENING, windowSet},
  ]);

  await pressButton(/too wide/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.SetEditor,
    params: {openingId: openingIds[0]},
  });
});

test('hints alone do not count as warnings', async () => {
  await renderSiteCheck([SQUARE_OPENING]);

  expect(screen.getByText('No warnings')).toBeOnTheScreen();
});

test('is all clear once the last warning is corrected', async () => {
  const {store, openingIds} = await renderSiteCheck([
    {...SKEWED_OPENING, photos},
  ]);

  await act(() => updateOpening(store, openingIds[0], SQUARE_OPENING));

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('a project without openings is not all clear', async () => {
  await renderSiteCheck([]);

  expect(screen.getByText('Nothing to check yet')).toBeOnTheScreen();
});

test('renders only the first of many findings', async () => {
  await renderSiteCheck(Array(100).fill(SKEWED_OPENING));

  expect(getFindingTitles().length).toBeLessThan(20);
});
