// It is loaded only where a district is chosen.
import { DISTRICT_LIST } from './districtList.js';

/** @import { Place } from './places.js' */

/**
 * @param {Place} centre The province's.
 * @returns {Place[]}
 */
export const districtsOf = (centre) =>
  DISTRICT_LIST.split('\n')
    .filter((line) => line.startsWith(centre.city))
    .map((line) => {
      const [, name, latitude, longitude] = line.split(',');
      return {
        ...centre,
        name,
        region: centre.name,
        latitude: Number(latitude),
        longitude: Number(longitude),
      };
    });
