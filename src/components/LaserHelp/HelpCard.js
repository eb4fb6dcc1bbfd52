import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {Body, BodyStrong, Label} from 'common/Text/Text';
import {useStyles} from './styles';

/** A numbered step, or with `icon` a tip. */
export function HelpCard({stepNumber, icon, illustration, title, text}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {illustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <View style={styles.titleRow}>
        <View style={styles.marker}>
          {icon ? (
            <Icon name={icon} size={16} color="accentText" />
          ) : (
            <Label color="accentText">{stepNumber}</Label>
          )}
        </View>
        <BodyStrong role="heading" style={styles.title}>
          {title}
        </BodyStrong>
      </View>
      <Body color="textMuted">{text}</Body>
    </Card>
  );
}
