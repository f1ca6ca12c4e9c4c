// The SQL for accounts. Each query names one uid, and is one statement: it sees one snapshot, and
// commits whole or not at all.

/** `seq` rises by one for each page written. @typedef {{ seq: number, epoch: number, digest: number, bytes: number }} AccountRow */
/** @typedef {{ key: string, body: string }} PageRow */

const ACCOUNT = 'a.seq, a.epoch, a.digest, a.bytes';

/** One driver gives a bigint as a string. @param {Record<string, unknown>} [row] @returns {AccountRow} */
const accountOf = (row) => ({
  seq: Number(row?.seq ?? 0),
  epoch: Number(row?.epoch ?? 0),
  digest: Number(row?.digest ?? 0),
  bytes: Number(row?.bytes ?? 0),
});

/** @param {Record<string, unknown>[]} rows */
const pagesOf = (rows) =>
  rows
    .filter(({ key }) => key)
    .map(({ key, body, page_seq }) => ({
      key: String(key),
      body: String(body),
      seq: Number(page_seq),
    }));

/** @param {import('../database/database.js').Database} database */
export const accountRows = ({ query }) => ({
  /** @param {string} uid @param {string[]} keys */
  async read(uid, keys) {
    const { rows } = await query(
      `select ${ACCOUNT}, p.key, p.body from accounts a
       left join pages p on p.uid = $1 and p.key = any($2) where a.uid = $1`,
      [uid, keys],
    );
    return { account: accountOf(rows[0]), pages: pagesOf(rows) };
  },

  /** The oldest pages written after `since`, until `room` bytes are passed, and any of `alsoKeys`.
   * @param {string} uid @param {number} since @param {{ room: number, count: number, alsoKeys: string[] }} limits */
  async readSince(uid, since, { room, count, alsoKeys }) {
    const { rows } = await query(
      `select ${ACCOUNT}, p.key, p.body, p.seq as page_seq, p.is_next, p.total from accounts a
       left join (
         select key, body, seq, count(*) over () as total,
           sum(octet_length(body)) over earlier - octet_length(body) < $3 and row_number() over earlier <= $4 as is_next
         from pages where uid = $1 and seq > $2 window earlier as (order by seq)
       ) p on p.is_next or p.key = any($5)
       where a.uid = $1 order by p.seq`,
      [uid, since, room, count, alsoKeys],
    );
    const next = pagesOf(rows.filter((row) => row.is_next));
    return {
      account: accountOf(rows[0]),
      pages: pagesOf(rows),
      lastSeq: next.at(-1)?.seq,
      remaining: Number(rows[0]?.total ?? 0) - next.length,
    };
  },

  /** Writes only if the account is still as it was read.
   * @param {string} uid @param {AccountRow} before @param {AccountRow} after @param {PageRow[]} pages */
  async write(uid, before, after, pages) {
    const { rows } = await query(
      `with account as (
         insert into accounts as a values ($1, $4, $3, $5, $6)
         on conflict (uid) do update set seq = $4, digest = $5, bytes = $6 where a.seq = $2 and a.epoch = $3
         returning uid
       ), written as (
         insert into pages
         select $1, key, $2::bigint + place, body
         from account, unnest($7::text[], $8::text[]) with ordinality as given (key, body, place)
         on conflict (uid, key) do update set seq = excluded.seq, body = excluded.body
       )
       select uid from account`,
      [
        uid,
        before.seq,
        before.epoch,
        after.seq,
        after.digest,
        after.bytes,
        pages.map(({ key }) => key),
        pages.map(({ body }) => body),
      ],
    );
    return rows.length > 0;
  },

  /** Leaves the account's row, with a new epoch and nothing else. It too acts only if the account is
   * as it was read, since it could not see the pages of a push that commits meanwhile.
   * @param {string} uid @param {AccountRow} before @param {number} epoch */
  async erase(uid, before, epoch) {
    const { rows } = await query(
      `with account as (
         insert into accounts as a values ($1, 0, $4, 0, 0)
         on conflict (uid) do update set seq = 0, epoch = $4, digest = 0, bytes = 0 where a.seq = $2 and a.epoch = $3
         returning uid
       ), erased as (delete from pages where uid = $1 and exists (select from account))
       select uid from account`,
      [uid, before.seq, before.epoch, epoch],
    );
    return rows.length > 0;
  },
});
