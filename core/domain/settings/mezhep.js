// All that differs between the two schools. Zakat, fasting and the prayer times do not.
import { BIT, DUE_PRAYERS, TIMES } from '../prayer/prayers.js';

/** @typedef {(typeof MEZHEPS)[number]} Mezhep */

export const MEZHEPS = /** @type {const} */ (['hanafi', 'shafii']);

/**
 * The most days that menstruation and postnatal bleeding can last. The Hanafi ones are Diyanet's
 * (kurul.diyanet.gov.tr/Cevap-Ara/112); the Shafii ones are from secondary sources.
 */
export const PERIOD_LIMITS = {
  hanafi: { period: 10, postnatal: 40 },
  shafii: { period: 15, postnatal: 60 },
};

/**
 * Vitir is vacip to Hanafis, and a sünnet to Shafiis.
 * @param {Mezhep} mezhep
 * @returns {readonly import('../prayer/prayers.js').DuePrayer[]}
 */
export const prayersDueIn = (mezhep) => (mezhep === 'shafii' ? TIMES : DUE_PRAYERS);

/** @param {Mezhep} mezhep */
export const partsWaivedIn = (mezhep) => (mezhep === 'shafii' ? BIT.vitir : 0);
