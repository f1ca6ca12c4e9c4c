import { addNetworkStateListener } from 'expo-network';

/**
 * Android also reports each change in a connection's quality, which is no reason to try again.
 * @param {() => void} listener
 */
export function onOnline(listener) {
  let wasReachable = false;
  const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasReachable) listener();
    wasReachable = isInternetReachable;
  });
  return () => subscription.remove();
}
