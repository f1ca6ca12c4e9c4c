import { DISPLAY_FONT, ICON_FONT } from '../theme.js';

export const FONTS = {
  [DISPLAY_FONT]: require('../../../assets/literata.ttf'),
  [ICON_FONT]: require('../../../assets/icons.ttf'),
};
