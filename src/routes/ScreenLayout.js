import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Afterwards } from '../components/frame/Afterwards.js';
import { MessageDock } from '../components/frame/MessageDock.js';
import { Messages } from '../screens/problems/Messages.js';
import { TodayPrompts } from '../screens/today/TodayPrompts.js';
import { ShownStateContext, useActions, useShownState } from '../store/hooks.js';
import { TAB_ROUTES } from './routeTable.js';

/** Shows the messages over whichever screen is in front, and ends its toast when it is left.
 * @param {{ name: string, children: import('react').ReactNode }} props */
export function ScreenLayout({ name, children }) {
  const { leaveScreen } = useActions();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => (isFocused ? leaveScreen : undefined), [isFocused, leaveScreen]);
  const isTab = TAB_ROUTES.some((route) => route.name === name);
  const messages = isFocused && (
    <Afterwards>
      <Messages />
      {name === 'Today' && <TodayPrompts />}
    </Afterwards>
  );
  return (
    <ShownStateContext value={useShownState(isFocused)}>
      <MessageDock isHidden={!isFocused} messages={messages} bottomInset={isTab ? 0 : bottom}>
        {children}
      </MessageDock>
    </ShownStateContext>
  );
}
