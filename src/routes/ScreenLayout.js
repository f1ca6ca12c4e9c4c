import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Afterwards } from '../components/frame/Afterwards.js';
import { MessageDock } from '../components/frame/MessageDock.js';
import { STRIP_HEIGHT } from '../components/frame/Strip.js';
import { LayerContext } from '../components/ui/Touchable.js';
import { Messages, PassingMessage } from '../screens/problems/Messages.js';
import { TodayStrip } from '../screens/today/TodayStrip.js';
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
  const isToday = name === 'Today';
  return (
    <ShownStateContext value={useShownState(isFocused)}>
      <LayerContext value={name}>
        <MessageDock
          isHidden={!isFocused}
          reserved={isToday ? STRIP_HEIGHT : 0}
          messages={
            isFocused &&
            (isToday ? (
              <TodayStrip />
            ) : (
              <Afterwards>
                <Messages />
              </Afterwards>
            ))
          }
          topMessage={!isToday && isFocused && <PassingMessage isAtTop />}
          bottomInset={isTab ? 0 : bottom}
        >
          {children}
        </MessageDock>
      </LayerContext>
    </ShownStateContext>
  );
}
