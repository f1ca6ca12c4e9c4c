import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../../assets/icons.json';
import { usePalette } from '../../theme.js';

/** @typedef {keyof typeof glyphs} IconName To add one, see `scripts/assets.js`. */

const Glyph = createIconSet(glyphs, 'icons', require('../../../assets/icons.ttf'));

export const ICON_FONT = Glyph.font;

/** Decoration: whatever holds it carries the spoken name.
 * @param {{ name: IconName, size?: number, tone?: import('./Text.js').Tone }} props */
export function Icon({ name, size = 22, tone = 'onSurfaceVariant' }) {
  return <Glyph name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
