/** The screens that the menu lists, in its order. */
export const ROUTE_ICONS = /** @type {const} */ ({
  Today: 'mosque-outline',
  Calendar: 'calendar-month-outline',
  Debt: 'history',
  Fasting: 'moon-waning-crescent',
  Settings: 'cog-outline',
  Guide: 'book-open-page-variant-outline',
});
