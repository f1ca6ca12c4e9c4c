import { useDeferredValue } from 'react';

/** The end of a long screen, drawn just after the part that is in view.
 * @param {{ children: import('react').ReactNode }} props */
export function BelowFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
