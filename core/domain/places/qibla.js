const KAABA = { latitude: 21.4225, longitude: 39.8262 };
const RADIAN = Math.PI / 180;
/** In degrees. Nearer than this, a city's centre says nothing of the way to turn. */
const TOO_NEAR = 0.2;

/**
 * The great circle's bearing to the Kaaba, clockwise from true north.
 * @param {import('./places.js').Place} place
 * @returns {number | null} in whole degrees
 */
export function qiblaFrom({ latitude, longitude }) {
  if (Math.hypot(KAABA.latitude - latitude, KAABA.longitude - longitude) < TOO_NEAR) return null;
  const [from, to, apart] = [latitude, KAABA.latitude, KAABA.longitude - longitude].map(
    (angle) => angle * RADIAN,
  );
  const bearing = Math.atan2(
    Math.sin(apart),
    Math.cos(from) * Math.tan(to) - Math.sin(from) * Math.cos(apart),
  );
  return Math.round(bearing / RADIAN + 360) % 360;
}
