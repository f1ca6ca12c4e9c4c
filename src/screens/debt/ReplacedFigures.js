import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectReplaced } from '../../store/subjects/debts.js';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';

/** Offers back the starting debts and the tracking start that lost when two journals were joined. */
export function ReplacedFigures() {
  const { bringBackReplaced, confirmChange } = useActions();
  const all = useSelect(selectReplaced);
  const [askedId, setAskedId] = useState(/** @type {string | null} */ (null));
  const asked = all.find(({ id }) => id === askedId);

  return (
    <>
      {all.map(({ id }) => (
        <Button
          key={id}
          kind="plain"
          icon="history"
          label={backupText.replaced.row}
          onPress={() => setAskedId(id)}
        />
      ))}
      {asked && (
        <QuestionDialog
          title={backupText.replaced.title}
          body={backupText.replaced.body(backupText.figures(asked.value))}
          answers={[
            {
              label: common.confirm,
              onPress: () =>
                confirmChange({ text: backupText.replaced.done, undo: bringBackReplaced(asked) }),
            },
          ]}
          onClose={() => setAskedId(null)}
        />
      )}
    </>
  );
}
