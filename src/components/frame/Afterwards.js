import { useDeferredValue } from 'react';

/** Drawn and redrawn just after the rest of its screen: for what lies below the fold, or can wait a frame.
 * @param {{ children: import('react').ReactNode }} props */
export function Afterwards({ children }) {
  return useDeferredValue(children, null);
}
