import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { RunEndDialog } from '../../components/day/RunEndDialog.js';
import { QuestionCard } from '../../components/frame/QuestionCard.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectLapsedRun } from '../../store/journal.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectAbsence } from '../../store/subjects/ranges.js';
import { exemptText } from '../../strings/exemption.js';
import { placeText } from '../../strings/places.js';
import { rangeText } from '../../strings/range.js';
import { RangeFiller } from '../range/RangeFiller.js';
import { useFillRange } from '../range/useFillRange.js';

/** @param {{ kind: import('./useQuestion.js').QuestionKind, onChoosePlace: () => void }} props */
export function TodayQuestion({ kind, onChoosePlace }) {
  const { keepPlace } = useActions();
  const place = useSelect(selectPlace);
  const lapsedRun = useSelect(useShallow(selectLapsedRun));
  const absence = useSelect(useShallow(selectAbsence));
  if (kind === 'lapsedRun') return lapsedRun && <LapsedRunQuestion run={lapsedRun} />;
  if (kind === 'absence') return absence && <AbsenceQuestion {...absence} />;
  return (
    place && (
      <QuestionCard
        answers={[
          { label: placeText.change, onPress: onChoosePlace },
          { label: placeText.keep(place), onPress: keepPlace },
        ]}
      >
        {placeText.travelled(place)}
      </QuestionCard>
    )
  );
}

/** @param {{ run: import('@ibadet/core/domain/exemption/exemptDays.js').Run }} props */
function LapsedRunQuestion({ run }) {
  const { endLapsedRun, setExemptDetails, confirmChange } = useActions();
  const [isAsking, setAsking] = useState(false);
  const answers = [{ label: exemptText.pickDay, onPress: () => setAsking(true) }];
  if (run.kind === 'period') {
    const extend = () =>
      confirmChange({
        text: exemptText.saved,
        undo: setExemptDetails(run.first, { kind: 'postnatal' }),
      });
    answers.push({ label: exemptText.postnatal, onPress: extend });
  }
  return (
    <>
      <QuestionCard answers={answers}>{exemptText.lapsed(run)}</QuestionCard>
      {isAsking && (
        <RunEndDialog
          run={run}
          onSave={(day) =>
            confirmChange({ text: exemptText.endedOn(day), undo: endLapsedRun(day) })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** @param {{ first: string, last: string, dayCount: number }} props */
function AbsenceQuestion({ first, last, dayCount }) {
  const { leaveOwed } = useActions();
  const fillRange = useFillRange();
  const [isChoosing, setChoosing] = useState(false);
  const fill = /** @type {const} */ ({ first, last, kind: 'due' });
  return (
    <>
      <QuestionCard
        answers={[
          { label: rangeText.prayedAll, onPress: () => fillRange(fill) },
          { label: rangeText.chooseDays, onPress: () => setChoosing(true) },
          { label: rangeText.leaveOwed, onPress: leaveOwed },
        ]}
      >
        {rangeText.absence(first, last, dayCount)}
      </QuestionCard>
      {isChoosing && <RangeFiller initial={fill} onClose={() => setChoosing(false)} />}
    </>
  );
}
