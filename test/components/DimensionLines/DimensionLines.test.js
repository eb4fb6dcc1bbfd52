import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {ROUTES} from 'navigation/routes';
import {updateOpening} from 'store/openings/commands';
import {updatePhoto} from 'store/photos/commands';
import {getPhoto, listPhotos} from 'store/photos/queries';
import {
  createPhotoSeed,
  removeStoredFile,
  seedOpening,
} from '../../support/mediaFixtures';
import {renderRoute} from '../../support/renderApp';
import {enterText, pressControl} from '../../support/userActions';

// Shows the photo at 400 × 300, inside margins of 16 and 12.
const CANVAS = {width: 432, height: 324};
const WIDTH_LINE = {
  x1: 0.25,
  y1: 0.5,
  x2: 0.75,
  y2: 0.5,
  field: 'wTop',
  text: null,
};

async function seedPhoto(dimensionLines, project) {
  const photos = [createPhotoSeed({dimensionLines})];
  const context = await seedOpening({wTop: 1200, photos}, project);
  const [photo] = await listPhotos(context.store, context.openingId);
  return {...context, photo};
}

async function renderLines(dimensionLines, project) {
  const {services, photo, openingId} = await seedPhoto(dimensionLines, project);
  const {store} = await renderRoute(
    ROUTES.DimensionLines,
    {photoId: photo.id},
    {services},
  );
  const canvas = await screen.findByTestId('line-canvas');
  await act(async () =>
    fireEvent(canvas, 'layout', {nativeEvent: {layout: CANVAS}}),
  );
  const getLines = async () => (await getPhoto(store, photo.id)).dimensionLines;
  return {services, store, openingId, photoId: photo.id, getLines};
}

/** `start` and `end` are `[x, y]` fractions of the photo. */
async function dragOnPhoto(start, end) {
  const toEvent = ([x, y]) => ({x: 16 + x * 400, y: 12 + y * 300});
  await act(async () =>
    fireGestureHandler(getByGestureTestId('line-pan'), [
      {state: State.BEGAN, ...toEvent(start)},
      {state: State.ACTIVE, ...toEvent(end)},
      {state: State.END, ...toEvent(end)},
    ]),
  );
}

test('stores a drawn line as fractions of the photo, with its reading', async () => {
  const {getLines} = await renderLines([]);
  await dragOnPhoto([0.25, 0.5], [0.75, 0.5]);
  await pressControl('Width top, 1200 mm', 'radio');
  expect(await getLines()).toEqual([WIDTH_LINE]);
});

test('ignores a drag below the minimum length', async () => {
  const {getLines} = await renderLines([]);
  await dragOnPhoto([0.5, 0.5], [0.52, 0.5]);
  expect(await getLines()).toEqual([]);
});

test.each(['Use text', 'Close'])(
  '%s replaces the reading with a typed text',
  async name => {
    const {getLines} = await renderLines([WIDTH_LINE]);
    await pressControl('Line 1: 1200 mm', 'radio');
    await pressControl('Change label: Width top');
    await enterText('Or a short text', ' Lintel ');
    await pressControl(name);
    expect(await getLines()).toEqual([
      {...WIDTH_LINE, field: null, text: 'Lintel'},
    ]);
  },
);

test('follows its reading', async () => {
  const {store, openingId} = await renderLines([WIDTH_LINE]);
  await act(() => updateOpening(store, openingId, {wTop: 1204}));
  expect(
    screen.getByRole('radio', {name: 'Line 1: 1204 mm'}),
  ).toBeOnTheScreen();
});

test('names a reading that is not entered', async () => {
  await renderLines([{...WIDTH_LINE, field: 'depth'}]);
  expect(
    screen.getByRole('radio', {name: 'Line 1: Wall depth'}),
  ).toBeOnTheScreen();
});

test('adds and moves a line with buttons alone', async () => {
  const {getLines} = await renderLines([]);
  await pressControl('Add line');
  await pressControl(/^Width top/, 'radio');
  await pressControl('Move up');
  await pressControl('End', 'radio');
  await pressControl('Move right');
  expect(await getLines()).toMatchObject([
    {x1: 0.2, y1: 0.48, x2: 0.82, y2: 0.48},
  ]);
});

test('deletes the selected line after confirmation', async () => {
  const {getLines} = await renderLines([
    {...WIDTH_LINE, field: null},
    WIDTH_LINE,
  ]);
  await pressControl('Line 1', 'radio');
  await pressControl('Delete line');
  await pressControl('Delete');
  expect(await getLines()).toEqual([WIDTH_LINE]);
});

test('a deletion keeps a line that syncs in while its question is open', async () => {
  const syncedLine = {...WIDTH_LINE, field: 'wMid'};
  const {store, photoId, getLines} = await renderLines([WIDTH_LINE]);
  await pressControl('Line 1: 1200 mm', 'radio');
  await pressControl('Delete line');
  await act(() =>
    updatePhoto(store, photoId, {dimensionLines: [syncedLine, WIDTH_LINE]}),
  );
  await pressControl('Delete');
  expect(await getLines()).toEqual([syncedLine]);
});

test('names the limit of 20 lines', async () => {
  const {getLines} = await renderLines(Array(20).fill(WIDTH_LINE));
  await pressControl('Add line');
  expect(screen.getByText('A photo holds at most 20 lines')).toBeOnTheScreen();
  expect(await getLines()).toHaveLength(20);
});

test('keeps a change after a failed write, and stores it on Retry', async () => {
  const {services, getLines} = await renderLines([WIDTH_LINE]);
  await pressControl('Line 1: 1200 mm', 'radio');
  services.disk.setFull(true);
  await pressControl('Move down');
  services.disk.setFull(false);
  await pressControl('Retry');
  expect(await getLines()).toMatchObject([{y1: 0.52, y2: 0.52}]);
});

test('is read-only in a Closed project', async () => {
  await renderLines([WIDTH_LINE], {status: 'closed'});
  expect(screen.getByText('This project is closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add line'})).toBeNull();
  expect(getByGestureTestId('line-pan').config.enabled).toBe(false);
});

test('says when the photo file is missing', async () => {
  const {services, photo} = await seedPhoto([]);
  await removeStoredFile(services, photo.filePath);
  await renderRoute(ROUTES.DimensionLines, {photoId: photo.id}, {services});
  expect(await screen.findByText('File missing')).toBeOnTheScreen();
});
