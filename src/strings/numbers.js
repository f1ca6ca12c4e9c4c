/** @param {number | string} count */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, '.');

export const NO_FIGURE = '—';

/** @param {number | null} percent */
export const formatPercent = (percent) => (percent === null ? NO_FIGURE : `%${percent}`);
