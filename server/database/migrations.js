/** In order. One that has been released is never changed. */
export const MIGRATIONS = [
  `create table rates (
     only_row boolean primary key default true check (only_row),
     asked_at timestamptz not null,
     snapshot jsonb
   )`,
  // A month's page stays in its row, uncompressed, since every tick rewrites it.
  `create table accounts (
     uid text primary key,
     seq bigint not null,
     epoch bigint not null,
     digest bigint not null,
     bytes integer not null
   );
   create table pages (
     uid text not null,
     key text not null,
     seq bigint not null,
     body text not null,
     primary key (uid, key)
   ) with (toast_tuple_target = 8160);
   alter table pages alter body set storage main;
   create index on pages (uid, seq)`,
  // Renaming the column makes a server of 0.2.0 fail, rather than go on writing plain text.
  // encryption/sealOldPages.js then empties it.
  `create table if not exists database_key (
     only_row boolean primary key default true check (only_row),
     wrapped bytea not null
   );
   alter table pages rename body to plain;
   alter table pages alter plain drop not null, add sealed bytea;
   alter table pages alter sealed set storage external;
   alter table accounts
     add wrapped_key bytea,
     add page_count integer not null default 0,
     add has_plain_pages boolean not null default true,
     add last_device text not null default '',
     add last_seen_at bigint not null default 0,
     add other_seen_at bigint not null default 0;
   alter table accounts alter has_plain_pages set default false`,
];

/** Any number that nothing else in the database locks. */
const LOCK = 1448;

/** Each is one statement, and so one transaction, under a lock: servers may start together.
 * @param {import('./database.js').Database} database */
export async function migrate(database) {
  for (const [version, sql] of MIGRATIONS.entries()) {
    await database.query(`do $migration$ begin
      perform pg_advisory_xact_lock(${LOCK});
      create table if not exists migrations (version integer primary key);
      if not exists (select from migrations where version = ${version}) then
        ${sql};
        insert into migrations values (${version});
      end if;
    end $migration$`);
  }
}
