import {useState} from 'react';
import {Image, Modal, Pressable, StyleSheet, Text, View} from 'react-native';

function PageButton({label, symbol, style, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.pageButton, style]}
      onPress={onPress}>
      <Text style={styles.pageSymbol}>{symbol}</Text>
    </Pressable>
  );
}

/** The `PhotoViewer` service, with two buttons in place of the swipe. */
export function FakePhotoViewer({
  images,
  initialIndex = 0,
  onIndexChange,
  onClose,
  HeaderComponent,
  FooterComponent,
}) {
  const [imageIndex, setImageIndex] = useState(initialIndex);

  function showImage(nextIndex) {
    setImageIndex(nextIndex);
    onIndexChange?.(nextIndex);
  }

  return (
    <Modal
      aria-label="Photo viewer"
      visible
      transparent
      onRequestClose={onClose}>
      <View testID="photo-viewer" style={styles.container}>
        <Image
          testID="photo-viewer-image"
          source={images[imageIndex]}
          resizeMode="contain"
          style={styles.image}
        />
        {imageIndex > 0 && (
          <PageButton
            label="Swipe to previous photo"
            symbol="‹"
            style={styles.previous}
            onPress={() => showImage(imageIndex - 1)}
          />
        )}
        {imageIndex < images.length - 1 && (
          <PageButton
            label="Swipe to next photo"
            symbol="›"
            style={styles.next}
            onPress={() => showImage(imageIndex + 1)}
          />
        )}
        <View style={styles.header}>
          {HeaderComponent && <HeaderComponent imageIndex={imageIndex} />}
        </View>
        <View style={styles.footer}>
          {FooterComponent && <FooterComponent imageIndex={imageIndex} />}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', backgroundColor: '#000000'},
  image: {position: 'absolute', width: '100%', height: '100%'},
  header: {position: 'absolute', top: 0, width: '100%'},
  footer: {position: 'absolute', bottom: 0, width: '100%'},
  pageButton: {
    position: 'absolute',
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: '#00000099',
  },
  previous: {left: 8},
  next: {right: 8},
  pageSymbol: {color: '#FFFFFF', fontSize: 26, lineHeight: 30},
});
