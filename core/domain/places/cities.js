// It is loaded only when a city abroad is searched for.
import { fold, tidy } from '../input/typedInput.js';
import { CITY_LIST } from './cityList.js';
import { ABROAD } from './places.js';

/** @import { Place } from './places.js' */

const [SHORTEST_QUERY, LONGEST_QUERY, MOST_MATCHES] = [2, 100, 6];

/** The letters that carry no separate accent. @type {Record<string, string>} */
const PLAIN = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', æ: 'ae', œ: 'oe', ə: 'e' };

/**
 * Plain lower-case words. Lines and commas are kept.
 * @param {string} text
 */
const searchForm = (text) =>
  fold(text)
    .replace(/[ßøłđðæœə]/g, (letter) => PLAIN[letter])
    .replace(/['’‘ʻʼ]/g, '')
    .replace(/[^\w,\n]+/g, ' ');

/**
 * Germans write ö as "oe" where a keyboard lacks it.
 * @param {string} text
 */
const withoutUmlautE = (text) => text.replace(/([aou])e/g, '$1');

/** @returns {{ place: Place, names: string[], country: string }[]} */
export function readCities() {
  // Folded in one piece, since each call crosses into native code on Hermes.
  const foldedLines = searchForm(CITY_LIST).split('\n');
  let [code, region, zone, country] = ['', '', '', ''];
  return CITY_LIST.split('\n').flatMap((line, index) => {
    const [fields, folded] = [line.split(','), foldedLines[index].split(',')];
    if (line.startsWith('#')) {
      [code, region, zone, country] = [fields[0].slice(1), fields[1], fields[2], folded[1]];
      return [];
    }
    const [name, latitude, longitude] = fields;
    const place = {
      city: ABROAD,
      name,
      region,
      country: code,
      latitude: Number(latitude),
      longitude: Number(longitude),
      zone,
    };
    return { place, names: [folded[0], ...folded.slice(3)].map((words) => words.trim()), country };
  });
}

/** @typedef {ReturnType<typeof readCities>} Cities */

/** From the best kind of match to the worst. @type {((city: Cities[number], query: string) => boolean)[]} */
const MATCHES = [
  ({ names }, query) => names.includes(query),
  ({ names, country }, query) => names.some((name) => `${name} ${country}`.startsWith(query)),
  ({ names, country }, query) => names.some((name) => ` ${country} ${name}`.includes(` ${query}`)),
];

/**
 * @param {Cities} cities
 * @param {string} typed
 * @returns {import('../input/typedInput.js').Parsed<Place[], 'short' | 'none'>}
 */
export function searchCities(cities, typed) {
  const query = tidy(searchForm(tidy(typed.slice(0, LONGEST_QUERY))).replace(/,/g, ' '));
  if (query.length < SHORTEST_QUERY) return { cause: 'short' };
  /** @type {Set<Place>} */
  const found = new Set();
  for (const spelling of new Set([query, withoutUmlautE(query)]))
    for (const matches of MATCHES)
      for (const city of cities)
        if (found.size < MOST_MATCHES && matches(city, spelling)) found.add(city.place);
  return found.size > 0 ? { value: [...found] } : { cause: 'none' };
}
