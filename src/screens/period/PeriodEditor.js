import { usualDaysOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { PeriodDialog } from '../../components/period/PeriodDialog.js';
import { useSelect } from '../../store/hooks.js';
import { selectPeriods } from '../../store/journal.js';
import { selectPresentVakit } from '../../store/subjects/times.js';
import { usePeriodWishes } from './usePeriodWishes.js';

/** @param {Pick<Parameters<typeof PeriodDialog>[0], 'initial' | 'asksUsualDays' | 'onClose'>} props */
export function PeriodEditor(props) {
  const { wishFor, asked } = usePeriodWishes();
  return (
    <PeriodDialog
      {...props}
      now={useSelect(selectPresentVakit)}
      usualDays={usualDaysOf(props.initial.replaces, useSelect(selectPeriods))}
      asked={asked}
      onSave={(edit) => wishFor(edit, { onAgreed: props.onClose })}
    />
  );
}
