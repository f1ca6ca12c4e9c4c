import { selectPrices, selectRates, selectZakat } from '../../src/store/subjects/zakat.js';
import {
  selectCalculations,
  selectUnsoundZakatCount,
} from '../../src/store/subjects/zakatYears.js';
import { backupOf, begin, launch, loadText } from '../support/journal.js';
import { assetOf, NOTE, OLD, ratesAt } from '../support/zakat.js';

const TODAY = '2027-01-05';

function calculate(journal, answers) {
  journal.zakat.calculate(answers);
  return journal.select(selectCalculations);
}

async function withGold(getJson = async () => ratesAt(`${TODAY}T11:50`)) {
  const journal = await begin(TODAY, 'male', {
    request: async (path) => ({ json: await getJson(path) }),
  });
  await journal.zakat.refreshRates();
  journal.zakat.setAsset('gold01', assetOf('gold', '24k', '100', OLD, { note: NOTE }));
  return journal;
}

test('prices are asked for once they are over 15 minutes old, and a bad reply changes nothing', async () => {
  const getJson = jest.fn(async () => ratesAt(`${TODAY}T11:50`));
  const journal = await withGold(getJson);
  journal.clock.advance(5 * 60_000);
  expect([await journal.zakat.refreshRates(), getJson.mock.calls]).toEqual([true, [['/rates']]]);
  journal.clock.advance(1);
  getJson
    .mockResolvedValueOnce(ratesAt(`${TODAY}T12:00`, { gold24Gram: '0' }))
    .mockRejectedValueOnce(new Error('offline'));
  expect([await journal.zakat.refreshRates(), await journal.zakat.refreshRates()]).toEqual([
    false,
    false,
  ]);
  expect((await journal.restart()).select(selectRates)).toEqual(ratesAt(`${TODAY}T11:50`));
});

test('a calculation is saved once a day, and later edits never change it', async () => {
  const journal = await withGold();
  const [first] = calculate(journal);
  expect(calculate(await journal.restart())).toEqual([first]);
  journal.clock.advance(1000);
  journal.zakat.setTypedPrice('gold24Gram', '4000');
  expect(calculate(journal).map(({ value }) => [value.sums.due, value.live?.source])).toEqual([
    ['10000.00', undefined],
    ['7500.00', 'truncgil'],
  ]);
  journal.zakat.setTypedPrice('gold24Gram', null);
  journal.goTo('2027-01-06');
  expect(calculate(journal, { due: 'kept' })).toHaveLength(3);
  journal.zakat.setAsset('gold01', null);
  expect(journal.select(selectCalculations).at(-1)).toEqual(first);
});

test('every zakat record is in the backup, the live prices are not, and payments outlive their calculation', async () => {
  const journal = await withGold();
  journal.zakat.setDebts('1000.5');
  journal.zakat.setTypedPrice('usd', '41.2531');
  const [{ id }] = calculate(journal, { method: 'nisabYear' });
  journal.zakat.setPayment('pay001', { amount: '500', paidOn: TODAY }, TODAY);
  const fresh = await launch();
  await loadText(fresh, backupOf(journal));
  const reopened = await fresh.restart();
  expect([selectZakat, selectCalculations].map(reopened.select)).toEqual(
    [selectZakat, selectCalculations].map(journal.select),
  );
  expect([reopened.select(selectZakat).assets[0].value.note, reopened.select(selectRates)]).toEqual(
    [NOTE, null],
  );

  reopened.zakat.deleteCalculation(id);
  await loadText(reopened, backupOf(journal));
  expect([
    reopened.select(selectCalculations),
    reopened.select(selectZakat).payments.length,
  ]).toEqual([[], 1]);
});

test('an asset that cannot be understood is left out, told, and kept', async () => {
  const journal = await withGold();
  journal.zakat.setAsset('later1', assetOf('crypto', 'x', '1'));
  journal.zakat.setDebts('5');
  const reopened = await journal.restart();
  expect([
    reopened.select(selectZakat).assets.length,
    reopened.select(selectUnsoundZakatCount),
  ]).toEqual([1, 1]);
  expect(journal.storage.dump()['pft:zakat']).toContain('crypto');
});

test('prices that arrive leave an undo on show', async () => {
  const getJson = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockResolvedValue(ratesAt(`${TODAY}T13:55`));
  const journal = await withGold(getJson);
  journal.showToast({ text: 'silindi' });
  journal.goTo(TODAY, 14);
  await journal.zakat.refreshRates();
  expect(journal.state().toast).toEqual({ text: 'silindi' });
});

test('assets stop at 1.5 MB, well inside the server’s page, and can still be shortened', async () => {
  const journal = await begin('2027-01-05');
  const long = assetOf('gold', '24k', '1', OLD, { note: 'ğ'.repeat(100_000) });
  const added = ['a', 'b', 'c'].map((id) => journal.zakat.setAsset(id, long));
  expect([added, journal.state().editRefused]).toEqual([[true, true, false], 'zakatFull']);
  expect(journal.zakat.setAsset('a', { ...long, note: '' })).toBe(true);
});

test('a typed price gives way after seven days, but only to a live one that is newer', async () => {
  const getJson = jest.fn(async () => ratesAt(`${TODAY}T11:50`));
  const journal = await withGold(getJson);
  journal.zakat.setTypedPrice('gold24Gram', '3250.5');
  const goldOn = async (day, liveOn) => {
    journal.goTo(day);
    getJson.mockResolvedValue(ratesAt(`${liveOn}T11:00`, { gold24Gram: '4500' }));
    await journal.zakat.refreshRates();
    return journal.select(selectPrices).gold24Gram.value;
  };
  expect([
    await goldOn('2027-01-11', '2027-01-11'),
    await goldOn('2027-01-12', '2027-01-12'),
    await goldOn('2027-03-01', '2027-01-01'),
    await goldOn('2028-01-05', '2028-01-05'),
  ]).toEqual(['3250.5', '4500', '3250.5', '4500']);
});

test('assets of one date keep their order through an edit and a restart', async () => {
  const journal = await begin(TODAY);
  for (const id of ['m', 'z', 'a']) {
    journal.clock.advance(1000);
    journal.zakat.setAsset(id, assetOf('try', 'try', '5'));
  }
  const { id, value } = journal.select(selectZakat).assets[1];
  journal.zakat.setAsset(id, { ...value, quantity: '6' });
  expect((await journal.restart()).select(selectZakat).assets.map((asset) => asset.id)).toEqual([
    'a',
    'z',
    'm',
  ]);
});
