import { searchCities } from '@ibadet/core/domain/places/cities.js';
import { centreOf } from '@ibadet/core/domain/places/places.js';
import { qiblaFrom } from '@ibadet/core/domain/places/qibla.js';
import { placeText } from '../../../src/strings/places.js';
import { CITIES, cityNamed } from '../../support/places.js';

test.each([
  ...['koln', 'KÖLN', ' Köln ', 'koeln', 'Ko\u0308ln', 'Köln, Almanya', 'almanya koln'].map(
    (typed) => [typed, 'Köln, Almanya'],
  ),
  ...['munih', 'MÜNİH', 'Munich', 'muenchen'].map((typed) => [typed, 'München, Almanya']),
  ['wien', 'Viyana, Avusturya'],
  ['tromso', 'Tromsø, Norveç'],
  ['mecca', 'Mekke, Suudi Arabistan'],
  ['york', 'York, Birleşik Krallık'],
])('%j finds %s first', (typed, name) => expect(placeText.fullName(cityNamed(typed))).toBe(name));

test.each([
  ['', 'short'],
  ['k', 'short'],
  ['.*', 'short'],
  ['qqqq', 'none'],
  ['a'.repeat(100_000), 'none'],
])('a query that finds nothing says why (%#)', (typed, cause) =>
  expect(searchCities(CITIES, typed)).toEqual({ cause }),
);

test('every city is found by its name and country', () => {
  const unfound = CITIES.filter(
    ({ place }) => !searchCities(CITIES, placeText.fullName(place)).value?.includes(place),
  );
  expect(unfound.map(({ place }) => place.name)).toEqual([]);
});

test.each([
  ['New York', { latitude: 40.7128, longitude: -74.0059 }, 58],
  ['London', { latitude: 51.5074, longitude: -0.1278 }, 119],
  ['Sydney', { latitude: -33.8688, longitude: 151.2093 }, 277],
  ['İstanbul', centreOf('34'), 152],
  ['Mekke', cityNamed('Mekke'), null],
])('the kıble from %s', (_, place, degrees) => expect(qiblaFrom(place)).toBe(degrees));
