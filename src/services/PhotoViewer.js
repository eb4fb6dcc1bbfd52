import {useState} from 'react';
import {StatusBar} from 'react-native';
import ImageViewing from 'react-native-image-viewing';

/** Full screen while mounted. A patch makes the library follow the window size. */
export function PhotoViewer({
  images,
  initialIndex,
  onIndexChange,
  onClose,
  HeaderComponent,
  FooterComponent,
}) {
  // The library uses `imageIndex` as its React key, so a change would remount the Modal.
  const [indexAtMount] = useState(initialIndex);

  return (
    <>
      <StatusBar barStyle="light-content" />
      <ImageViewing
        visible
        presentationStyle="fullScreen"
        images={images}
        imageIndex={indexAtMount}
        onImageIndexChange={onIndexChange}
        onRequestClose={onClose}
        HeaderComponent={HeaderComponent}
        FooterComponent={FooterComponent}
      />
    </>
  );
}
