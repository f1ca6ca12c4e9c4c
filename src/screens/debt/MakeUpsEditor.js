import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { useShallow } from 'zustand/react/shallow';
import { MakeUpsDialog } from '../../components/day/MakeUpsDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectMostMakeUps } from '../../store/subjects/makeUps.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { debtText } from '../../strings/debt.js';

/** For Debt and a day's page.
 * @param {{ day: import('@ibadet/core/domain/calendar/days.js').Day, onClose: () => void }} props */
export function MakeUpsEditor({ day, onClose }) {
  const { setMakeUps, confirmChange } = useActions();
  const { makeUps } = useSelect((state) => selectEntry(state, day));
  const most = useSelect(useShallow((state) => selectMostMakeUps(state, day)));
  return (
    <MakeUpsDialog
      {...{ day, most, onClose }}
      prayers={prayersDueIn(useSelect(selectSettings).mezhep)}
      counts={makeUps ?? most.map(() => 0)}
      onSave={(counts) => {
        const undo = setMakeUps(day, counts);
        if (undo) confirmChange({ text: debtText.makeUpsSaved(day), undo });
      }}
    />
  );
}
