import {AppMark} from 'common/AppMark/AppMark';
import {Screen} from 'common/Screen/Screen';
import {styles} from './styles';

export function LaunchScreen() {
  return (
    <Screen style={styles.launch}>
      <AppMark size={96} />
    </Screen>
  );
}
