import {View} from 'react-native';
import {Caption, Heading, Label} from 'common/Text/Text';
import {styles} from './styles';

/** `detail` is a trailing caption, and `children` a trailing action. */
export function SectionHeader({
  title,
  detail,
  isLarge = false,
  children,
  style,
}) {
  const TitleText = isLarge ? Heading : Label;
  return (
    <View style={[styles.header, style]}>
      <TitleText role="heading" style={styles.title}>
        {title}
      </TitleText>
      {Boolean(detail) && <Caption>{detail}</Caption>}
      {Boolean(children) && <View style={styles.action}>{children}</View>}
    </View>
  );
}
