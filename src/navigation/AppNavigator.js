import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsTablet} from 'hooks/useIsTablet';
import {Rail} from './Rail';
import {SCREENS} from './screens';
import {useStyles} from './styles';

const Stack = createNativeStackNavigator();

/** The stack keeps its position in the tree, so showing the rail does not remount it. */
export function AppNavigator() {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  // The rail covers the left inset.
  const stackInsets = useMemo(
    () => (isTablet ? {...insets, left: 0} : insets),
    [insets, isTablet],
  );

  return (
    <View style={styles.layout}>
      {isTablet && <Rail />}
      <View style={styles.workArea}>
        <SafeAreaInsetsContext value={stackInsets}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'none' : 'default',
            }}>
            {Object.entries(SCREENS).map(([name, getComponent]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
              />
            ))}
          </Stack.Navigator>
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}
