import { parse } from 'csv-parse/sync';
import { begin, launch, PART } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryStorage } from '../support/standIns.js';
import { assetOf, NOTE, OLD } from '../support/zakat.js';

const TODAY = '2027-01-05';
const saved = [];
const files = { save: async (name, text) => void saved.push({ name, text }) };
const lastRows = () => parse(saved.at(-1).text, { delimiter: ';', bom: true, columns: true });

const PARTS = {
  'Sabah sünnet': 'sabahSunnah',
  'Sabah farz': 'sabahFarz',
  'Öğle ilk sünnet': 'ogleFirstSunnah',
  'Öğle farz': 'ogleInstead',
  'Cuma namazı': 'cuma',
  'Öğle son sünnet': 'ogleLastSunnah',
  'İkindi sünnet': 'ikindiSunnah',
  'İkindi farz': 'ikindiFarz',
  'Akşam farz': 'aksamFarz',
  'Akşam sünnet': 'aksamSunnah',
  'Yatsı ilk sünnet': 'yatsiFirstSunnah',
  'Yatsı farz': 'yatsiFarz',
  'Yatsı son sünnet': 'yatsiLastSunnah',
  'Vitir namazı': 'vitir',
};
const FASTS = { Tuttum: 'kept', Tutmadım: 'missed', Mazeretli: 'excused', 'Kaza tuttum': 'madeUp' };

test('an independent reader gets each day’s marks back from 50 years, made with progress shown', async () => {
  const storage = memoryStorage(sampleJournal({ years: 50, makeUps: 100_000, today: TODAY }));
  const journal = await launch({ storage, files });
  const shares = new Set();
  const watcher = setInterval(() => shares.add(journal.state().progress));
  await journal.tables.offerDayTable(false);
  clearInterval(watcher);

  const rows = lastRows();
  const misread = rows.filter((row) => {
    const { ticks, fast, makeUps } = journal.entry(row.Tarih.split('.').reverse().join('-'));
    const read = Object.entries(PARTS).reduce(
      (all, [name, id]) => all + row[name] * PART[id].shownFor,
      0,
    );
    const kazas = Object.keys(row).flatMap((name) => (name.endsWith('kazası') ? row[name] : []));
    return (
      read !== ticks ||
      (FASTS[row.Oruç] ?? null) !== fast ||
      `${kazas}` !== `${makeUps ?? Array(6).fill(0)}`
    );
  });
  expect([rows.length, new Set(rows.map(({ Tarih }) => Tarih)).size, misread]).toEqual([
    18_264,
    18_264,
    [],
  ]);
  expect(rows.at(-1)).toMatchObject({ Tarih: '05.01.2027', 'Hicri tarih': '27 Recep 1448' });
  expect([shares.size > 5, journal.state().progress]).toEqual([true, null]);
});

test('Özel hâl is in the table only if she asks, and the file is as Turkish Excel reads it', async () => {
  const journal = await begin('2027-02-09', 'female', { files });
  journal.setTeravih('2027-02-07', true);
  journal.setExempt('2027-02-09', true);
  await journal.tables.offerDayTable(false);
  expect(saved.at(-1).text).toMatch(/^\ufeffTarih;Hicri tarih;.*\r\n07\.02\.2027;30 Şaban 1448;/);
  expect(saved.at(-1).text).not.toMatch(/Özel|Mazeretli|Tüm gün/);
  await journal.tables.offerDayTable(true);
  expect(lastRows()).toMatchObject([
    { Teravih: '1', 'Özel hâl': '' },
    { Teravih: '0', 'Özel hâl': '' },
    { Oruç: 'Mazeretli', 'Özel hâl': 'Tüm gün' },
  ]);
});

test('zakat’s table has its years, calculations and payments, and the user’s text stays text', async () => {
  const journal = await begin(TODAY, 'male', { files });
  const notes = [NOTE, '=1+1', '=HYPERLINK("x")\nikinci satır', '@kasa', '-5', '007', '3.5'];
  journal.zakat.setTypedPrice('gold24Gram', '3000');
  notes.forEach((note, place) => {
    journal.clock.advance(-1000);
    journal.zakat.setAsset(`a${place}`, assetOf('try', 'try', '100000.5', OLD, { note }));
  });
  journal.zakat.calculate();
  journal.zakat.setPayment('p1', { amount: '4000.25', paidOn: TODAY }, TODAY);
  journal.setAlms('fitre', '1447', { count: 4, amount: '240', paidOn: '2026-03-18' });
  await journal.tables.offerZakatTable();

  const rows = lastRows();
  const [lines, others] = [true, false].map((isLine) =>
    rows.filter(({ Kayıt }) => (Kayıt === 'Hesaptaki varlık') === isLine),
  );
  expect(lines.map(({ Not }) => Not)).toEqual([NOTE, ...notes.slice(1).map((note) => `'${note}`)]);
  expect(others).toMatchObject([
    { Kayıt: 'Yıl', 'Tutar (TL)': '17500,09', 'Ödenen (TL)': '4000,25', 'Kalan (TL)': '13499,84' },
    { Kayıt: 'Hesap', 'Zekât yılı': '1448 zekâtı', 'Toplam varlık (TL)': '700003,50' },
    { Kayıt: 'Ödeme', Tarih: '05.01.2027', 'Tutar (TL)': '4000,25' },
    { Kayıt: 'Fitre', 'Zekât yılı': '', 'Tutar (TL)': '960,00' },
  ]);
});
