import {View} from 'react-native';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {styles} from './styles';

export function Section({title, children}) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
