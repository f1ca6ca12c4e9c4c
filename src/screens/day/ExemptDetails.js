import { edgesOn } from '@ibadet/core/domain/exemption/runs.js';
import { useShallow } from 'zustand/react/shallow';
import { ExemptDetailsDialog } from '../../components/day/ExemptDetailsDialog.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry, selectJournal } from '../../store/journal.js';
import { exemptText } from '../../strings/exemption.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** @param {Day} day */
const useEdges = (day) =>
  useSelect(useShallow((state) => edgesOn(selectJournal(state), day, state.today)));

/** Says where the day stands in its "Özel hâl", if there is anything to set for it.
 * @param {{ day: Day, onPress: () => void }} props */
export function ExemptDetailsRow({ day, onPress }) {
  const entry = useSelect((state) => selectEntry(state, day));
  const edges = useEdges(day);
  if (!entry.run && !edges.began && !edges.ended) return null;
  return (
    <LinkRow
      label={exemptText.detailsRow}
      hint={exemptText.standing(day, entry)}
      onPress={onPress}
    />
  );
}

/** @param {{ day: Day, onClose: () => void }} props */
export function LiveExemptDetails({ day, onClose }) {
  const { setExemptDetails, confirmChange } = useActions();
  return (
    <ExemptDetailsDialog
      entry={useSelect((state) => selectEntry(state, day))}
      edges={useEdges(day)}
      onSave={(details) => {
        const undo = setExemptDetails(day, details);
        if (undo) confirmChange({ text: exemptText.saved, undo });
      }}
      onClose={onClose}
    />
  );
}
