import { weakMapMemoize } from 'reselect';
import { useLateActions } from '../../store/hooks.js';
import { holdingActions } from '../../store/subjects/zakat.js';
import { yearActions } from '../../store/subjects/zakatYears.js';

const actionsOf = weakMapMemoize(
  (/** @type {import('../../store/createStore.js').Tools} */ tools) => ({
    ...holdingActions(tools),
    ...yearActions(tools),
  }),
);

export const useZakatActions = () => useLateActions(actionsOf);
