import { StyleSheet, Text as NativeText } from 'react-native';
import glyphs from '../../../assets/icons.json';
import { ICON_FONT, useToneStyles } from '../theme.js';

/** @typedef {keyof typeof glyphs} IconName To add one, see `scripts/assets.js`. */

/** Decoration: whatever holds it carries the spoken name.
 * @param {{ name: IconName, size?: number, tone?: import('./Text.js').Tone, style?: import('react-native').TextStyle }} props */
export function Icon({ name, size = 22, tone = 'onSurfaceVariant', style }) {
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, useToneStyles()[tone], { fontSize: size }, style]}
    >
      {String.fromCodePoint(glyphs[name])}
    </NativeText>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, userSelect: 'none' } });
