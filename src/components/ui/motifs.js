/**
 * An eight-pointed star, as an SVG path.
 * @param {number} x
 * @param {number} y
 * @param {number} radius
 */
export function starPath(x, y, radius) {
  const points = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 ? radius * 0.765 : radius;
    const angle = (index * Math.PI) / 8;
    return `${(x + reach * Math.sin(angle)).toFixed(2)} ${(y - reach * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** A mihrab arch that fills a box of 200 × 240. */
export const ARCH_PATH = 'M0 240V118C0 58 62 38 100 0C138 38 200 58 200 118V240Z';
