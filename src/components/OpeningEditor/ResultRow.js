import {memo} from 'react';
import {View} from 'react-native';
import {Body, BodyStrong} from 'common/Text/Text';
import {useStyles} from './styles';

export const ResultRow = memo(function ResultRow({label, value}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.resultRow}>
      <Body color="textMuted">{label}</Body>
      <BodyStrong>{value}</BodyStrong>
    </View>
  );
});
