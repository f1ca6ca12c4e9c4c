import { useState } from 'react';
import { Strip } from '../../components/frame/Strip.js';
import { useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectIsBeforeDawn, selectLivedDay } from '../../store/subjects/times.js';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';
import { formatPercent } from '../../strings/numbers.js';
import { SyncQuestions } from '../account/SyncQuestions.js';
import { Estimator } from '../debt/Estimator.js';
import { PlaceDialog } from '../place/PlaceDialog.js';
import { useAlerts } from '../problems/useAlerts.js';
import { usePassingMessage } from '../problems/usePassingMessage.js';
import { useProgress } from '../problems/useProgress.js';
import { useKazaOffer } from './useKazaOffer.js';
import { useOffer } from './useOffer.js';

/** @typedef {Parameters<typeof Strip>[0]} Line */

/** The strip covers nothing, so an undo can stay. */
const WITH_BUTTON_MS = 120_000;

/**
 * @param {NonNullable<ReturnType<typeof usePassingMessage>>} message
 * @param {ReturnType<typeof useKazaOffer>} kaza It is last, so that each next one is under the thumb.
 * @returns {Line}
 */
const lineOf = ({ text, isError, followUp, undo }, kaza) => ({
  kind: isError ? 'alert' : 'status',
  children: text,
  answers: [
    ...(followUp ? [followUp] : []),
    ...(undo ? [{ label: common.undo, spoken: `${common.undo}, ${text}`, onPress: undo }] : []),
    ...(kaza && !followUp && !isError ? [kaza] : []),
  ],
});

/** One thing at a time: a message, a problem, progress, an offer, or else the day's sum. */
export function TodayStrip() {
  const [opened, open] = useState(/** @type {'estimate' | 'place' | null} */ (null));
  const message = usePassingMessage(WITH_BUTTON_MS);
  const {
    alerts: [alert],
    dialog,
  } = useAlerts();
  const progress = useProgress();
  const offer = useOffer(open);
  const kaza = useKazaOffer();
  const summary = useSelect((state) =>
    dayText.summary(
      selectEntry(state, selectLivedDay(state)),
      selectIsBeforeDawn(state),
      selectSettings(state).mezhep,
    ),
  );

  /** @type {Line} */
  const line = (message && lineOf(message, kaza)) ??
    (alert && { kind: 'alert', children: alert.text, answers: alert.action && [alert.action] }) ??
    (progress && {
      kind: 'offer',
      children: `${progress.label}: ${formatPercent(Math.floor(progress.share * 100))}`,
    }) ??
    (kaza && { kind: 'offer', children: summary, answers: [kaza] }) ??
    offer ?? { kind: 'rest', children: summary };

  return (
    <>
      <Strip {...line} />
      {dialog}
      <SyncQuestions />
      {opened === 'estimate' && <Estimator onClose={() => open(null)} />}
      {opened === 'place' && <PlaceDialog onClose={() => open(null)} />}
    </>
  );
}
