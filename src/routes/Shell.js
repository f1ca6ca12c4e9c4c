import { useDrawerStatus } from '@react-navigation/drawer';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../components/ui/Toast.js';
import { StorageAlerts } from '../screens/problems/StorageAlerts.js';
import { useActions, useSelect } from '../store/hooks.js';
import { problemText } from '../strings/problems.js';
import { usePalette } from '../theme.js';

/** Keeps every screen clear of the status bar and the keyboard, under any storage alerts.
 * @param {{ children: import('react').ReactNode }} props */
export function Shell({ children }) {
  const { dismissRefusal } = useActions();
  const editRefused = useSelect((state) => state.editRefused);
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = usePalette().background;
  // A browser would let the keyboard wander behind the open menu.
  const inert = useDrawerStatus() === 'open';
  return (
    <KeyboardAvoidingView
      {...(Platform.OS === 'web' && { inert })}
      behavior="padding"
      style={{ flex: 1, paddingTop, backgroundColor }}
    >
      <StorageAlerts />
      {children}
      {editRefused && (
        <Toast isError onDismiss={dismissRefusal}>
          {problemText.editRefused}
        </Toast>
      )}
    </KeyboardAvoidingView>
  );
}
