import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Body, Subtitle} from 'common/Text/Text';
import {useStyles} from './styles';

/** Shows `illustration` or `icon` above the text, and `children` (buttons) below it. */
export function EmptyState({
  illustration,
  icon,
  title,
  message,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} color="neutralText" />
        </View>
      )}
      <Subtitle style={styles.text}>{title}</Subtitle>
      {Boolean(message) && (
        <Body color="textMuted" style={styles.text}>
          {message}
        </Body>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
