import { useDrawerStatus } from '@react-navigation/drawer';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../components/theme.js';
import { useInert } from '../components/ui/useInert.js';

/** Keeps every screen clear of the status bar and the keyboard.
 * @param {{ children: import('react').ReactNode }} props */
export function Shell({ children }) {
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = usePalette().background;
  const inert = useInert(useDrawerStatus() === 'open');
  return (
    <KeyboardAvoidingView
      {...inert}
      behavior="padding"
      style={{ flex: 1, paddingTop, backgroundColor }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
