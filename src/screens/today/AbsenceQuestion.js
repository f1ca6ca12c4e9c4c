import { castsDoubtOnStart } from '@ibadet/core/domain/debt/absence.js';
import { useState } from 'react';
import { QuestionCard } from '../../components/frame/QuestionCard.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectIsTracking } from '../../store/subjects/debts.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { rangeText } from '../../strings/range.js';
import { RangeFiller } from '../range/RangeFiller.js';
import { useFillRange } from '../range/useFillRange.js';

/** @param {{ absence: import('@ibadet/core/domain/debt/absence.js').Absence, onOpenSettings: () => void }} props */
export function AbsenceQuestion({ absence, onOpenSettings }) {
  const { leaveOwed, setTracking, confirmChange } = useActions();
  const { trackingStart } = useSelect(selectSettings);
  const isTracking = useSelect(selectIsTracking);
  const fillRange = useFillRange();
  const [isChoosing, setChoosing] = useState(false);
  const fill = /** @type {const} */ ({ ...absence, kind: 'due' });

  const stopTracking = {
    label: rangeText.stopTracking,
    onPress: () => confirmChange({ text: rangeText.trackingStopped, undo: setTracking(false) }),
  };
  const leaveOut = () =>
    fillRange({ ...absence, kind: 'uncounted' }, isTracking ? stopTracking : undefined);

  return (
    <>
      <QuestionCard
        answers={[
          { label: rangeText.prayedAll, onPress: () => fillRange(fill) },
          { label: rangeText.chooseDays, onPress: () => setChoosing(true) },
          { label: rangeText.leaveOut, onPress: leaveOut },
          { label: rangeText.leaveOwed, onPress: leaveOwed },
        ]}
      >
        {rangeText.absence(absence)}
      </QuestionCard>
      {trackingStart && castsDoubtOnStart(absence, trackingStart) && (
        <LinkRow
          icon="clock-alert-outline"
          {...rangeText.doubtfulStart(trackingStart)}
          onPress={onOpenSettings}
        />
      )}
      {isChoosing && <RangeFiller initial={fill} onClose={() => setChoosing(false)} />}
    </>
  );
}
