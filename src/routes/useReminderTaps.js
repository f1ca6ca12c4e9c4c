import { monthOf } from '@ibadet/core/domain/calendar/days.js';
import { DrawerActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActions } from '../store/hooks.js';

/** Opens what a tapped reminder is about. It is for the stack's first screen, which is always there. */
export function useReminderTaps() {
  const { onReminderTap, readClock } = useActions();
  const navigation = useNavigation();

  useEffect(() => {
    /** @param {{ type: string, day: string }} subject */
    function open({ type, day }) {
      navigation.dispatch(DrawerActions.closeDrawer());
      if (type !== 'month' && day !== readClock())
        return navigation.dispatch(StackActions.push('Day', { day }));
      const tab =
        type === 'month'
          ? { screen: 'Calendar', params: { ay: monthOf(day) } }
          : { screen: 'Today' };
      navigation.dispatch(StackActions.popTo('Tabs', tab));
    }

    /** @type {(() => void) | undefined} */
    let stop;
    // After the first screen is drawn, when the navigators are ready too.
    const timer = setTimeout(() => (stop = onReminderTap(open)));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [navigation, onReminderTap, readClock]);
}
