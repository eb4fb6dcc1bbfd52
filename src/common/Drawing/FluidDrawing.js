import {useMemo} from 'react';
import {View} from 'react-native';
import {Drawing} from './Drawing';
import {styles} from './styles';
import {useDrawingWidth} from './useDrawingWidth';

/** A drawing as wide as its parent. `buildDrawing` gets {width, height}. */
export function FluidDrawing({height, buildDrawing, accessibleName, style}) {
  const [width, handleLayout] = useDrawingWidth();
  const drawing = useMemo(
    () => buildDrawing({width, height}),
    [buildDrawing, width, height],
  );
  return (
    <View onLayout={handleLayout} style={[styles.fluid, {height}, style]}>
      <Drawing
        drawing={drawing}
        accessibleName={accessibleName}
        style={styles.fluidContent}
      />
    </View>
  );
}
