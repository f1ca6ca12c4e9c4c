import { createContext, useContext, useMemo } from 'react';
import { Platform, Pressable } from 'react-native';
import { DISABLED_LOOK, PRESSED_LOOK } from '../theme.js';
import { judgeTap, newControl } from './doubleTaps.js';

/**
 * @import { ComponentProps } from 'react'
 * @import { StyleProp, ViewStyle } from 'react-native'
 */

/** Names the screen or dialog that a control is on. */
export const LayerContext = createContext('');

/** It is asked at each press, and can drop it: during a swipe, or when controls have just moved. */
export const DropsPressContext = createContext(/** @type {() => boolean} */ (() => false));

/** The `onRepeat` of a control on which a double tap is one tap. */
export const ignoreRepeat = () => {};

/**
 * The base of every control.
 * @param {Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>, pressedLook?: ViewStyle, onPress: () => void, onRepeat?: () => void }} props
 *   `onRepeat` takes the second half of a double tap, where that must not undo the first.
 */
export function Touchable({
  role = 'button',
  style,
  pressedLook = PRESSED_LOOK,
  onPress,
  onRepeat = onPress,
  ...props
}) {
  const dropsPress = useContext(DropsPressContext);
  const layer = useContext(LayerContext);
  // A button that changes its name, as "İleri" does to "Başla", has become another control.
  const name = props['aria-label']?.split(',')[0];
  const control = useMemo(() => newControl(layer, name), [layer, name]);

  /** @param {import('react-native').GestureResponderEvent} event */
  function press(event) {
    const verdict = dropsPress() ? 'stray' : judgeTap(control, event);
    if (verdict !== 'stray') (verdict === 'repeat' ? onRepeat : onPress)();
  }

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
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedLook, props.disabled && DISABLED_LOOK]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
