import {View} from 'react-native';
import Svg, {Circle, Path, Rect, Text} from 'react-native-svg';
import {Icon} from 'common/Icon/Icon';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';

/** A meter whose display reads "HID", linked by Bluetooth to a keyboard. */
export function MeterIllustration() {
  const styles = useStyles();
  const {colors, fonts} = useTheme();
  const outline = {stroke: colors.frameLine, strokeWidth: 2};
  return (
    <View style={styles.illustrationRow}>
      <Svg width={60} height={116} viewBox="0 0 60 116">
        <Path d="M30 22V6" stroke={colors.accent} strokeWidth={2} />
        <Circle cx={30} cy={5} r={4} fill={colors.accent} />
        <Rect
          x={4}
          y={22}
          width={52}
          height={92}
          rx={10}
          fill={colors.frameFill}
          {...outline}
        />
        <Rect x={11} y={30} width={38} height={30} rx={4} fill={colors.glass} />
        <Text
          x={30}
          y={50}
          textAnchor="middle"
          fontSize={13}
          fontFamily={fonts.semiBold}
          fill={colors.text}>
          HID
        </Text>
        <Circle cx={30} cy={77} r={9} fill={colors.accentFill} />
        <Rect x={12} y={95} width={15} height={8} rx={4} fill={colors.hatch} />
        <Rect x={33} y={95} width={15} height={8} rx={4} fill={colors.hatch} />
      </Svg>
      <View style={styles.link} />
      <Icon name="bluetooth" size={28} color="infoText" />
      <View style={styles.link} />
      <Icon name="keyboard" size={48} />
    </View>
  );
}
