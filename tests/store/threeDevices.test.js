// Three phones with skewed clocks exchange their journals over a channel that delays, drops and
// repeats. The model knows only who had seen which edit, and nothing of stamps.
import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import * as fc from 'fast-check';
import { PART, backupOf, begin, launch, loadText } from '../support/journal.js';
import { SEEDED } from '../support/steps.js';

const TODAY = '2027-01-05';
const DAYS = ['2026-12-31', '2027-01-02'];
const HOUR_MS = 3_600_000;

const event = (type, fields) => fc.record({ type: fc.constant(type), phone: fc.nat(2), ...fields });
const events = fc.array(
  fc.oneof(
    event('tick', {
      day: fc.constantFrom(...DAYS),
      id: fc.constantFrom('yatsiFarz', 'vitir', 'sabahFarz'),
    }),
    event('fast', {
      day: fc.constantFrom(...DAYS),
      status: fc.constantFrom('kept', 'missed', null),
    }),
    event('makeUp'),
    event('undo'),
    event('restart'),
    event('setClock', { skew: fc.integer({ min: -11 * HOUR_MS, max: 11 * HOUR_MS }) }),
    event('send'),
    event('receive', { pick: fc.nat(), again: fc.boolean() }),
    event('drop', { pick: fc.nat() }),
  ),
  { maxLength: 150, size: 'max' },
);

const valueOf = (journal, { day, id }) =>
  id ? (journal.entry(day).ticks & BIT[id]) !== 0 : journal.entry(day).fast;

async function simulate(run) {
  const origin = await begin(TODAY);
  origin.setStartingDebt('sabah', 1000);
  const phones = [];
  for (let count = 0; count < 3; count++) {
    phones.push({ journal: await launch(), seen: new Set(), makeUps: 0 });
    await loadText(phones[count].journal, backupOf(origin));
  }
  const [edits, inFlight] = [[], []];

  function edit(phone, target, value, act) {
    if (valueOf(phone.journal, target) === value) return;
    act();
    expect(valueOf(phone.journal, target)).toBe(value);
    edits.push({ ...target, value, after: new Set(phone.seen) });
    phone.seen.add(edits.at(-1));
  }
  const send = ({ journal, seen }) => ({ text: backupOf(journal), seen: [...seen] });
  async function receive(phone, message) {
    await loadText(phone.journal, message.text);
    for (const known of message.seen) phone.seen.add(known);
  }

  for (const { type, day, id, status, skew, pick, again, ...rest } of run) {
    const phone = phones[rest.phone];
    const { journal } = phone;
    const ticked = id && !valueOf(journal, { day, id });
    await {
      tick: () => edit(phone, { day, id }, ticked, () => journal.setPart(day, PART[id], ticked)),
      fast: () => edit(phone, { day }, status, () => journal.setFast(day, status)),
      makeUp() {
        journal.addMakeUp('sabah');
        phone.makeUps++;
      },
      undo() {
        journal.undoMakeUp('sabah');
        phone.makeUps = Math.max(0, phone.makeUps - 1);
      },
      restart: async () => (phone.journal = await journal.restart()),
      setClock: () => journal.clock.set(TODAY, 12 + skew / HOUR_MS),
      send: () => inFlight.push(send(phone)),
      async receive() {
        if (inFlight.length === 0) return;
        await receive(phone, inFlight[pick % inFlight.length]);
        if (!again) inFlight.splice(pick % inFlight.length, 1);
      },
      drop: () => inFlight.splice(pick % (inFlight.length || 1), 1),
    }[type]();
  }

  const last = phones.map(send);
  for (const phone of phones)
    for (const message of [...last, ...inFlight]) await receive(phone, message);
  return { phones, edits };
}

test('three phones converge, with no tick or make-up lost', () =>
  fc.assert(
    fc.asyncProperty(events, async (run) => {
      const { phones, edits } = await simulate(run);
      const journals = await Promise.all(phones.map(({ journal }) => journal.restart()));
      expect(new Set(journals.map(backupOf)).size).toBe(1);
      expect(journals[0].owed().sabah).toBe(
        1000 - phones.reduce((sum, { makeUps }) => sum + makeUps, 0),
      );

      // The value that stands is that of an edit which nobody replaced after seeing it.
      for (const target of edits) {
        const rivals = edits.filter(({ day, id }) => day === target.day && id === target.id);
        const standing = rivals.filter((edit) => !rivals.some(({ after }) => after.has(edit)));
        expect(standing.map(({ value }) => value)).toContain(valueOf(journals[0], target));
      }
    }),
    SEEDED,
  ));
