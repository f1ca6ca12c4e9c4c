import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { paperThemes } from '../components/theme.js';
import { FONTS } from '../components/ui/fonts.js';
import { LockGate } from '../screens/lock/LockGate.js';
import { RecoveryScreen } from '../screens/problems/RecoveryScreen.js';
import { StartupScreen } from '../screens/problems/StartupScreen.js';
import { StoreContext, useSelect } from '../store/hooks.js';
import { selectTheme } from '../store/subjects/settings.js';
import { Routes } from './Routes.js';

/** @param {{ store: import('../store/createStore.js').Store }} props */
export function App({ store }) {
  useEffect(() => store.start(), [store]);
  return (
    <StoreContext value={store}>
      <SafeAreaProvider>
        <ThemedApp />
      </SafeAreaProvider>
    </StoreContext>
  );
}

function ThemedApp() {
  const choice = useSelect(selectTheme);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const isRead = useSelect((state) => state.status === 'ready');
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [recovered, setRecovered] = useState(false);

  return (
    <ThemeProvider theme={isDark ? paperThemes.dark : paperThemes.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LockGate>
        <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={() => setRecovered(true)}>
          {isRead && (fontsLoaded || fontError) ? (
            <Routes startAtHome={recovered} />
          ) : (
            <StartupScreen />
          )}
        </ErrorBoundary>
      </LockGate>
    </ThemeProvider>
  );
}
