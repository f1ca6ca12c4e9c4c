import { DayMakeUps } from '../../components/day/DayMakeUps.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { useAddMakeUp } from '../debt/useAddMakeUp.js';

/** @param {{ day: import('@ibadet/core/domain/calendar/days.js').Day, onUnfolded: () => void }} props */
export function LiveDayMakeUps({ day, onUnfolded }) {
  const { removeMakeUp } = useActions();
  const addMakeUp = useAddMakeUp();
  const entry = useSelect((state) => selectEntry(state, day));
  if (entry.unreadable) return null;
  return (
    <DayMakeUps
      {...{ entry, onUnfolded }}
      onAdd={(prayer) => addMakeUp(prayer, day)}
      onRemove={(prayer) => removeMakeUp(prayer, day)}
    />
  );
}
