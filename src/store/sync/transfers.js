// Moves records between the journal and the account until both hold the same.
import { firstRecords } from '@ibadet/core/journal/changes.js';
import { haveMet } from '@ibadet/core/journal/joining.js';
import { mergeJournals } from '@ibadet/core/journal/pages.js';
import { MAX_REQUEST_BYTES } from '@ibadet/core/protocol.js';
import { updateAccount } from '../subjects/account.js';
import { setPartial } from '../subjects/partial.js';
import { createFirstJoin } from './firstJoin.js';
import { SyncError } from './problems.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Tools } from '../createStore.js'
 * @import { Cloud, Received } from './cloud.js'
 * @import { Ledger } from './ledger.js'
 */

/** What a slow connection can send within the timeout. */
const BATCH_BYTES = 200_000;
const LONGEST_RECORD = MAX_REQUEST_BYTES - 1000;

/**
 * @param {Tools} tools
 * @param {Cloud} cloud
 * @param {Ledger} ledger
 * @param {() => Account} account It throws once the session has ended.
 */
export function createTransfers(tools, cloud, ledger, account) {
  const { getState, persistence, services, syncStatus } = tools;
  const { bookmark } = ledger;
  const firstJoin = createFirstJoin(tools);
  /** @type {Pick<Received, 'version' | 'hasOthers'> | null} */
  let lastReply = null;

  /**
   * @template Result
   * @param {Promise<Result>} pending
   */
  async function whileSignedIn(pending) {
    const result = await pending;
    account();
    return result;
  }

  /** The journal goes first: a ledger is right only about records that are stored. */
  async function save() {
    const isStored = await whileSignedIn(persistence.actions.save());
    if (isStored) await ledger.save(getState().pages, account()).catch(services.logError);
    return isStored;
  }

  /** From here on the journal is this account's. The mark of a restore is stored before its records.
   * @param {Received} received */
  async function prepareFor({ pages, remaining }) {
    const own = getState().pages;
    const { previous, session } = account();
    const isRestore = (remaining > 0 || bookmark.since === 0) && mergeJournals(own, pages) !== own;
    updateAccount(tools, {
      session: 'in',
      previous: undefined,
      ...(isRestore && { isRestoring: true }),
    });
    if (previous?.isRestoring) setPartial(tools, true);
    // The account has the whole of the journal that this device has a part of.
    else if (isRestore && session === 'anew' && haveMet(own, pages)) setPartial(tools, false);
    if (isRestore && !(await whileSignedIn(persistence.actions.save())))
      throw new SyncError('storage');
  }

  /** @param {Received} received */
  async function takeIn(received) {
    const { version, pages, remaining, hasOthers } = received;
    await prepareFor(received);
    await whileSignedIn(ledger.noteHeld(pages));
    const join = bookmark.since === 0 ? firstJoin.join : mergeJournals;
    if (pages.size > 0) persistence.adopt(join(getState().pages, pages), [...pages.keys()]);
    firstJoin.forget();
    bookmark.since = version.since;
    lastReply = { version, hasOthers };
    if ((await save()) && remaining === 0 && account().isRestoring)
      updateAccount(tools, { isRestoring: false });
  }

  async function pullAll() {
    for (let count = 0, remaining = 1; remaining > 0;) {
      const reply = await whileSignedIn(
        cloud.pull(bookmark.since || firstJoin.since(), account().epoch),
      );
      ({ remaining } = reply);
      count += reply.pages.size;
      if (remaining > 0) syncStatus.setState({ progress: count / (count + remaining) });
      const ready =
        bookmark.since > 0 ? reply : await whileSignedIn(firstJoin.add(reply, account()));
      if (ready) await takeIn(ready);
    }
  }

  const unsent = () => ledger.unsentOf(getState().pages);
  const hasSendable = () => firstRecords(unsent(), 1, LONGEST_RECORD).size > 0;

  async function pushAll() {
    for (let total = 0; ;) {
      const left = unsent();
      const batch = firstRecords(left, BATCH_BYTES, LONGEST_RECORD);
      if (batch.size === 0) return;
      if (total === 0) await save();
      total ||= left.size;
      if (left.size > batch.size)
        syncStatus.setState({ progress: Math.max(1 - left.size / total, 0) });
      const reply = await whileSignedIn(cloud.push(bookmark.since, account().epoch, batch));
      await ledger.noteSent(batch);
      await takeIn(reply);
      if (reply.remaining > 0) await pullAll();
    }
  }

  function startOver() {
    ledger.startOver();
    firstJoin.forget();
  }

  /** @param {{ pulls: boolean, pushes: boolean }} wanted A push brings what is new too. */
  async function moveAll({ pulls, pushes }) {
    // Nothing is sent into an account before it has been seen.
    if (bookmark.since === 0 || (pulls && !(pushes && hasSendable()))) await pullAll();
    if (pushes) await pushAll();
    return ledger.digest() === lastReply?.version.digest;
  }

  return {
    startOver,
    answer: firstJoin.answer,
    hasUnsent: () => unsent().size > 0,

    /** @param {{ pulls: boolean, pushes: boolean }} wanted */
    async exchange(wanted) {
      if (wanted.pulls || hasSendable()) {
        if (!(await moveAll(wanted))) {
          // The server was restored to an earlier state, or this phone has lost records.
          startOver();
          if (!(await moveAll(wanted))) throw new SyncError('server');
        }
        if (account().isRestoring) throw new SyncError('storage');
        const { today, minute } = getState();
        bookmark.syncedAt = { day: today, minute };
        await save();
        syncStatus.setState({ syncedAt: bookmark.syncedAt });
      }
      if (unsent().size > 0 && !hasSendable()) throw new SyncError('recordTooLarge');
      return { hasOthers: lastReply?.hasOthers ?? false };
    },
  };
}
