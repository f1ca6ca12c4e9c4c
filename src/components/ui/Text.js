import { StyleSheet, Text as NativeText } from 'react-native';
import { DISPLAY_FONT, fontSize, useToneStyles } from '../theme.js';

/** @typedef {keyof import('../theme.js').Palette} Tone */

/** Seven calendar cells share the screen's width, and a figure is large already. */
const LIMITED_SCALE = 1.5;

/** Nine digits and their kuruş must stay on one line. */
const SUM_SCALE = 1.2;

/** @param {string} variant */
function maxScaleOf(variant) {
  if (variant === 'sum') return SUM_SCALE;
  return variant === 'figure' || variant.startsWith('cell') ? LIMITED_SCALE : undefined;
}

/** @param {import('react-native').TextProps & { variant?: keyof typeof variants, tone?: Tone }} props */
export function Text({ variant = 'body', tone = 'onSurface', style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[variants[variant], useToneStyles()[tone], style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  figure: { fontFamily: DISPLAY_FONT, fontSize: fontSize(34, LIMITED_SCALE) },
  count: { fontFamily: DISPLAY_FONT, fontSize: fontSize(25) },
  sum: { fontFamily: DISPLAY_FONT, fontSize: fontSize(26, SUM_SCALE) },
  title: { fontFamily: DISPLAY_FONT, fontSize: fontSize(21) },
  subtitle: { fontFamily: DISPLAY_FONT, fontSize: fontSize(18) },
  heading: { fontFamily: DISPLAY_FONT, fontSize: fontSize(16) },
  lead: { fontSize: fontSize(16), lineHeight: fontSize(24) },
  body: { fontSize: fontSize(15) },
  label: { fontSize: fontSize(15), fontWeight: '600' },
  smallLabel: { fontSize: fontSize(13), fontWeight: '600' },
  small: { fontSize: fontSize(13) },
  tiny: { fontSize: fontSize(11.5) },
  micro: { fontSize: fontSize(11), letterSpacing: -0.1 },
  cellDate: { fontSize: fontSize(15, LIMITED_SCALE), fontWeight: '600' },
  cellWeekday: { fontSize: fontSize(12, LIMITED_SCALE), fontWeight: '600' },
  cellHijri: { fontSize: fontSize(12, LIMITED_SCALE) },
});
