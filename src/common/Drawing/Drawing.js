import {memo, useMemo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {AfterFirstFrame} from 'common/FirstFrame/FirstFrame';
import {createRoleStyles} from 'domain/drawing/roleStyles';
import {useTheme} from 'theme/useTheme';
import {DrawingShape} from './DrawingShape';
import {styles} from './styles';

/**
 * Shows a drawing from domain/drawing in the theme's colours. Without an
 * `accessibleName` it is decorative, and screen readers skip it.
 */
export const Drawing = memo(function DrawingView({
  drawing,
  accessibleName,
  style,
}) {
  const {colors} = useTheme();
  const roleStyles = useMemo(() => createRoleStyles(colors), [colors]);
  const {width, height, shapes} = drawing;
  const accessibilityProps = accessibleName
    ? {accessible: true, role: 'img', 'aria-label': accessibleName}
    : {'aria-hidden': true};
  return (
    <View
      {...accessibilityProps}
      style={[styles.drawing, {width, height}, style]}>
      <AfterFirstFrame>
        <Svg width={width} height={height}>
          {shapes.map((shape, index) => (
            // With the role in the key, a native node never keeps another role's dashes.
            <DrawingShape
              key={`${index}-${shape.role}`}
              shape={shape}
              roleStyles={roleStyles}
            />
          ))}
        </Svg>
      </AfterFirstFrame>
    </View>
  );
});
