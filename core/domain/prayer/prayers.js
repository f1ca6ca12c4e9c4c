import { isFriday } from '../calendar/days.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Marks } from '../entries/entries.js'
 * @import { Gender } from '../settings/preferences.js'
 */

/** @typedef {(typeof TIMES)[number]} Time */
/** @typedef {(typeof DUE_PRAYERS)[number]} DuePrayer */
/** @typedef {keyof typeof BIT} PartId */
/** @typedef {'farz' | 'vacip' | 'sunnah'} Rank */
/** @typedef {number} Ticks The parts prayed on one day: a sum of `BIT` values. */

/**
 * One toggle on a prayer card.
 * @typedef {object} Part
 * @property {PartId} id
 * @property {Rank} rank
 * @property {number} rakats
 * @property {Ticks} shownFor It looks ticked when any of these is.
 */

export const TIMES = /** @type {const} */ (['sabah', 'ogle', 'ikindi', 'aksam', 'yatsi']);

/** The prayers that are owed when missed. */
export const DUE_PRAYERS = /** @type {const} */ ([...TIMES, 'vitir']);

/** The parts' names are stored, as the names of their fields. */
export const BIT = {
  sabahSunnah: 0x1,
  sabahFarz: 0x2,
  ogleFirstSunnah: 0x10,
  ogleFarz: 0x20,
  ogleLastSunnah: 0x40,
  cuma: 0x80,
  ikindiSunnah: 0x100,
  ikindiFarz: 0x200,
  aksamFarz: 0x2000,
  aksamSunnah: 0x4000,
  yatsiFirstSunnah: 0x10000,
  yatsiFarz: 0x20000,
  yatsiLastSunnah: 0x40000,
  vitir: 0x80000,
};

export const ALL_PARTS = Object.values(BIT).reduce((all, bit) => all | bit);
export const NOON_FARZ = BIT.ogleFarz | BIT.cuma;

/** The ticks that settle each prayer, in the order of `DUE_PRAYERS`. */
export const SETTLED_BY = [
  BIT.sabahFarz,
  NOON_FARZ,
  BIT.ikindiFarz,
  BIT.aksamFarz,
  BIT.yatsiFarz,
  BIT.vitir,
];

/**
 * @param {PartId} id
 * @param {Rank} rank
 * @param {number} rakats
 * @returns {Part}
 */
const part = (id, rank, rakats, shownFor = BIT[id]) => ({ id, rank, rakats, shownFor });

/** @type {Record<Time, Part[]>} */
const PARTS = {
  sabah: [part('sabahSunnah', 'sunnah', 2), part('sabahFarz', 'farz', 2)],
  ogle: [
    part('ogleFirstSunnah', 'sunnah', 4),
    // Where Cuma is not offered, a recorded one shows as the öğle farz.
    part('ogleFarz', 'farz', 4, NOON_FARZ),
    part('ogleLastSunnah', 'sunnah', 2),
  ],
  ikindi: [part('ikindiSunnah', 'sunnah', 4), part('ikindiFarz', 'farz', 4)],
  aksam: [part('aksamFarz', 'farz', 3), part('aksamSunnah', 'sunnah', 2)],
  yatsi: [
    part('yatsiFirstSunnah', 'sunnah', 4),
    part('yatsiFarz', 'farz', 4),
    part('yatsiLastSunnah', 'sunnah', 2),
    part('vitir', 'vacip', 3),
  ],
};

const CUMA_PARTS = [PARTS.ogle[0], part('cuma', 'farz', 2), part('ogleLastSunnah', 'sunnah', 4)];
const CUMA_PARTS_AFTER_OGLE = [CUMA_PARTS[0], CUMA_PARTS[1], PARTS.ogle[2]];

/** The quieter toggle with which a man records öğle in place of Cuma. */
export const OGLE_INSTEAD_OF_CUMA = part('ogleFarz', 'farz', 4);

/**
 * @param {Day} day
 * @param {Gender | null} gender
 */
export const offersCuma = (day, gender) => gender === 'male' && isFriday(day);

/**
 * A prayer time's parts, in the order prayed.
 * @param {Time} time
 * @param {Ticks} ticks
 * @param {boolean} withCuma
 */
export function partsOf(time, ticks, withCuma) {
  if (time !== 'ogle' || !withCuma) return PARTS[time];
  return ticks & BIT.ogleFarz ? CUMA_PARTS_AFTER_OGLE : CUMA_PARTS;
}

/**
 * One prayer time's share of a day's ticks.
 * @param {Ticks} ticks
 * @param {Time} time
 */
export const ticksAt = (ticks, time) =>
  PARTS[time].reduce((share, { shownFor }) => share | (ticks & shownFor), 0);

/**
 * @param {Ticks} ticks
 * @param {Part} target
 */
export const isTicked = (ticks, target) => (ticks & target.shownFor) !== 0;

/**
 * @param {Ticks} ticks
 * @param {Part} target
 * @param {boolean} ticked
 * @returns {Ticks}
 */
export function withPart(ticks, target, ticked) {
  if (!ticked) return ticks & ~target.shownFor;
  const bit = BIT[target.id];
  // Cuma and the öğle farz exclude each other.
  return (bit & NOON_FARZ ? ticks & ~NOON_FARZ : ticks) | bit;
}

/**
 * Adds whichever of the five farz and vitir are still open.
 * @param {Ticks} ticks
 * @param {boolean} withCuma
 * @returns {Ticks}
 */
export function withAllDue(ticks, withCuma) {
  const noon = withCuma ? BIT.cuma : BIT.ogleFarz;
  return SETTLED_BY.reduce(
    (all, bits) => (all & bits ? all : all | (bits === NOON_FARZ ? noon : bits)),
    ticks,
  );
}

export const SUNNAH_PARTS = ALL_PARTS & ~SETTLED_BY.reduce((all, bits) => all | bits);

/**
 * What a day still lacks of its farz and vitir, or of all its parts. It leaves out those in `skipped`.
 * @param {Ticks} ticks
 * @param {{ withCuma: boolean, withSunnahs: boolean, skipped: Ticks }} options
 */
export const partsToAdd = (ticks, { withCuma, withSunnahs, skipped }) =>
  (withAllDue(ticks, withCuma) | (withSunnahs ? SUNNAH_PARTS : 0)) & ~ticks & ~skipped;

/**
 * @param {Ticks} ticks
 * @param {DuePrayer} prayer
 */
export const isPrayed = (ticks, prayer) => (ticks & SETTLED_BY[DUE_PRAYERS.indexOf(prayer)]) !== 0;

/**
 * @param {Ticks} ticks
 * @returns {number} 0–5
 */
export const countPrayedTimes = (ticks) => TIMES.filter((time) => isPrayed(ticks, time)).length;

/**
 * The parts that cannot be owed: those prayed, exempt or not counted, and all of a day that cannot be read.
 * @param {Marks} entry
 * @returns {Ticks}
 */
export const settledParts = ({ ticks, exemptParts, uncountedParts, unreadable }) =>
  unreadable ? ALL_PARTS : ticks | exemptParts | uncountedParts;

/**
 * @param {Day} day
 * @param {Day | null} trackingStart
 * @param {Day} today
 */
export const isTrackedAndOver = (day, trackingStart, today) =>
  trackingStart !== null && day >= trackingStart && day < today;
