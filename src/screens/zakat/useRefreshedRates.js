import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useZakatActions } from './useZakat.js';

/** Asks for prices whenever the screen comes to the front, also with the app. Nothing waits for them.
 * @returns {'asking' | 'done' | 'failed'} */
export function useRefreshedRates() {
  const { refreshRates } = useZakatActions();
  const [progress, setProgress] = useState(/** @type {'asking' | 'done' | 'failed'} */ ('asking'));
  useFocusEffect(
    useCallback(() => {
      const refresh = () =>
        refreshRates().then((succeeded) => setProgress(succeeded ? 'done' : 'failed'));
      refresh();
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && refresh(),
      );
      return () => subscription.remove();
    }, [refreshRates]),
  );
  return progress;
}
