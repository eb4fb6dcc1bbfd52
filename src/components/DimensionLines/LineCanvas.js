import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Drawing} from 'common/Drawing/Drawing';
import {buildPhotoLines} from 'domain/drawing/buildPhotoLines';
import {fitSize} from 'domain/fitSize';
import {useTranslation} from 'hooks/useTranslation';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';
import {useLineGesture} from './useLineGesture';

/** Centres the photo, with a margin so that a drag can start at its edge. */
function getPhotoFrame(photo, canvas) {
  const {width, height} = fitSize(photo, {
    width: Math.max(canvas.width - 2 * spacing.lg, 0),
    height: Math.max(canvas.height - 2 * spacing.md, 0),
  });
  return {
    x: (canvas.width - width) / 2,
    y: (canvas.height - height) / 2,
    width,
    height,
  };
}

export function LineCanvas({photo, uri, editor, describeLine, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [canvas, setCanvas] = useState({width: 0, height: 0});
  const frame = getPhotoFrame(photo, canvas);
  const {width, height} = frame;
  const {gesture, drag} = useLineGesture({
    editor,
    frame,
    isEnabled: !isReadOnly,
  });

  const lines = [...editor.lines];
  if (drag) {
    lines[drag.index] = drag.line;
  }
  const drawing = buildPhotoLines({
    width,
    height,
    lines: lines.map(line => ({...line, label: describeLine(line)})),
    selectedIndex: isReadOnly ? null : (drag?.index ?? editor.selectedIndex),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="line-canvas"
        collapsable={false}
        onLayout={event => setCanvas(event.nativeEvent.layout)}
        style={styles.canvas}>
        {width > 0 && (
          <View
            style={[
              styles.photo,
              {left: frame.x, top: frame.y, width, height},
            ]}>
            <Image aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />
            <Drawing
              drawing={drawing}
              accessibleName={t('dimensionLines.photoName')}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
