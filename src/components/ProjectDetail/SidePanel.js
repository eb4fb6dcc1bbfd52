import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './styles';

export function SidePanel({children}) {
  const styles = useStyles();
  const {top, right, bottom} = useSafeAreaInsets();
  const margins = {marginTop: top, marginRight: right, paddingBottom: bottom};
  return (
    <ScrollView style={styles.sidePanel} contentContainerStyle={margins}>
      {children}
    </ScrollView>
  );
}
