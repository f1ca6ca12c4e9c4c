// Plain DOM elements with React Native's styles. Those of react-native-web each set up layout and
// gesture handlers, which these never use and which took a sixth of the time to open a screen.
import { startTransition, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import './elements.css';

/**
 * @import { StyleProp, TextStyle } from 'react-native'
 * @typedef {Omit<import('react').HTMLAttributes<HTMLElement>, 'style'>} DomProps
 * @typedef {{ accessible?: boolean, allowFontScaling?: boolean, maxFontSizeMultiplier?: number }} PhoneProps
 * @typedef {DomProps & PhoneProps & { style?: StyleProp<TextStyle> }} Props
 */

/** In react-native-web, `StyleSheet` is also a function, which gives the classes and the inline style. */
const compile =
  /** @type {(style: Props['style']) => [string, import('react').CSSProperties | null]} */ (
    /** @type {unknown} */ (StyleSheet)
  );

/** @param {string} baseClass @param {Props} props */
function toDom(baseClass, props) {
  const { style, accessible, allowFontScaling, maxFontSizeMultiplier, ...dom } = props;
  const [classes, inline] = compile(style);
  return { ...dom, className: `${baseClass} ${classes}`, style: inline ?? undefined };
}

/** @param {Props} props */
export const Box = (props) => <div {...toDom('box', props)} />;

/** @param {Props} props */
export const BareText = (props) => (
  <span aria-level={props.role === 'heading' ? 1 : undefined} {...toDom('text', props)} />
);

/** As on a phone, these act as the finger lifts, which is a frame or two before the click.
 * @type {unknown[]} */
const ACTS_ON_LIFT = ['checkbox', 'tab'];

/** @param {import('react').PointerEvent} event */
function isWithinTarget({ currentTarget, clientX: x, clientY: y }) {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/**
 * A real button in any role, so the keyboard works it with no help.
 * @param {Omit<Props, 'style'> & {
 *   disabled?: boolean,
 *   style: (state: { pressed: boolean }) => Props['style'],
 *   onPress: (event: import('react').MouseEvent) => void,
 * }} props
 */
export function BareButton({ style, onPress, ...props }) {
  const [pressed, setPressed] = useState(false);
  const touch = useRef(/** @type {'down' | 'acted' | null} */ (null));
  // The pressed look never holds up what the tap does.
  const showPressed = (/** @type {boolean} */ isDown) => startTransition(() => setPressed(isDown));
  const Tag = props.role === 'none' ? 'div' : 'button';

  /** @param {import('react').PointerEvent} event */
  function release(event) {
    showPressed(false);
    if (event.type !== 'pointerup' || event.pointerType !== 'touch' || touch.current !== 'down')
      return;
    if (props.disabled || !ACTS_ON_LIFT.includes(props.role) || !isWithinTarget(event)) return;
    touch.current = 'acted';
    onPress(event);
  }

  return (
    <Tag
      {...toDom('box button', { ...props, style: style({ pressed }) })}
      aria-disabled={props.disabled || undefined}
      onPointerDown={() => {
        touch.current = 'down';
        showPressed(true);
      }}
      onPointerUp={release}
      onPointerLeave={release}
      // The lift has acted, so the click that would follow is called off.
      onTouchEnd={(event) =>
        touch.current === 'acted' && event.cancelable && event.preventDefault()
      }
      onClick={onPress}
    />
  );
}
