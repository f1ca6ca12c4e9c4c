import { ALMS_KEY } from '@ibadet/core/journal/keys.js';
import { editAlms, readAlms } from '@ibadet/core/journal/kinds/alms.js';
import { createSelector } from 'reselect';
import { pageSelector } from '../journal.js';
import { changeUndoably } from '../undo.js';

/** @import { Alms, AlmsKind } from '@ibadet/core/domain/fasting/alms.js' */

export const selectAlms = pageSelector(ALMS_KEY, readAlms);

export const selectFidyes = createSelector([selectAlms], (alms) =>
  alms.filter(({ kind }) => kind === 'fidye'),
);

/** @param {import('../createStore.js').Tools} tools */
export const almsActions = (tools) => ({
  /**
   * @param {AlmsKind} kind
   * @param {string | undefined} id None for a new fidye.
   * @param {Alms | null} alms Null deletes it.
   */
  setAlms: (kind, id, alms) =>
    changeUndoably(tools, [[ALMS_KEY, editAlms(kind, id ?? tools.services.makeId(), alms)]]),
});
