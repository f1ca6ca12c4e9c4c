import { useState } from 'react';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectVakitTimetable } from '../../store/subjects/reminders.js';
import { reminderText } from '../../strings/reminders.js';
import { PlaceDialog } from '../place/PlaceDialog.js';

/** What keeps the vakits from coming, or from coming on time. */
export function VakitNote() {
  const { askForExactAlarms } = useActions();
  const hasTimes = useSelect(selectVakitTimetable) !== null;
  const mayBeLate = useSelect(({ permission, isExact }) => permission === 'granted' && !isExact);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      {!hasTimes && (
        <LinkRow
          icon="map-marker-outline"
          {...reminderText.needsPlace}
          onPress={() => setChoosing(true)}
        />
      )}
      {mayBeLate && (
        <LinkRow
          icon="clock-alert-outline"
          {...reminderText.needsExact}
          onPress={askForExactAlarms}
        />
      )}
      {isChoosing && <PlaceDialog onClose={() => setChoosing(false)} />}
    </>
  );
}
