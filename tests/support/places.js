import { readCities, searchCities } from '@ibadet/core/domain/places/cities.js';
import { districtsOf } from '@ibadet/core/domain/places/districts.js';
import { centreOf } from '@ibadet/core/domain/places/places.js';

export const CITIES = readCities();

export const cityNamed = (name) => searchCities(CITIES, name).value[0];

export const districtNamed = (plate, name) =>
  districtsOf(centreOf(plate)).find((district) => district.name === name);
