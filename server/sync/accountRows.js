// The SQL for accounts. Each query names one uid, and is one statement: it sees one snapshot, and
// commits whole or not at all.

/**
 * @typedef {object} AccountRow
 * @property {number} seq It rises by one for each page written.
 * @property {number} epoch
 * @property {number} digest
 * @property {number} bytes
 * @property {number} pageCount
 * @property {Uint8Array | null} wrappedKey Null until the first page is written.
 * @property {import('./devices.js').Sightings} sightings
 */
/** @typedef {{ key: string, sealed: Uint8Array }} SealedPage */

/** In one column, since the driver's cost grows with their number. */
const ACCOUNT = `json_build_array(a.seq, a.epoch, a.digest, a.bytes, a.page_count,
  a.last_device, a.last_seen_at, a.other_seen_at) as account, a.wrapped_key`;
const NO_ACCOUNT = [0, 0, 0, 0, 0, '', 0, 0];

/** Pages still to come are counted only for a progress bar, and no further than this. */
const MOST_COUNTED = 1000;

/**
 * @param {Record<string, unknown>} [row]
 * @returns {AccountRow}
 */
function accountOf(row) {
  const [seq, epoch, digest, bytes, pageCount, lastDevice, lastSeenAt, otherSeenAt] =
    /** @type {[number, number, number, number, number, string, number, number]} */ (
      row?.account ?? NO_ACCOUNT
    );
  const wrappedKey = /** @type {Uint8Array | null} */ (row?.wrapped_key ?? null);
  return {
    seq,
    epoch,
    digest,
    bytes,
    pageCount,
    wrappedKey,
    sightings: { lastDevice, lastSeenAt, otherSeenAt },
  };
}

/**
 * @param {Record<string, unknown>[]} rows
 * @returns {SealedPage[]}
 */
const pagesOf = (rows) =>
  rows
    .filter(({ sealed }) => sealed)
    .map(({ key, sealed }) => ({ key: String(key), sealed: /** @type {Uint8Array} */ (sealed) }));

/**
 * Parameters 2 to 4 for `GIVEN_PAGES`. The pages go as one buffer, since the driver would write an
 * array of them out in hex.
 * @param {SealedPage[]} pages
 */
export const packPages = (pages) => [
  pages.map(({ key }) => key),
  pages.map(({ sealed }) => sealed.length),
  Buffer.concat(pages.map(({ sealed }) => sealed)),
];

export const GIVEN_PAGES = `(
  select key, place, substr($4::bytea, (sum(size) over (order by place) - size + 1)::integer, size) as sealed
  from unnest($2::text[], $3::integer[]) with ordinality as listed (key, size, place)
) given`;

/** @param {import('../database/database.js').Database} database */
export const accountRows = ({ query }) => ({
  /**
   * @param {string} uid
   * @param {string[]} keys
   * @param {number} largest A page with more bytes is not fetched.
   */
  async read(uid, keys, largest) {
    const { rows } = await query(
      `select ${ACCOUNT}, p.key, case when octet_length(p.sealed) <= $3 then p.sealed end as sealed
       from accounts a left join pages p on p.uid = $1 and p.key = any($2) where a.uid = $1`,
      [uid, keys, largest],
    );
    const hasTooLarge = rows.some(({ key, sealed }) => key && !sealed);
    return { account: accountOf(rows[0]), pages: pagesOf(rows), hasTooLarge };
  },

  /**
   * The oldest pages written after `since`, until `room` bytes are passed, and any of `alsoKeys`. It
   * steps along the index a page at a time, and so reads none that it does not return.
   * @param {string} uid
   * @param {number} since
   * @param {{ room: number, count: number, alsoKeys: string[] }} limits
   */
  async readSince(uid, since, { room, count, alsoKeys }) {
    const { rows } = await query(
      `with recursive taken (key, sealed, seq, bytes, count) as (
         select null::text, null::bytea, $2::bigint, 0, 0
         union all
         select p.key, p.sealed, p.seq, t.bytes + octet_length(p.sealed), t.count + 1 from taken t,
           lateral (select key, sealed, seq from pages where uid = $1 and seq > t.seq order by seq limit 1) p
         where t.bytes < $3 and t.count < $4
       ), last as (select max(seq) as seq from taken)
       select ${ACCOUNT}, p.key, p.sealed, (select seq from last) as last_seq, (
         select count(*) from (
           select from pages where uid = $1 and seq > (select seq from last) order by seq limit ${MOST_COUNTED}
         ) rest
       ) as remaining
       from accounts a, (
         select key, sealed, seq from taken
         union all
         select key, sealed, seq from pages where uid = $1 and key = any($5) and seq > (select seq from last)
       ) p
       where a.uid = $1 order by p.seq`,
      [uid, since, room, count, alsoKeys],
    );
    return {
      account: accountOf(rows[0]),
      pages: pagesOf(rows),
      lastSeq: Number(rows[0]?.last_seq ?? since),
      remaining: Number(rows[0]?.remaining ?? 0),
    };
  },

  /**
   * Writes only if the account is still as it was read.
   * @param {string} uid
   * @param {AccountRow} before
   * @param {AccountRow} after
   * @param {SealedPage[]} pages
   */
  async write(uid, before, after, pages) {
    const { rows } = await query(
      `with account as (
         insert into accounts as a (uid, epoch, seq, digest, bytes, page_count, wrapped_key)
         values ($1, $6, $7, $8, $9, $10, $11)
         on conflict (uid) do update set seq = $7, digest = $8, bytes = $9, page_count = $10, wrapped_key = $11
           where a.seq = $5 and a.epoch = $6
         returning uid
       ), written as (
         insert into pages (uid, key, seq, sealed)
         select $1, key, $5::bigint + place, sealed from account, ${GIVEN_PAGES}
         on conflict (uid, key) do update set seq = excluded.seq, sealed = excluded.sealed
       )
       select uid from account`,
      [
        uid,
        ...packPages(pages),
        before.seq,
        before.epoch,
        after.seq,
        after.digest,
        after.bytes,
        after.pageCount,
        after.wrappedKey,
      ],
    );
    return rows.length > 0;
  },

  /**
   * @param {string} uid
   * @param {number} epoch
   * @param {string} device
   * @param {number} time
   */
  noteSighting: (uid, epoch, device, time) =>
    query(
      `insert into accounts as a (uid, epoch, seq, digest, bytes, last_device, last_seen_at)
       values ($1, $2, 0, 0, 0, $3, $4)
       on conflict (uid) do update set last_device = $3, last_seen_at = $4,
         other_seen_at = case when a.last_device = $3 then a.other_seen_at else a.last_seen_at end
         where a.epoch = $2`,
      [uid, epoch, device, time],
    ),

  /**
   * Leaves the account's row, with a new epoch and nothing else. It too acts only if the account is
   * as it was read, since it could not see the pages of a push that commits meanwhile.
   * @param {string} uid
   * @param {AccountRow} before
   * @param {number} epoch
   */
  async erase(uid, before, epoch) {
    const { rows } = await query(
      `with account as (
         insert into accounts as a (uid, epoch, seq, digest, bytes) values ($1, $4, 0, 0, 0)
         on conflict (uid) do update set epoch = $4, seq = 0, digest = 0, bytes = 0, page_count = 0,
           wrapped_key = null, last_device = '', last_seen_at = 0, other_seen_at = 0
           where a.seq = $2 and a.epoch = $3
         returning uid
       ), erased as (delete from pages where uid = $1 and exists (select from account))
       select uid from account`,
      [uid, before.seq, before.epoch, epoch],
    );
    return rows.length > 0;
  },
});
