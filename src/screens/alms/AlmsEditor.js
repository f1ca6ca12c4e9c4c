import { compareText } from '@ibadet/core/domain/compareText.js';
import { countDebts } from '@ibadet/core/domain/debt/debts.js';
import { AlmsDialog } from '../../components/fasting/AlmsDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAlms } from '../../store/subjects/alms.js';
import { selectDebtInput, selectDebts } from '../../store/subjects/debts.js';
import { almsText } from '../../strings/alms.js';

/** Records a fitre or a fidye or, if there is one with this `id`, corrects it.
 * @param {{ kind: import('@ibadet/core/domain/fasting/alms.js').AlmsKind, id?: string, onClose: () => void }} props */
export function AlmsEditor({ kind, id, onClose }) {
  const { setAlms, confirmChange } = useActions();
  const input = useSelect(selectDebtInput);
  const owed = useSelect((state) => selectDebts(state).fast.owed);
  const original = useSelect(selectAlms).find((alms) => alms.kind === kind && alms.id === id);

  return (
    <AlmsDialog
      {...{ kind, original, onClose }}
      today={input.today}
      fastsOwed={(count, paidOn) => {
        const fidyes = [...input.fidyes.filter((other) => other !== original), { count, paidOn }];
        fidyes.sort((a, b) => compareText(a.paidOn, b.paidOn));
        return [owed, countDebts({ ...input, fidyes }).fast.owed];
      }}
      onSave={(alms) => {
        const undo = setAlms(kind, id, alms);
        if (undo)
          confirmChange({ text: alms ? almsText.saved(kind) : almsText.deleted(kind), undo });
        onClose();
      }}
    />
  );
}
