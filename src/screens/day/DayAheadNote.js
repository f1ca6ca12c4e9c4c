import { countMakeUps, isMarked } from '@ibadet/core/domain/entries/entries.js';
import { firstUncountedDay } from '@ibadet/core/domain/entries/wrongClock.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { dayText } from '../../strings/day.js';

/** Says that a day has not come. If a wrong clock left records on it, it offers to clear them.
 * @param {{ day: import('@ibadet/core/domain/calendar/days.js').Day }} props */
export function DayAheadNote({ day }) {
  const { clearDay, confirmChange } = useActions();
  const entry = useSelect((state) => selectEntry(state, day));
  const isCounted = day < firstUncountedDay(useToday());
  if (!isMarked(entry)) return <InlineNote kind="highlight">{dayText.future}</InlineNote>;

  function clear() {
    const undo = clearDay(day);
    if (undo) confirmChange({ text: dayText.cleared(day), undo });
  }

  const makeUps = countMakeUps(entry);
  const words = [
    isCounted ? dayText.future : dayText.aheadNote,
    ...(makeUps > 0 ? [dayText.makeUps(makeUps)] : []),
  ];
  return (
    <>
      <InlineNote kind="highlight">{words.join(' ')}</InlineNote>
      <Button kind="tonal" label={dayText.clearDay} onPress={clear} />
    </>
  );
}
