import { useDrawerStatus } from '@react-navigation/drawer';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme.js';

/** Keeps every screen clear of the status bar and the keyboard.
 * @param {{ children: import('react').ReactNode }} props */
export function Shell({ children }) {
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
      {children}
    </KeyboardAvoidingView>
  );
}
