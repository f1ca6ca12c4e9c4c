import { editOf, endingOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { useState } from 'react';
import { QuestionCard } from '../../components/frame/QuestionCard.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useSelect } from '../../store/hooks.js';
import { selectPresentVakit } from '../../store/subjects/times.js';
import { exemptText } from '../../strings/exemption.js';
import { PeriodEditor } from './PeriodEditor.js';
import { usePeriodWishes } from './usePeriodWishes.js';

/** Today's question about a period that reached its limit.
 * @param {{ period: import('@ibadet/core/domain/exemption/periods.js').Period }} props */
export function LapsedQuestion({ period }) {
  const now = useSelect(selectPresentVakit);
  const { wishFor, asked } = usePeriodWishes();
  const [opened, open] = useState(/** @type {'end' | 'usualDays' | null} */ (null));
  const answers = [
    { label: exemptText.pickDay, onPress: () => open('end') },
    { label: exemptText.stillOn, onPress: () => open('usualDays') },
  ];
  if (period.kind === 'period') {
    const extend = () => wishFor({ ...editOf(period), kind: 'postnatal' });
    answers.push({ label: exemptText.postnatal, onPress: extend });
  }
  return (
    <>
      <QuestionCard answers={answers}>{exemptText.lapsed(period)}</QuestionCard>
      {asked && <QuestionDialog {...asked} />}
      {opened && (
        <PeriodEditor
          initial={endingOf(period, now)}
          asksUsualDays={opened === 'usualDays'}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}
