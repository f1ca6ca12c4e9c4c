import { monthOf } from '@ibadet/core/domain/calendar/days.js';
import { DrawerActions, StackActions } from '@react-navigation/native';

/**
 * Opens what a tapped reminder is about.
 * @param {Pick<import('@react-navigation/native').NavigationProp<{}>, 'dispatch'>} navigation
 * @param {{ type: string, day: string }} subject
 * @param {string} today
 */
export function openReminder(navigation, { type, day }, today) {
  navigation.dispatch(DrawerActions.closeDrawer());
  if (type !== 'month' && day !== today)
    return navigation.dispatch(StackActions.push('Day', { day }));
  const tab =
    type === 'month' ? { screen: 'Calendar', params: { ay: monthOf(day) } } : { screen: 'Today' };
  navigation.dispatch(StackActions.popTo('Tabs', tab));
}
