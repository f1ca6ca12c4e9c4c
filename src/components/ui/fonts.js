import { DISPLAY_FONT } from '../../theme.js';
import { ICON_FONT } from './Icon.js';

export const FONTS = { [DISPLAY_FONT]: require('../../../assets/literata.ttf'), ...ICON_FONT };
