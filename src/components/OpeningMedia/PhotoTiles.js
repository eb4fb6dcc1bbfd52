import {useRef} from 'react';
import {FlatList} from 'react-native';
import {PhotoTile} from './PhotoTile';
import {TILE_PITCH, useStyles} from './styles';

function getItemLayout(photos, index) {
  return {index, length: TILE_PITCH, offset: TILE_PITCH * index};
}

export function PhotoTiles({photos, units, storedFiles, onOpen}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const contentWidthRef = useRef(0);

  // Shows a new photo, but leaves the list at its start when it first loads.
  function handleContentSizeChange(width) {
    if (contentWidthRef.current > 0 && width > contentWidthRef.current) {
      listRef.current?.scrollToEnd();
    }
    contentWidthRef.current = width;
  }

  if (photos.length === 0) {
    return null;
  }
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={photos}
      getItemLayout={getItemLayout}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={handleContentSizeChange}
      style={styles.tileList}
      renderItem={({item, index}) => (
        <PhotoTile
          photo={item}
          number={index + 1}
          units={units}
          storedFiles={storedFiles}
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}
