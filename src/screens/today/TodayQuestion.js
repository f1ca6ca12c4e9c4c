import { useShallow } from 'zustand/react/shallow';
import { QuestionCard } from '../../components/frame/QuestionCard.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectLapsedPeriod } from '../../store/subjects/periods.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectAbsence } from '../../store/subjects/ranges.js';
import { placeText } from '../../strings/places.js';
import { LapsedQuestion } from '../period/LapsedQuestion.js';
import { AbsenceQuestion } from './AbsenceQuestion.js';

/** @param {{ kind: import('./useQuestion.js').QuestionKind, onChoosePlace: () => void, onOpenSettings: () => void }} props */
export function TodayQuestion({ kind, onChoosePlace, onOpenSettings }) {
  const { keepPlace } = useActions();
  const place = useSelect(selectPlace);
  const lapsed = useSelect(selectLapsedPeriod);
  const absence = useSelect(useShallow(selectAbsence));
  if (kind === 'lapsed') return lapsed && <LapsedQuestion period={lapsed} />;
  if (kind === 'absence') return absence && <AbsenceQuestion {...{ absence, onOpenSettings }} />;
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
