import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Footnote, Heading, Title} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {styles} from './styles';

export function HeaderTitle({
  title,
  subtitle,
  isLarge,
  onTitlePress,
  titleHint,
}) {
  const TitleText = isLarge ? Title : Heading;
  const lines = (
    <>
      {Boolean(title) && (
        <View style={styles.titleLine}>
          <TitleText role="heading" numberOfLines={1} style={styles.titleText}>
            {title}
          </TitleText>
          {onTitlePress && <Icon name="pencil" size={14} color="textMuted" />}
        </View>
      )}
      {Boolean(subtitle) && <Footnote numberOfLines={1}>{subtitle}</Footnote>}
    </>
  );
  if (!onTitlePress) {
    return <View style={styles.title}>{lines}</View>;
  }
  return (
    <Touchable
      accessibilityHint={titleHint}
      onPress={onTitlePress}
      style={styles.title}>
      {lines}
    </Touchable>
  );
}
