/** @import { Day } from '../calendar/days.js' */

/** @typedef {(typeof ASSET_TYPES)[number]} AssetType */
/** @typedef {(typeof PRICE_KEYS)[number]} PriceKey */
/** @typedef {'grams' | 'coins' | 'pieces' | 'TRY' | 'USD' | 'EUR' | 'GBP'} Unit */

/**
 * Numbers are decimal strings.
 * @typedef {object} Asset
 * @property {AssetType} type
 * @property {string} subtype One of `subtypesOf(type)`.
 * @property {string} quantity
 * @property {Day} acquiredOn
 * @property {string} note
 * @property {string} [name] The user's own. A kind with its own price has it in `own`.
 * @property {number} [addedAt] It orders assets of one date.
 * @property {{ name: string, price: string, pricedOn: Day }} [own] For a kind that has no live price.
 */

/**
 * How one unit of an asset is valued: `grams` × `purity` × the price.
 * @typedef {object} AssetKind
 * @property {Unit} unit
 * @property {PriceKey | 'own' | 'lira'} price `own` is typed with the asset.
 * @property {string} [grams] A coin's weight.
 * @property {string} [purity]
 */

export const ASSET_TYPES = /** @type {const} */ ([
  'gold',
  'silver',
  'currency',
  'try',
  'stock',
  'commodity',
]);
export const PRICE_KEYS = /** @type {const} */ ([
  'gold24Gram',
  'silverGram',
  'usd',
  'eur',
  'gbp',
  'platinum',
  'palladium',
]);

export const MAX_ASSETS = 1000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 60;

const PURITY_22K = '0.916';

/** @type {AssetKind} */
const IN_LIRA = { unit: 'TRY', price: 'lira' };

/**
 * @param {string} [purity]
 * @returns {AssetKind}
 */
const byWeight = (purity) => ({ unit: 'grams', price: 'gold24Gram', purity });

/**
 * @param {string} grams
 * @returns {AssetKind}
 */
const coin = (grams) => ({ unit: 'coins', price: 'gold24Gram', grams, purity: PURITY_22K });

/** By type and subtype. The subtypes' names are stored.
 * @type {Record<AssetType, Record<string, AssetKind>>} */
const KINDS = {
  gold: {
    '24k': byWeight(),
    '22k': byWeight(PURITY_22K),
    '18k': byWeight('0.75'),
    '14k': byWeight('0.585'),
    ziynetCeyrek: coin('1.754'),
    ziynetYarim: coin('3.508'),
    ziynetTam: coin('7.016'),
    ziynetGremse: coin('17.540'),
    ziynetBesli: coin('35.080'),
    ataCeyrek: coin('1.804'),
    ataYarim: coin('3.608'),
    ataTam: coin('7.216'),
    ataGremse: coin('18.040'),
    ataBesli: coin('36.080'),
  },
  silver: { silver: { unit: 'grams', price: 'silverGram' } },
  currency: {
    USD: { unit: 'USD', price: 'usd' },
    EUR: { unit: 'EUR', price: 'eur' },
    GBP: { unit: 'GBP', price: 'gbp' },
  },
  try: { try: IN_LIRA, goods: IN_LIRA, receivable: IN_LIRA },
  stock: { stock: { unit: 'pieces', price: 'own' } },
  commodity: {
    platinum: { unit: 'grams', price: 'platinum' },
    palladium: { unit: 'grams', price: 'palladium' },
    other: { unit: 'pieces', price: 'own' },
  },
};

/** @param {AssetType} type */
export const subtypesOf = (type) => Object.keys(KINDS[type]);

/** @param {Pick<Asset, 'type' | 'subtype'>} asset */
export const kindOf = ({ type, subtype }) => KINDS[type][subtype];
