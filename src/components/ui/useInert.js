import { useDeferredValue } from 'react';
import { Platform } from 'react-native';

/** The props that keep a browser's keyboard out of what lies behind something else. They come just
 * after what covers it is drawn, since they restyle all of it, and go at once.
 * @param {boolean} isBehind */
export function useInert(isBehind) {
  const wasBehind = useDeferredValue(isBehind);
  return Platform.OS === 'web' && { inert: isBehind && wasBehind };
}
