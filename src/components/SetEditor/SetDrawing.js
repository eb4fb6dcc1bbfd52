import {useMemo} from 'react';
import {Pressable, View} from 'react-native';
import {Drawing} from 'common/Drawing/Drawing';
import {useDrawingWidth} from 'common/Drawing/useDrawingWidth';
import {buildSetDrawing} from 'domain/drawing/buildSetDrawing';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** The live drawing. A tap on an element is a shortcut for its chip. */
export function SetDrawing({editor, frame, units, height}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLength} = useLengthFormat(units);
  const [width, handleLayout] = useDrawingWidth();
  const {elements, selectedIndex, selectElement} = editor;
  const drawing = useMemo(
    () =>
      buildSetDrawing({
        width,
        height,
        elements,
        frameSize: frame,
        selectedIndex,
        formatLength,
      }),
    [width, height, elements, frame, selectedIndex, formatLength],
  );
  return (
    <View onLayout={handleLayout} style={{height}}>
      <Drawing
        drawing={drawing}
        accessibleName={t('drawing.setName')}
        style={styles.drawing}
      />
      {drawing.elementBoxes.map((box, index) => (
        <Pressable
          key={index}
          accessible={false}
          tabIndex={-1}
          onPress={() => selectElement(index)}
          style={[styles.elementTarget, {left: box.x, width: box.width}]}
        />
      ))}
    </View>
  );
}
