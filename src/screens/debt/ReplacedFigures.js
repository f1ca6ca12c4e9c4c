import { AskingButton } from '../../components/ui/AskingButton.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectReplaced } from '../../store/subjects/debts.js';
import { backupText } from '../../strings/backup.js';

/** Offers back the starting debts and the tracking start that lost when two journals were joined. */
export function ReplacedFigures() {
  const { bringBackReplaced, confirmChange } = useActions();
  const { row, title, body, done } = backupText.replaced;
  return useSelect(selectReplaced).map((replaced) => (
    <AskingButton
      key={replaced.id}
      icon="history"
      label={row}
      question={{ title, body: body(backupText.figures(replaced.value)) }}
      onConfirm={() => confirmChange({ text: done, undo: bringBackReplaced(replaced) })}
    />
  ));
}
