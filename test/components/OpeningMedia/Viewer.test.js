import {screen, within} from '@testing-library/react-native';
import {listPhotos} from 'store/photos/queries';
import {createPhotoSeed, seedOpening} from '../../support/mediaFixtures';
import {enterText, pressControl} from '../../support/userActions';
import {renderPhotoStrip} from './renderPhotoStrip';

// FlatList updates its rendered range on a timer, outside act().
jest.useFakeTimers();

const getViewer = () => within(screen.getByTestId('photo-viewer'));

/** Opens the first of the photos that have `captions`. */
async function openViewer(captions, props) {
  const photos = captions.map(caption => createPhotoSeed({caption}));
  const context = await seedOpening({photos});
  const {services, store} = await renderPhotoStrip(context, props);
  await pressControl(/^Photo 1/);
  const getCaptions = async () =>
    (await listPhotos(store, context.openingId)).map(photo => photo.caption);
  return {services, getCaptions};
}

test('shows the full-size file after the documents directory moved', async () => {
  const context = await seedOpening({photos: [createPhotoSeed()]});
  await context.services.fileSystem.moveDocumentsDirectory();
  await renderPhotoStrip(context);
  await pressControl('Photo 1');
  expect(screen.getByTestId('photo-viewer-image').props.source.uri).toContain(
    '/Documents-moved/photos/',
  );
});

test('saves a caption and shows it', async () => {
  await openViewer([null]);
  await pressControl('Caption');
  await enterText('Caption', 'Crack');
  await pressControl('Save');
  expect(getViewer().getByText('Crack')).toBeOnTheScreen();
});

test.each(['Close', 'Swipe to next photo'])(
  '%s saves a typed caption to its own photo',
  async name => {
    const {getCaptions} = await openViewer([null, 'Sill']);
    await pressControl('Caption');
    await enterText('Caption', 'Crack');
    await pressControl(name);
    expect(await getCaptions()).toEqual(['Crack', 'Sill']);
  },
);

test('refuses a caption past the limit and stays open', async () => {
  const {getCaptions} = await openViewer([null]);
  await pressControl('Caption');
  await enterText('Caption', 'a'.repeat(201));
  await pressControl('Close');
  expect(getViewer().getByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(await getCaptions()).toEqual([null]);
});

test('shows a failed write inside the viewer, and saves on Retry', async () => {
  const {services, getCaptions} = await openViewer([null]);
  await pressControl('Caption');
  await enterText('Caption', 'Crack');
  services.disk.setFull(true);
  await pressControl('Save');
  expect(getViewer().getByText(/storage is full/)).toBeOnTheScreen();
  services.disk.setFull(false);
  await pressControl('Retry');
  expect(await getCaptions()).toEqual(['Crack']);
});

test('asks inside the viewer before it deletes', async () => {
  const {getCaptions} = await openViewer(['Head']);
  await pressControl('Delete photo');
  expect(getViewer().getByText('Delete this photo?')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(await getCaptions()).toEqual(['Head']);
});

test('deletes the displayed photo and shows the previous one', async () => {
  await openViewer(['Head', 'Sill']);
  await pressControl('Swipe to next photo');
  await pressControl('Delete photo');
  await pressControl('Delete');
  expect(getViewer().getByText('1 of 1')).toBeOnTheScreen();
  expect(getViewer().getByText('Head')).toBeOnTheScreen();
});

test('closes when its only photo is deleted', async () => {
  await openViewer(['Head']);
  await pressControl('Delete photo');
  await pressControl('Delete');
  expect(screen.queryByTestId('photo-viewer')).toBeNull();
});

test('offers only Close when it is read-only', async () => {
  await openViewer(['Head'], {isReadOnly: true});
  expect(getViewer().getByRole('button')).toHaveAccessibleName('Close');
});
