import { createContext, useContext } from 'react';
import { Platform, Pressable } from 'react-native';
import { DISABLED_LOOK, PRESSED_LOOK } from '../../theme.js';

/**
 * @import { ComponentProps } from 'react'
 * @import { StyleProp, ViewStyle } from 'react-native'
 */

/** Tells whether the pointer is swiping, which must not also press what lies beneath it. */
export const IsSwipingContext = createContext(/** @type {() => boolean} */ (() => false));

/**
 * The base of every control.
 * @param {Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>, onPress: () => void }} props
 */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  const isSwiping = useContext(IsSwipingContext);

  /** react-native-web answers the space bar only on buttons. @param {KeyboardEvent} event */
  function onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !props.disabled) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => isSwiping() || onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_LOOK, props.disabled && DISABLED_LOOK]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
