import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from 'common/Icon/Icon';
import {Caption, Footnote, SizeText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {attachUnits} from 'localization/attachUnits';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';

const COMPACT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;

/**
 * The navy bar with a screen's live size. `children` are drawn beneath it, and
 * `onPress` opens the details.
 */
export function ResultBar({
  title,
  sizeText,
  units,
  detail,
  detailColor = 'textMutedOnInverse',
  badge,
  isAboveKeypad,
  onPress,
  children,
}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isShort = height < COMPACT_WINDOW_HEIGHT;
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const isCompact = isAboveKeypad && isShort;
  const paddingBottom = isAboveKeypad ? 0 : Math.max(bottom, spacing.sm);
  const Row = onPress ? Touchable : View;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <Row
        onPress={onPress}
        style={[styles.row, isCompact && styles.compactRow]}>
        <View style={styles.sizeLine}>
          <View style={styles.texts}>
            {!isCompact && (
              <Footnote color="textMutedOnInverse" numberOfLines={1}>
                {title}
              </Footnote>
            )}
            {/* It wraps if it must: a truncated size would be misread. */}
            <SizeText
              color="textOnInverse"
              maxFontSizeMultiplier={isNarrow ? 1 : 1.3}>
              {sizeText}
              {Boolean(units) && (
                <Caption color="textMutedOnInverse">{` ${units}`}</Caption>
              )}
            </SizeText>
          </View>
          {badge}
          {onPress && <Icon name="chevron-up" color="textOnInverse" />}
        </View>
        {!isCompact && (
          <Footnote
            color={detailColor}
            numberOfLines={isAboveKeypad || isShort ? 1 : 2}>
            {attachUnits(detail)}
          </Footnote>
        )}
      </Row>
      {children}
    </View>
  );
}
