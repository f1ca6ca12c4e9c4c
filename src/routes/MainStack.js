import { createStackNavigator } from '@react-navigation/stack';
import { DayScreen } from '../screens/DayScreen.js';
import { DebtScreen } from '../screens/DebtScreen.js';
import { FastingScreen } from '../screens/FastingScreen.js';
import { GuideScreen } from '../screens/GuideScreen.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { useSelect } from '../store/hooks.js';
import { selectNeedsGuide } from '../store/selectors.js';
import { Shell } from './Shell.js';
import { Tabs } from './Tabs.js';

/** @type {ReturnType<typeof createStackNavigator<import('./routeList.js').StackRoutes>>} */
const Stack = createStackNavigator();

export function MainStack() {
  const needsGuide = useSelect(selectNeedsGuide);
  return (
    <Shell>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {!needsGuide && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="Debt" component={DebtScreen} />
            <Stack.Screen name="Fasting" component={FastingScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="NotFound" component={NotFoundScreen} />
          </>
        )}
        {/* The changing key drops the first launch's guide from the stack once it is finished. */}
        <Stack.Screen
          name="Guide"
          component={GuideScreen}
          navigationKey={needsGuide ? 'firstLaunch' : 'reopened'}
          // iOS's swipe back would fight the page swipe.
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </Shell>
  );
}
