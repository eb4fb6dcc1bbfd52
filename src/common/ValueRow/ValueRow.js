import {memo} from 'react';
import {View} from 'react-native';
import {Body, BodyStrong} from 'common/Text/Text';
import {styles} from './styles';

/** One line of a summary: a label at the left and its value at the right. */
export const ValueRow = memo(function ValueRow({label, value}) {
  return (
    <View accessible style={styles.row}>
      <Body color="textMuted" style={styles.label}>
        {label}
      </Body>
      <BodyStrong>{value}</BodyStrong>
    </View>
  );
});
