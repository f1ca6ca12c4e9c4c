import { entryOf } from '@ibadet/core/domain/entries/entries.js';
import {
  editByFast,
  editOf,
  endByPrayer,
  switchOff,
  switchOn,
} from '@ibadet/core/domain/exemption/periodControls.js';
import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { useMemo, useRef, useState } from 'react';
import { QuestionDialog, yesOrNo } from '../../components/ui/QuestionDialog.js';
import { useActions } from '../../store/hooks.js';
import { exemptText } from '../../strings/exemption.js';
import { PeriodEditor } from './PeriodEditor.js';
import { usePeriodWishes } from './usePeriodWishes.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Edit, Step } from '@ibadet/core/domain/exemption/periodControls.js'
 */

/**
 * The taps on a day's list that bear on "Özel hâl", and the dialog that they lead to.
 * @param {Day} day
 * @param {Day} prayerDay Until imsak, the day before.
 * @param {Day} fastDay Before sahur, the day before.
 */
export function usePeriodControls(day, prayerDay, fastDay) {
  const { readPeriodInput, setFast } = useActions();
  const { wishFor, ask, asked } = usePeriodWishes();
  const [draft, setDraft] = useState(/** @type {Edit | null} */ (null));
  const stillOnDay = useRef('');

  const handlers = useMemo(() => {
    /** @param {Day} dayInIt */
    function onDetails(dayInIt) {
      const period = periodOn(readPeriodInput().periods, dayInIt);
      setDraft(period && editOf(period));
    }

    /** @param {Step | null} step */
    function take(step) {
      if (step && 'wish' in step) wishFor(step.wish, { onDetails });
      else setDraft(step && step.draft);
    }

    return {
      onDetails,

      /** @param {boolean} on */
      onExempt: (on) =>
        take(on ? switchOn(day, readPeriodInput()) : switchOff(prayerDay, readPeriodInput())),

      /** @param {import('@ibadet/core/domain/fasting/fasts.js').FastStatus | null} status */
      onFast(status) {
        const input = readPeriodInput();
        const edit = isFasted(status) && editByFast(fastDay, input);
        if (!edit) return setFast(fastDay, status);
        const isStillOn = entryOf(input.journal, fastDay).exempt;
        const title = isStillOn ? exemptText.hasEnded : exemptText.endedBeforeImsak;
        const words = edit.keepsFirstFast
          ? exemptText.fastCompleted
          : { title, body: exemptText.endedByFast };
        const keep = () => wishFor(edit, { onAgreed: () => setFast(fastDay, status), onDetails });
        ask({ ...words, answers: yesOrNo(keep, () => setFast(fastDay, 'excused')) });
      },

      /** @param {import('@ibadet/core/domain/prayer/prayers.js').Ticks} ticked */
      onPrayed(ticked) {
        const edit = endByPrayer(prayerDay, ticked, readPeriodInput());
        if (!edit?.until || stillOnDay.current === prayerDay) return;
        ask({
          title: exemptText.hasEnded,
          body: exemptText.endedByPrayer(edit.until),
          answers: yesOrNo(
            () => wishFor(edit, { onDetails }),
            () => (stillOnDay.current = prayerDay),
          ),
        });
      },
    };
  }, [day, prayerDay, fastDay, readPeriodInput, setFast, wishFor, ask]);

  const dialog = draft ? (
    <PeriodEditor initial={draft} onClose={() => setDraft(null)} />
  ) : (
    asked && <QuestionDialog {...asked} />
  );
  return { ...handlers, dialog };
}
