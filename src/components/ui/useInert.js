import { useDeferredValue } from 'react';
import { Platform } from 'react-native';

/** The props that keep a browser's Tab key out of a view that lies behind another. Setting `inert`
 * restyles the whole view, so that waits until the one in front is drawn.
 * @param {boolean} isBehind */
export function useInert(isBehind) {
  const wasBehind = useDeferredValue(isBehind);
  return Platform.OS === 'web' && { inert: isBehind && wasBehind };
}
