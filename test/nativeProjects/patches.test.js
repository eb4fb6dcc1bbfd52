import {readText} from './projectFiles';

// These tests fail when an upgrade drops a patch that is still needed.

const RESIZER_DIRECTORY = 'node_modules/@bam.tech/react-native-image-resizer';

const resizerPodspec = readText(
  `${RESIZER_DIRECTORY}/react-native-image-resizer.podspec`,
);

test('the image resizer does not depend on the RCT-Folly pod', () => {
  expect(resizerPodspec).not.toContain('RCT-Folly');
});

test('the image resizer does not use the AssetsLibrary framework', () => {
  const source = readText(`${RESIZER_DIRECTORY}/ios/ImageResizer.mm`);

  expect(resizerPodspec + source).not.toContain('AssetsLibrary');
});

test('react-native-fs does not limit a read position to 32 bits on Android', () => {
  const source = readText(
    'node_modules/@dr.pogodin/react-native-fs/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt',
  );

  expect(source).toContain('inputStream.skip(position.toLong())');
});
