// What a later version might store in a journal that was begun on 1 February 2027.
const STAMP = 'j00000';

/** By key and field. This version understands none of it. */
export const UNKNOWN_RECORDS = {
  'pft:later': { notes: `a1${STAMP}=%C5%9F%C3%BCk%C3%BCr` },
  'pft:later:part': { notes: STAMP },
  'pft:settings': {
    city: `${STAMP}=82`,
    kazaPace: `${STAMP}=25`,
    trackingStart: `${STAMP}=2026-02-31`,
    leftOwedUntil: `${STAMP}=forever`,
    hijriTable: `${STAMP}=tabular`,
    hijriOffset: `144807${STAMP}=2 999901${STAMP}=-1 144813${STAMP}=-1`,
    eveningTime: `${STAMP}=afterYatsi`,
    reminderOff: `friday${STAMP}=untilJune sahur${STAMP}`,
    begun: `later1${STAMP}=unknown`,
    mezhep: `${STAMP}=maliki`,
    kazaTracking: `2027-02-03${STAMP}=half soon${STAMP}=off`,
    mood: `${STAMP}=calm`,
  },
  'pft:startingDebt': { sabah: `${STAMP}=100000`, teravih: `${STAMP}=20` },
  'pft:month:2027-02': {
    vitir: `00${STAMP} 29${STAMP} 1A${STAMP} 011${STAMP}`,
    fast: `08${STAMP}=mx 30${STAMP}=m`,
    exempt: `02${STAMP}=travel`,
    exemptBegins: `03${STAMP}=illness`,
    exemptFrom: `04${STAMP}=kusluk`,
    periodFrom: `later1${STAMP}=2027-02-03.kusluk`,
    uncounted: `05${STAMP}=travel`,
    keptRamazan: `1448${STAMP}=2 9999${STAMP}=-1`,
    sabahMakeUps: '02AbcXyz0zzzzz 02Later1000003=inMosque 31AbcXyz000003 03000003',
    teheccud: `02${STAMP}=8`,
  },
  'pft:zakat': { goals: `a1${STAMP}=%7B%7D` },
};

const recordsIn = (pages) =>
  Object.entries(pages).flatMap(([key, tables]) =>
    Object.entries(tables).flatMap(([field, table]) =>
      field === 'v' ? [] : table.split(' ').map((record) => `${key} ${field} ${record}`),
    ),
  );

/** Stored items with the unknown records added. Later stamps let them win any merge. */
export function withUnknownRecords(items) {
  const added = Object.entries(UNKNOWN_RECORDS).map(([key, tables]) => {
    const page = JSON.parse(items[key] ?? '{"v":2}');
    for (const [field, table] of Object.entries(tables))
      page[field] = page[field] ? `${page[field]} ${table}` : table;
    return [key, JSON.stringify(page)];
  });
  return { ...items, ...Object.fromEntries(added) };
}

/** The unknown records that these stored items no longer hold. */
export function lostRecords(items) {
  const pages = Object.keys(UNKNOWN_RECORDS).map((key) => [key, JSON.parse(items[key] ?? '{}')]);
  const held = recordsIn(Object.fromEntries(pages));
  return recordsIn(UNKNOWN_RECORDS).filter((record) => !held.includes(record));
}
