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
  /** @param {{ screen: string, params?: object }} tab */
  const openTab = (tab) => navigation.dispatch(StackActions.popTo('Tabs', tab));
  if (type === 'month') openTab({ screen: 'Calendar', params: { ay: monthOf(day) } });
  else if (type === 'zakat') openTab({ screen: 'Zakat' });
  // A notice that comes before its day, as sahur's can, has nothing to show on that day's page.
  else if (day >= today) openTab({ screen: 'Today' });
  else navigation.dispatch(StackActions.push('Day', { day }));
}
