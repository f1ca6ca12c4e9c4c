import { isPlausibleToday } from '@ibadet/core/domain/entries/wrongClock.js';
import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { RunEndDialog } from '../../components/day/RunEndDialog.js';
import { Prompt } from '../../components/frame/Prompt.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectLapsedRun } from '../../store/journal.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectOffersEstimate } from '../../store/subjects/debts.js';
import { selectIsPartial } from '../../store/subjects/partial.js';
import { selectAbsence } from '../../store/subjects/ranges.js';
import { selectOffersReminders } from '../../store/subjects/reminders.js';
import { common } from '../../strings/common.js';
import { estimateText } from '../../strings/estimate.js';
import { exemptText } from '../../strings/exemption.js';
import { rangeText } from '../../strings/range.js';
import { reminderText } from '../../strings/reminders.js';
import { Estimator } from '../debt/Estimator.js';
import { RangeFiller } from '../range/RangeFiller.js';
import { useFillRange } from '../range/useFillRange.js';

/** Today asks one thing at a time, and first what most affects the debt. */
export function TodayPrompts() {
  const lapsedRun = useSelect(useShallow(selectLapsedRun));
  const absence = useSelect(useShallow(selectAbsence));
  const offersEstimate = useSelect(selectOffersEstimate);
  const offersReminders = useSelect(selectOffersReminders);
  const isBusy = useSelect((state) => state.progress !== null);
  const isClockWrong = useSelect((state) => !isPlausibleToday(state.today, selectCalendar(state)));
  // Days that a restore or another phone has yet to bring would pass for an absence.
  const isPartial = useSelect(selectIsPartial);
  const pulledOn = useSyncStatus((status) => status.pulledOn);
  const awaitsPull = useSelect(
    (state) => isSignedIn(selectAccount(state)) && pulledOn !== state.today,
  );
  if (isBusy || isClockWrong || isPartial || (awaitsPull && (lapsedRun || absence))) return null;
  if (lapsedRun) return <LapsedRunPrompt run={lapsedRun} />;
  if (absence) return <AbsencePrompt {...absence} />;
  if (offersEstimate) return <EstimatePrompt />;
  return offersReminders ? <RemindersPrompt /> : null;
}

/** @param {{ run: import('@ibadet/core/domain/exemption/exemptDays.js').Run }} props */
function LapsedRunPrompt({ run }) {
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
      <Prompt answers={answers}>{exemptText.lapsed(run)}</Prompt>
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
function AbsencePrompt({ first, last, dayCount }) {
  const { leaveOwed } = useActions();
  const fillRange = useFillRange();
  const [isChoosing, setChoosing] = useState(false);
  const fill = /** @type {const} */ ({ first, last, kind: 'due' });
  return (
    <>
      <Prompt
        answers={[
          { label: rangeText.prayedAll, onPress: () => fillRange(fill) },
          { label: rangeText.chooseDays, onPress: () => setChoosing(true) },
          { label: rangeText.leaveOwed, onPress: leaveOwed },
        ]}
      >
        {rangeText.absence(first, last, dayCount)}
      </Prompt>
      {isChoosing && <RangeFiller initial={fill} onClose={() => setChoosing(false)} />}
    </>
  );
}

function EstimatePrompt() {
  const { answerOffer } = useActions();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Prompt
        answers={[
          { label: estimateText.title, onPress: () => setOpen(true) },
          { label: common.noNeed, onPress: () => answerOffer('estimate') },
        ]}
      >
        {estimateText.offer}
      </Prompt>
      {isOpen && <Estimator onClose={() => setOpen(false)} />}
    </>
  );
}

function RemindersPrompt() {
  const { answerOffer, askForReminders } = useActions();
  return (
    <Prompt
      answers={[
        { label: reminderText.allow, onPress: askForReminders },
        { label: common.noNeed, onPress: () => answerOffer('reminders') },
      ]}
    >
      {reminderText.offer}
    </Prompt>
  );
}
