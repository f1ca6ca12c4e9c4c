// The three elements that screens are drawn with. The web build takes elements.web.js in this file's place.
import { Pressable, Text, View } from 'react-native';

/** A view that is never measured. For `onLayout`, use React Native's own.
 * @typedef {Omit<import('react-native').ViewProps, 'onLayout'>} BoxProps */

export const Box = /** @type {import('react').ComponentType<BoxProps>} */ (View);
export const BareText = Text;
export const BareButton = Pressable;
