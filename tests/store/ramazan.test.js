import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import { hasTeravih } from '@ibadet/core/domain/fasting/fasts.js';
import { totalOfAlms } from '@ibadet/core/domain/zakat/assessment.js';
import { selectAlms } from '../../src/store/subjects/alms.js';
import { selectCalendar } from '../../src/store/subjects/calendar.js';
import { selectDebtInput, selectDebts } from '../../src/store/subjects/debts.js';
import { selectYears } from '../../src/store/subjects/zakatYears.js';
import { backupOf, begin, each, launch, loadText } from '../support/journal.js';
import { addSampleZakat } from '../support/zakat.js';

const RAMAZAN = { first: '2027-02-08', last: '2027-03-08' };
const yearOf = (journal) => fastingYear(1448, journal.select(selectDebtInput));
const fidye = (count, paidOn) => ({ count, amount: '240', paidOn });

function spanOfRamazan(journal) {
  const { days } = yearOf(journal).months[8];
  return [days[0].day, days.at(-1).day];
}

test('teravih runs from the eve to the night before the last day, and is never owed or ticked for you', async () => {
  const journal = await begin('2027-02-07');
  const nights = ['02-06', '02-07', '03-07', '03-08'].map((date) =>
    hasTeravih(`2027-${date}`, journal.select(selectCalendar)),
  );
  expect(nights).toEqual([false, true, true, false]);
  journal.setTeravih('2027-02-07', true);
  journal.goTo('2027-03-09');
  journal.tickAllDue('2027-02-08', { withSunnahs: true });
  await journal.fillRange({ first: '2027-02-07', last: '2027-03-08', kind: 'withSunnahs' });
  expect([yearOf(journal).teravihs, journal.owed()]).toEqual([1, each(0)]);
});

describe('fidye', () => {
  test('for 30 fasts at 240 pays 7,200, owes nothing and leaves zakat alone, until it is deleted', async () => {
    const journal = await begin('2027-01-05');
    addSampleZakat(journal.zakat, { coins: '60', paid: '500' });
    journal.zakat.calculate({ method: 'ownYear' });
    journal.setStartingDebt('fast', 30);
    const zakat = journal.select(selectYears);
    journal.setAlms('fidye', undefined, fidye(30, '2027-01-05'));
    const [saved] = journal.select(selectAlms);
    expect([totalOfAlms(saved), journal.select(selectYears)]).toEqual(['7200.00', zakat]);
    expect(journal.select(selectDebts).fast).toMatchObject({ owed: 0, fidye: 30, surplus: 0 });
    journal.setAlms('fidye', saved.id, null);
    expect(journal.owed().fast).toBe(30);
  });

  test.each([
    ['before Ramazan covers none of it', '2027-02-07', 29],
    ['on its first day covers all of it', '2027-02-08', 0],
    ['after it covers all of it', '2027-03-10', 0],
  ])('paid %s, and never the next', async (_, paidOn, owed) => {
    const journal = await begin('2028-03-01');
    await journal.fillRange({ ...RAMAZAN, kind: 'excused' });
    journal.setFast('2028-02-05', 'missed');
    journal.setAlms('fidye', undefined, fidye(40, paidOn));
    expect(journal.owed().fast).toBe(owed + 1);
  });
});

test('two phones keep each other’s teravih and fidye, and one fitre for the Ramazan', async () => {
  const first = await begin('2027-03-01');
  first.setStartingDebt('fast', 10);
  const second = await launch({ today: '2027-03-02' });
  await loadText(second, backupOf(first));
  for (const [phone, count] of [
    [first, 3],
    [second, 4],
  ]) {
    const { today } = phone.state();
    phone.setTeravih(today, true);
    phone.setAlms('fitre', '1448', { count, amount: '240', paidOn: today });
    phone.setAlms('fidye', undefined, fidye(count, today));
  }
  await loadText(first, backupOf(second));
  const fitres = first.select(selectAlms).filter(({ kind }) => kind === 'fitre');
  expect([yearOf(first).teravihs, first.owed().fast, fitres.map(totalOfAlms)]).toEqual([
    2,
    3,
    ['960.00'],
  ]);
});

test('a range of "Kaza tuttum" passes over the feast, and one with nothing owed says so', async () => {
  const journal = await begin('2027-03-20');
  await journal.fillRange({ first: '2027-03-06', last: '2027-03-08', kind: 'missed' });
  const { dayCount } = await journal.fillRange({
    first: '2027-03-01',
    last: '2027-03-11',
    kind: 'madeUp',
  });
  journal.setFast('2027-03-15', 'madeUp');
  expect([dayCount, journal.owed().fast, journal.state().toast]).toEqual([2, 0, null]);
  journal.setFast('2027-03-16', 'madeUp');
  expect(journal.state().toast.text).toMatch(/borcunuz yoktu/);
});

describe('a change of calendar', () => {
  async function keptUntil(today, prepare) {
    const journal = await begin('2027-02-09');
    prepare?.(journal);
    journal.goTo(today, 19);
    await journal.fillRange({ first: spanOfRamazan(journal)[0], last: '2027-03-09', kind: 'kept' });
    return journal;
  }

  /** Takes the later start that is offered. */
  function beginLater(journal, change) {
    const effect = journal.previewCalendar(change);
    journal.changeCalendar({ ...change, from: effect.later.from });
    return effect;
  }

  test('that takes back Ramazan’s offset in Şevval asks, and can leave Ramazan where it was', async () => {
    const journal = await keptUntil('2027-03-15', (early) => {
      expect(early.previewCalendar({ offset: -1 })).toBeNull();
      early.changeCalendar({ offset: -1 });
    });
    const { fasts } = beginLater(journal, { offset: 0 });
    expect(fasts).toEqual([{ day: '2027-03-09', was: 'kept', is: 'forbidden' }]);
    expect([spanOfRamazan(journal), yearOf(journal).counts.kept]).toEqual([
      ['2027-02-09', '2027-03-09'],
      29,
    ]);
    expect(journal.hijri('2028-01-01')).toEqual((await begin('2027-02-09')).hijri('2028-01-01'));
  });

  test('of a day forward on 29 Ramazan, with that day kept, asks, though the debt stays', async () => {
    const journal = await keptUntil('2027-03-08');
    journal.setFast('2027-03-08', 'kept');
    expect(journal.previewCalendar({ offset: 1 })).toMatchObject({
      fasts: [{ day: '2027-03-08', is: 'forbidden' }],
      before: 0,
      after: 0,
    });
  });

  test.each([
    ['a kept Ramazan', () => keptUntil('2027-03-08')],
    ['no marks', () => begin('2027-03-08')],
  ])('of a day back on the eve of Bayram offers 30 days, with %s', async (_, open) => {
    const journal = await open();
    expect(beginLater(journal, { offset: -1 }).later).toMatchObject({
      monthsOn: 1,
      ramazanDays: 30,
    });
    expect(spanOfRamazan(journal)).toEqual(['2027-02-08', '2027-03-09']);
  });

  test('of table can begin later too, and leaves an old Ramazan’s marks alone', async () => {
    const journal = await begin('2026-06-01');
    journal.setFast('2026-02-18', 'missed');
    const { fasts } = beginLater(journal, { table: 'ummAlQura' });
    const other = await begin('2026-06-01');
    other.changeCalendar({ table: 'ummAlQura' });
    expect([fasts.map(({ day }) => day), journal.owed().fast]).toEqual([['2026-02-18'], 0]);
    expect(journal.select(selectCalendar).slice(-600)).toEqual(
      other.select(selectCalendar).slice(-600),
    );
    journal.changeCalendar({ table: 'diyanet' });
    expect(journal.select(selectCalendar)).toEqual(
      (await begin('2026-06-01')).select(selectCalendar),
    );
  });
});
