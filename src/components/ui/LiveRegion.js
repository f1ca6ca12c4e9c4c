import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * Has a screen reader speak `message` without moving its focus. Browsers do that for `aria-live`,
 * which iOS ignores, so phones are told outright.
 * @param {import('react-native').ViewProps & { message: string, kind: 'alert' | 'status' | 'change' }} props
 *   An `alert` or `status` is spoken as it appears, and a `change` only once the message differs.
 */
export function LiveRegion({ message, kind, ...props }) {
  const spoken = useRef(kind === 'change' ? message : '');
  useEffect(() => {
    if (Platform.OS !== 'web' && message !== spoken.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    spoken.current = message;
  }, [message]);

  return (
    <View
      {...(kind !== 'change' && { role: kind, accessible: true })}
      {...(Platform.OS === 'web' && { 'aria-live': kind === 'alert' ? 'assertive' : 'polite' })}
      {...props}
    />
  );
}
