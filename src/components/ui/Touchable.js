import { createContext, useContext, useId } from 'react';
import { Platform, Pressable } from 'react-native';
import { DISABLED_LOOK, PRESSED_LOOK } from '../theme.js';
import { isAimedAt } from './doubleTaps.js';

/**
 * @import { ComponentProps } from 'react'
 * @import { StyleProp, ViewStyle } from 'react-native'
 */

/** Tells whether the pointer is swiping, which must not also press what lies beneath it. */
export const IsSwipingContext = createContext(/** @type {() => boolean} */ (() => false));

/**
 * The base of every control.
 * @param {Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>, pressedLook?: ViewStyle, onPress: () => void }} props
 */
export function Touchable({
  role = 'button',
  style,
  pressedLook = PRESSED_LOOK,
  onPress,
  ...props
}) {
  const isSwiping = useContext(IsSwipingContext);
  // A button that changes its name, as "İleri" does to "Başla", has become another control.
  const control = useId() + props['aria-label']?.split(',')[0];

  /**
   * react-native-web answers the space bar only on buttons.
   * @param {KeyboardEvent} event
   */
  function onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !props.disabled) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={(event) => !isSwiping() && isAimedAt(control, event) && onPress()}
      style={({ pressed }) => [style, pressed && pressedLook, props.disabled && DISABLED_LOOK]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
