import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Heading} from 'common/Text/Text';
import {useStyles} from './styles';

const SAMPLE_KEYS = ['1', '.', '2', '3', '4', 'm'];

/** The keys that a correctly configured meter sends for one reading. */
export function KeystrokeIllustration() {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {SAMPLE_KEYS.map(character => (
        <View key={character} style={styles.key}>
          <Heading>{character}</Heading>
        </View>
      ))}
      <View style={[styles.key, styles.enterKey]}>
        <Icon name="corner-down-left" color="textOnFill" />
      </View>
    </View>
  );
}
