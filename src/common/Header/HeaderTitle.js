import {View} from 'react-native';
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
        <TitleText role="heading" numberOfLines={1}>
          {title}
        </TitleText>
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
