import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  Dimensions,
  Image,
  Modal,
  ScrollView,
  Text,
  VirtualizedList,
} from 'react-native';

import {PhotoViewer} from 'services/PhotoViewer';

// These tests run the installed library, so they also cover its patch.

const IMAGES = ['a', 'b', 'c'].map(name => ({uri: `file:///${name}.jpg`}));
const TABLET_SCREEN = {width: 800, height: 1200, scale: 2, fontScale: 1};

function Header({imageIndex}) {
  return <Text>Index {imageIndex}</Text>;
}

function createViewer(props) {
  return (
    <PhotoViewer
      images={IMAGES}
      initialIndex={0}
      onClose={jest.fn()}
      HeaderComponent={Header}
      {...props}
    />
  );
}

// The library reads the image size asynchronously.
const flushPromises = () => act(async () => {});

async function renderViewer(props) {
  render(createViewer(props));
  await flushPromises();
}

async function resizeWindow(size) {
  act(() =>
    Dimensions.set({
      window: {...TABLET_SCREEN, ...size},
      screen: TABLET_SCREEN,
    }),
  );
  await flushPromises();
}

const getList = () => screen.UNSAFE_getByType(VirtualizedList);
const getPage = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);

function scrollToOffset(x) {
  fireEvent(getList(), 'momentumScrollEnd', {
    nativeEvent: {contentOffset: {x}},
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest
    .spyOn(Image, 'getSizeWithHeaders')
    .mockImplementation((uri, headers, onSuccess) => onSuccess(2048, 1536));
  await resizeWindow(TABLET_SCREEN);
});

test('opens at initialIndex', async () => {
  await renderViewer({initialIndex: 2});

  expect(screen.getByText('Index 2')).toBeOnTheScreen();
});

test('reports the index after a swipe', async () => {
  const onIndexChange = jest.fn();
  await renderViewer({onIndexChange});
  scrollToOffset(800);

  expect(onIndexChange).toHaveBeenLastCalledWith(1);
});

test('calls onClose for the Android back button', async () => {
  const onClose = jest.fn();
  await renderViewer({onClose});
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('allows the landscape orientation', async () => {
  await renderViewer();

  const {supportedOrientations} = screen.UNSAFE_getByType(Modal).props;
  expect(supportedOrientations).toContain('landscape');
});

test.each([
  ['a rotation', {width: 1200, height: 800}],
  ['entering split view', {width: 320, height: 1200}],
])('sizes a page to the window after %s', async (_, size) => {
  await renderViewer();
  await resizeWindow(size);

  expect(getPage().props.style).toEqual(size);
});

test('keeps the current photo after a rotation', async () => {
  await renderViewer();
  scrollToOffset(1600);
  await resizeWindow({width: 1200, height: 800});

  const {source} = screen.UNSAFE_getByType(Image).props;
  expect(source).toEqual(IMAGES[2]);
});

test('pages by the new width after a rotation', async () => {
  await renderViewer();
  await resizeWindow({width: 1200, height: 800});
  scrollToOffset(1200);

  expect(screen.getByText('Index 1')).toBeOnTheScreen();
});

test('shows the previous photo when the last one is removed', async () => {
  await renderViewer({initialIndex: 2});
  screen.rerender(createViewer({initialIndex: 2, images: IMAGES.slice(0, 2)}));
  await flushPromises();

  expect(screen.getByText('Index 1')).toBeOnTheScreen();
});

test('ignores a later change of initialIndex', async () => {
  await renderViewer({initialIndex: 0});
  screen.rerender(createViewer({initialIndex: 2}));
  await flushPromises();

  expect(screen.getByText('Index 0')).toBeOnTheScreen();
});
