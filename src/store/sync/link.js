// One signed-in journal's exchanges with the server.
import { firstRecords } from '@ibadet/core/journal/changes.js';
import { basisChoices, joinJournals, mayNeedChoice } from '@ibadet/core/journal/meeting.js';
import { MAX_REQUEST_BYTES } from '@ibadet/core/protocol.js';
import { cloudOf } from './cloud.js';
import { SyncError } from './syncStatus.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Side } from '@ibadet/core/journal/meeting.js'
 * @import { Tools } from '../createStore.js'
 * @import { Received } from './cloud.js'
 * @import { Ledger } from './ledger.js'
 */

/** What a slow connection can send within the timeout. */
const BATCH_BYTES = 200_000;
const LONGEST_RECORD = MAX_REQUEST_BYTES - 1000;

/** The user signed out, or the journal was replaced, while a request was under way. */
export class LinkClosedError extends Error {}

/** @param {Tools} tools @param {Account} account @param {Ledger} ledger
 * @param {{ isOpen: () => boolean, updateAccount: (changes: Partial<Account>) => void }} session */
export function createLink(
  { getState, persistence, services, syncStatus },
  { uid, epoch },
  ledger,
  { isOpen, updateAccount },
) {
  const cloud = cloudOf(services, uid);
  const { position } = ledger;
  /** The account's journal so far, while it cannot be merged without asking. @type {Received | null} */
  let fetched = null;
  let serverDigest = 0;

  const onAnswer = () => updateAccount({ session: 'in' });

  /** @template Result @param {Promise<Result>} pending */
  async function whileOpen(pending) {
    const result = await pending;
    if (!isOpen()) throw new LinkClosedError();
    return result;
  }

  /** The journal goes first: a ledger is right only about records that are stored. */
  async function save() {
    await whileOpen(persistence.actions.save());
    await ledger.save(getState().pages).catch(services.logError);
    syncStatus.setState({ syncedAt: position.syncedAt });
  }

  /** @param {Received} received @param {Side} [side] Whose basis to keep, if the journals are meeting. */
  async function takeIn({ standing, pages, remaining }, side) {
    await whileOpen(ledger.noteHeld(pages));
    const own = getState().pages;
    const joined = joinJournals(own, pages, side, services.clock.now());
    if (pages.size > 0) persistence.adopt(joined, [...pages.keys()]);
    position.hasOthers ||= joined !== own;
    if (remaining === 0 || joined !== own) updateAccount({ isRestoring: remaining > 0 });
    position.since = standing.since;
    serverDigest = standing.digest;
    await save();
  }

  /** @returns {Promise<boolean>} false if the user must first choose whose basis to keep */
  async function pullAll() {
    let count = 0;
    for (let remaining = 1; remaining > 0;) {
      const reply = await whileOpen(cloud.pull(fetched?.standing.since ?? position.since, epoch));
      onAnswer();
      ({ remaining } = reply);
      count += reply.pages.size;
      if (remaining > 0) syncStatus.setState({ progress: count / (count + remaining) });
      if (position.since > 0) {
        await takeIn(reply);
        continue;
      }
      fetched = { ...reply, pages: new Map([...(fetched?.pages ?? []), ...reply.pages]) };
      if (remaining > 0 && mayNeedChoice(getState().pages, fetched.pages)) continue;
      const sides = basisChoices(getState().pages, fetched.pages);
      if (sides.length > 1) {
        syncStatus.setState({ toMeet: fetched.pages });
        return false;
      }
      await meet(sides[0]);
    }
    return true;
  }

  /** @param {Side | undefined} side */
  async function meet(side) {
    const whole = fetched;
    fetched = null;
    if (whole) await takeIn(whole, side);
  }

  const unsent = () => ledger.unsentOf(getState().pages);

  /** @returns {Promise<boolean>} whether anything was sent */
  async function pushAll() {
    let total = 0;
    for (let hasSent = false; ; hasSent = true) {
      const left = unsent();
      total ||= left.size;
      const batch = firstRecords(left, BATCH_BYTES, LONGEST_RECORD);
      if (batch.size === 0) return hasSent;
      if (left.size > batch.size)
        syncStatus.setState({ progress: Math.max(1 - left.size / total, 0) });
      if (!hasSent) await save();
      const reply = await whileOpen(cloud.push(position.since, epoch, batch));
      onAnswer();
      await ledger.noteSent(batch);
      await takeIn(reply);
      if (reply.remaining > 0) await pullAll();
    }
  }

  return {
    ledger,
    cloud,
    meet,
    hasUnsent: () => unsent().size > 0,

    /** @param {{ pulls: boolean, pushes: boolean }} wanted A push brings what is new too. */
    async exchange({ pulls, pushes }) {
      for (let hasStartedOver = false; ; hasStartedOver = true) {
        // Nothing is sent into an account before it has been seen.
        const pullsFirst = position.since === 0 || (pulls && !(pushes && unsent().size > 0));
        if (pullsFirst && !(await pullAll())) return;
        const hasSent = pushes && (await pushAll());
        if (!pullsFirst && !hasSent && !(await pullAll())) return;
        if (!pushes || ledger.digest() === serverDigest) break;
        // The server was restored to an earlier state, or this phone has lost records.
        if (hasStartedOver) throw new SyncError('server');
        ledger.startOver();
      }
      const { today, minute } = getState();
      position.syncedAt = { day: today, minute };
      await save();
      const left = unsent();
      if (left.size > 0 && firstRecords(left, 1, LONGEST_RECORD).size === 0)
        throw new SyncError('recordTooLarge');
    },
  };
}
