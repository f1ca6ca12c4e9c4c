import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { useState } from 'react';
import { DayMakeUps } from '../../components/day/DayMakeUps.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { MakeUpsEditor } from '../debt/MakeUpsEditor.js';
import { useAddMakeUp } from '../debt/useAddMakeUp.js';

/** @param {{ day: import('@ibadet/core/domain/calendar/days.js').Day, onUnfolded: () => void }} props */
export function LiveDayMakeUps({ day, onUnfolded }) {
  const { removeMakeUp } = useActions();
  const addMakeUp = useAddMakeUp();
  const entry = useSelect((state) => selectEntry(state, day));
  const { mezhep } = useSelect(selectSettings);
  const [isTyping, setTyping] = useState(false);
  if (entry.unreadable) return null;
  return (
    <>
      <DayMakeUps
        {...{ entry, onUnfolded }}
        prayers={prayersDueIn(mezhep)}
        onTypeOver={() => setTyping(true)}
        onAdd={(prayer) => addMakeUp(prayer, day)}
        onRemove={(prayer) => removeMakeUp(prayer, day)}
      />
      {isTyping && <MakeUpsEditor day={day} onClose={() => setTyping(false)} />}
    </>
  );
}
