// Each "Kıldım" waits in the notifier's inbox until its tick is stored, so no kill can lose one.
import { subjectOf, withPrayed } from '@ibadet/core/domain/reminders/reminderIds.js';
import { monthKey } from '@ibadet/core/journal/keys.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import pLimit from 'p-limit';
import { selectNeedsGuide } from '../subjects/settings.js';

/** @import { Subject } from '@ibadet/core/domain/reminders/reminderIds.js' */

/**
 * @param {import('../createStore.js').Tools} tools
 * @returns {() => Promise<Subject[]>} what ticks all that waits, and gives what it ticked
 */
export function createInbox({ getState, change, persistence, services }) {
  const { inbox } = services.notifier;
  const enqueue = pLimit(1);

  async function drain() {
    if (getState().status !== 'ready' || selectNeedsGuide(getState())) return [];
    const waiting = (await inbox.list()).flatMap((id) => {
      const subject = subjectOf(id);
      return subject && !getState().locked[monthKey(subject.day)] ? { id, subject } : [];
    });
    for (const { subject } of waiting) {
      const edit = editTicks(subject.day, (ticks) => withPrayed(ticks, subject));
      change(monthKey(subject.day), edit);
    }
    if (waiting.length === 0 || !(await persistence.actions.save())) return [];
    for (const { id } of waiting) await inbox.remove(id);
    return waiting.map(({ subject }) => subject);
  }

  return () => enqueue(drain).catch((error) => (services.logError(error), []));
}
