import { Dimensions, PixelRatio, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { weakMapMemoize } from 'reselect';

/** @typedef {typeof light} Palette */

// Names follow Material 3 where it has the role, so that Paper's components read them too.
const light = {
  background: '#F7F3EA',
  // Apple allows its sign-in button only in black and white.
  apple: '#000000',
  onApple: '#FFFFFF',
  surface: '#FFFDF8',
  onSurface: '#1D2622',
  onSurfaceVariant: '#56615A',
  inverseSurface: '#22302A',
  inverseOnSurface: '#F7F3EA',
  inversePrimary: '#9BE0BD',
  outline: '#7C877F',
  outlineVariant: '#E4DECF',
  primary: '#14513C',
  onPrimary: '#FFFDF8',
  primaryContainer: '#DCEBDF',
  primarySoft: '#A5CDB3',
  error: '#9C2F20',
  errorContainer: '#FBE4DE',
  backdrop: 'rgba(12, 18, 16, 0.55)',
  gold: '#7F5D0B',
  goldFill: '#E3BC5C',
  onGoldFill: '#2B2003',
  goldContainer: '#F6EACA',
  panel: '#14513C',
  onPanel: '#FFFDF8',
  goldOnPanel: '#EBCB7B',
};

/** @type {Palette} */
const dark = {
  background: '#0C1210',
  apple: '#FFFFFF',
  onApple: '#000000',
  surface: '#161F1B',
  onSurface: '#E9EEE9',
  onSurfaceVariant: '#A3B0A8',
  inverseSurface: '#DDE6DF',
  inverseOnSurface: '#14201A',
  inversePrimary: '#14513C',
  outline: '#6C7A72',
  outlineVariant: '#26322C',
  primary: '#86D0AB',
  onPrimary: '#06281B',
  primaryContainer: '#20392E',
  primarySoft: '#35604B',
  error: '#FFB4A6',
  errorContainer: '#43201A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  gold: '#E3C171',
  goldFill: '#E3C171',
  onGoldFill: '#2B2003',
  goldContainer: '#282614',
  panel: '#153A2C',
  onPanel: '#F3F6F0',
  goldOnPanel: '#EBCB7B',
};

// Paper's own themes and its `PaperProvider` would each bring its 1.3 MB icon font into the bundle.
export const paperThemes = {
  light: { isV3: true, dark: false, colors: light },
  dark: { isV3: true, dark: true, colors: dark },
};

/** @param {Palette} palette */
export const navigationColors = (palette) => ({
  primary: palette.primary,
  background: palette.background,
  card: palette.surface,
  text: palette.onSurface,
  border: palette.outlineVariant,
  notification: palette.gold,
});

export const DISPLAY_FONT = 'Literata';
export const ICON_FONT = 'icons';
export const TOUCH_SIZE = 48;
export const GUTTER = 14;
export const RADIUS = {
  tight: 6,
  box: 10,
  control: 12,
  card: 16,
  dialog: 20,
  pill: 22,
  arch: 26,
  round: 999,
};
export const DISABLED_LOOK = { opacity: 0.45 };
export const FLOATING_LOOK = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' };
export const PRESSED_LOOK = { opacity: 0.6 };
export const CONTENT_WIDTH = 560;
export const IS_NARROW = Dimensions.get('window').width < 375;

/** The user's text size, where 1 is normal. Layouts use it to wrap sooner. */
export const TEXT_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : PixelRatio.getFontScale();

/** The height of a line of small text. */
export const SMALL_LINE_HEIGHT = 17 * TEXT_SCALE;

/**
 * Phones enlarge text by themselves; browsers leave pixel sizes alone.
 * @param {number} size
 */
export const fontSize = (size, maxScale = Infinity) =>
  Platform.OS === 'web' ? size * Math.min(TEXT_SCALE, maxScale) : size;

export const usePalette = () => (useTheme().dark ? dark : light);

/**
 * Makes a hook that gives the styles for the current theme.
 * @template {StyleSheet.NamedStyles<Styles>} Styles
 * @param {(palette: Palette) => Styles} define
 * @returns {() => Styles}
 */
export function themedStyles(define) {
  const stylesFor = weakMapMemoize((/** @type {Palette} */ palette) =>
    StyleSheet.create(define(palette)),
  );
  return function useStyles() {
    return stylesFor(usePalette());
  };
}

/** A text colour for each name in the palette. */
export const useToneStyles = themedStyles(
  (palette) =>
    /** @type {Record<keyof Palette, { color: string }>} */ (
      Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }]))
    ),
);
