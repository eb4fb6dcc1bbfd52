import {Image, StyleSheet, View} from 'react-native';
import {Drawing} from 'common/Drawing/Drawing';
import {buildPhotoLines} from 'domain/drawing/buildPhotoLines';
import {fitSize} from 'domain/fitSize';
import {TILE_SIZE} from './styles';

const TILE = {width: TILE_SIZE, height: TILE_SIZE};

/** `lines` are the photo's dimension lines, each with its `label`. */
export function PhotoThumbnail({photo, uri, lines}) {
  // A photo with lines is shown whole, since cropping would hide some of them.
  const size = lines.length > 0 ? fitSize(photo, TILE) : TILE;
  return (
    <View aria-hidden style={size}>
      <Image
        testID="photo-thumbnail"
        source={{uri}}
        style={StyleSheet.absoluteFill}
      />
      {lines.length > 0 && (
        <Drawing
          drawing={buildPhotoLines({...size, lines, isThumbnail: true})}
        />
      )}
    </View>
  );
}
