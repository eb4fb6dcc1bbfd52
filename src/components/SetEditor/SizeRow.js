import {View} from 'react-native';
import {Body, BodyStrong} from 'common/Text/Text';
import {useStyles} from './styles';

export function SizeRow({label, value}) {
  const styles = useStyles();
  return (
    <View style={styles.sizeRow}>
      <Body color="textMuted" style={styles.fill}>
        {label}
      </Body>
      <BodyStrong>{value}</BodyStrong>
    </View>
  );
}
