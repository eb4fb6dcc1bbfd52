import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from 'hooks/useBackButton';
import {spacing} from 'theme/metrics';
import {Keypad} from './Keypad';
import {ReadingStatus} from './ReadingStatus';
import {useStyles} from './styles';
import {useIsKeypadVisible, useReadingState} from './useReadingController';

/**
 * The bottom of a screen with reading fields: `children` (a result bar), the
 * status line and the keypad. Without an active field, the status line stays
 * above `children`, which then own the bottom inset.
 */
export function ReadingDock({controller, children}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isKeypadVisible = useIsKeypadVisible(controller);
  const hasDecimalKey = useReadingState(
    controller,
    ({activeField}) =>
      !isKeypadVisible ||
      !activeField ||
      controller.getOptions().getKind(activeField) !== 'sizeRule',
  );
  useBackButton(useIsFocused() && isKeypadVisible, controller.hideKeypad);

  return (
    <View>
      {!isKeypadVisible && Boolean(children) && (
        <ReadingStatus controller={controller} />
      )}
      {children}
      {isKeypadVisible && (
        <View
          style={[styles.dock, {paddingBottom: Math.max(bottom, spacing.xs)}]}>
          <ReadingStatus controller={controller} />
          <Keypad controller={controller} hasDecimalKey={hasDecimalKey} />
        </View>
      )}
    </View>
  );
}
