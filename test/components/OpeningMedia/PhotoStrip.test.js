import {act, screen} from '@testing-library/react-native';
import {Text as SvgText} from 'react-native-svg';
import {AppError} from 'domain/AppError';
import {updateOpening} from 'store/openings/commands';
import {countPhotos, listPhotos} from 'store/photos/queries';
import {
  createPhotoSeed,
  markAsDownloading,
  pauseNextCall,
  removeStoredFile,
  seedOpening,
} from '../../support/mediaFixtures';
import {pressControl} from '../../support/userActions';
import {renderPhotoStrip} from './renderPhotoStrip';

// FlatList updates its rendered range on a timer, outside act().
jest.useFakeTimers();

const IMAGE = {width: 800, height: 600};
const OPENING_WITH_LINE = {
  wTop: 1200,
  photos: [
    createPhotoSeed({
      dimensionLines: [{x1: 0, y1: 0.5, x2: 1, y2: 0.5, field: 'wTop'}],
    }),
  ],
};

describe('adding', () => {
  test('shows a taken photo from its thumbnail file', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    services.imagePicker.queueResult([IMAGE]);
    await pressControl('Take photo');
    const image = await screen.findByTestId('photo-thumbnail', {
      includeHiddenElements: true,
    });
    expect(image.props.source.uri).toContain('/thumbnails/');
  });

  test('stores the opening before it asks for the camera', async () => {
    const context = await seedOpening();
    const requestCamera = jest.spyOn(
      context.services.permissions,
      'requestCamera',
    );
    await renderPhotoStrip(context, {
      ensureOpeningStored: () => new Promise(() => {}),
    });
    await pressControl('Take photo');
    expect(requestCamera).not.toHaveBeenCalled();
  });

  test('shows progress, and skips the remaining photos on Stop', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    services.imagePicker.queueResult([IMAGE, IMAGE, IMAGE]);
    const resumeResize = pauseNextCall(services.imageResizer, 'resizeImage');
    await pressControl('Pick photos');
    expect(
      screen.getByRole('progressbar', {name: 'Adding 1 of 3'}),
    ).toBeOnTheScreen();
    await pressControl('Stop adding photos');
    await act(async () => resumeResize());
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  test('opens no second picker while one is open', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    const takePhoto = jest.spyOn(services.imagePicker, 'takePhoto');
    services.imagePicker.queueResult(new Promise(() => {}));
    await pressControl('Pick photos');
    await pressControl('Take photo');
    expect(takePhoto).not.toHaveBeenCalled();
  });

  test('names the limit without opening the picker', async () => {
    const photos = Array.from({length: 100}, createPhotoSeed);
    const {services} = await renderPhotoStrip(await seedOpening({photos}));
    const pickPhotos = jest.spyOn(services.imagePicker, 'pickPhotos');
    await pressControl('Pick photos');
    expect(
      screen.getByText('An opening holds at most 100 photos.'),
    ).toBeOnTheScreen();
    expect(pickPhotos).not.toHaveBeenCalled();
  });

  test('reports a full disk, and adds the photo on Retry', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    services.disk.setFull(true);
    await pressControl('Take photo');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    services.disk.setFull(false);
    services.imagePicker.queueResult([IMAGE]);
    await pressControl('Retry');
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
    expect(screen.queryByText(/storage is full/)).toBeNull();
  });

  test('explains a denied camera and links to the system settings', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    services.permissions.setCameraStatus('denied');
    await pressControl('Take photo');
    expect(screen.getByText('Camera permission is off')).toBeOnTheScreen();
    await pressControl('Open system settings');
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('explains a denied photo library', async () => {
    const {services} = await renderPhotoStrip(await seedOpening());
    services.imagePicker.queueResult(
      new AppError('permissionDenied', 'Denied'),
    );
    await pressControl('Pick photos');
    expect(screen.getByText('Photo permission is off')).toBeOnTheScreen();
  });
});

describe('a reading', () => {
  test('changes the label of its line on the thumbnail', async () => {
    const context = await seedOpening(OPENING_WITH_LINE);
    const {store} = await renderPhotoStrip(context, {units: 'cm'});
    await act(() => updateOpening(store, context.openingId, {wTop: 1234}));
    expect(screen.UNSAFE_getByType(SvgText).props.children).toBe('123.4');
  });

  test('that no line shows renders no tile and checks no file', async () => {
    const context = await seedOpening(OPENING_WITH_LINE);
    const {store, services} = await renderPhotoStrip(context);
    const getFileUri = jest.spyOn(services.fileSystem, 'getFileUri');
    const hasPath = jest.spyOn(services.fileSystem, 'hasPath');
    await act(() => updateOpening(store, context.openingId, {wMid: 1198}));
    expect(getFileUri).not.toHaveBeenCalled();
    expect(hasPath).not.toHaveBeenCalled();
  });
});

describe('a photo without its file', () => {
  test('shows as missing and can be deleted', async () => {
    const context = await seedOpening({photos: [createPhotoSeed()]});
    const [photo] = await listPhotos(context.store, context.openingId);
    await removeStoredFile(context.services, photo.filePath);
    const {store} = await renderPhotoStrip(context);
    await pressControl('Photo 1: File missing');
    await pressControl('Delete photo');
    await pressControl('Delete');
    expect(await countPhotos(store, context.openingId)).toBe(0);
  });

  test('shows as downloading while sync fetches it', async () => {
    const context = await seedOpening({photos: [createPhotoSeed()]});
    const [photo] = await listPhotos(context.store, context.openingId);
    await removeStoredFile(context.services, photo.filePath);
    await markAsDownloading(context.store, photo.filePath);
    await renderPhotoStrip(context);
    expect(
      screen.getByRole('button', {name: 'Photo 1: Downloading from iCloud'}),
    ).toBeOnTheScreen();
  });
});

test('a read-only strip offers no way to add a photo', async () => {
  await renderPhotoStrip(await seedOpening(), {isReadOnly: true});
  expect(screen.getByText('This opening has no photos.')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
