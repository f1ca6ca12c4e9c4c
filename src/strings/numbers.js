/** @param {number | string} count */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, '.');
