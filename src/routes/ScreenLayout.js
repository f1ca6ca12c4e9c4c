import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageDock } from '../components/frame/MessageDock.js';
import { Messages } from '../screens/problems/Messages.js';
import { useActions } from '../store/hooks.js';

/** Shows the messages over whichever screen is in front, and ends its toast when it is left.
 * @param {{ isTab?: boolean, children: import('react').ReactNode }} props */
export function ScreenLayout({ isTab, children }) {
  const { leaveScreen } = useActions();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => (isFocused ? leaveScreen : undefined), [isFocused, leaveScreen]);
  return (
    <MessageDock messages={isFocused && <Messages />} bottomInset={isTab ? 0 : bottom}>
      {children}
    </MessageDock>
  );
}
