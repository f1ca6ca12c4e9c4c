import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

const MINUTE = 60_000;

/** Loads the journal, then keeps it in step with the clock, the foreground and other tabs.
 * @param {import('./createStore.js').Store} store */
export function useLifecycle({ actions, clock }) {
  useEffect(() => void actions.load(), [actions]);

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    // Every minute rather than at midnight: the clock or the time zone may be changed meanwhile.
    (function tick() {
      actions.readClock();
      timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    })();
    return () => clearTimeout(timer);
  }, [actions, clock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      actions.readClock();
      actions.save();
    });
    return () => subscription.remove();
  }, [actions]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    /** @param {StorageEvent} event */
    const reread = ({ key }) => key && actions.reread(key);
    window.addEventListener('storage', reread);
    return () => window.removeEventListener('storage', reread);
  }, [actions]);
}
