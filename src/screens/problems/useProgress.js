import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';

/** How far a long change, restore or sync has come. */
export function useProgress() {
  const saving = useSelect((state) => state.progress);
  const syncing = useSyncStatus((status) => status.progress);
  const account = useSelect(selectAccount);
  if (saving !== null) return { label: common.saving, share: saving };
  if (account?.isRestoring && isSignedIn(account))
    return { label: accountText.restoring, share: syncing ?? 0 };
  return syncing === null ? null : { label: accountText.running, share: syncing };
}
