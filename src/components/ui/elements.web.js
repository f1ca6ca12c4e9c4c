// Plain DOM elements with React Native's styles. Those of react-native-web each set up layout and
// gesture handlers, which these never use and which took a sixth of the time to open a screen.
import { StyleSheet } from 'react-native';
import './elements.css';
import { usePointerPress } from './usePointerPress.js';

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

/** @type {unknown[]} */
const ACTS_ON_LIFT = ['checkbox', 'tab'];

/**
 * A real button in any role, so the keyboard works it with no help.
 * @param {Omit<Props, 'style'> & {
 *   disabled?: boolean,
 *   style: (state: { pressed: boolean }) => Props['style'],
 *   onPress: (event: import('react').MouseEvent) => void,
 * }} props
 */
export function BareButton({ style, onPress, ...props }) {
  const { pressed, handlers } = usePointerPress(
    onPress,
    !props.disabled && ACTS_ON_LIFT.includes(props.role),
  );
  const Tag = props.role === 'none' ? 'div' : 'button';
  return (
    <Tag
      {...toDom('box button', { ...props, style: style({ pressed }) })}
      aria-disabled={props.disabled || undefined}
      {...handlers}
    />
  );
}
