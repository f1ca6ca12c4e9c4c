import { ABROAD } from '@ibadet/core/domain/places/places.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Strip } from '../../components/frame/Strip.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectOffersEstimate } from '../../store/subjects/debts.js';
import { selectUnmarkedFastDay } from '../../store/subjects/fasts.js';
import { selectOffersReminders } from '../../store/subjects/reminders.js';
import { selectOffersPlace, selectSettings } from '../../store/subjects/settings.js';
import { selectIsBeforeDawn, selectLivedDay } from '../../store/subjects/times.js';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';
import { estimateText } from '../../strings/estimate.js';
import { fastText } from '../../strings/fasting.js';
import { formatPercent } from '../../strings/numbers.js';
import { placeText } from '../../strings/places.js';
import { reminderText } from '../../strings/reminders.js';
import { SyncQuestions } from '../account/SyncQuestions.js';
import { Estimator } from '../debt/Estimator.js';
import { PlaceDialog } from '../place/PlaceDialog.js';
import { useAlerts } from '../problems/useAlerts.js';
import { usePassingMessage } from '../problems/usePassingMessage.js';
import { useProgress } from '../problems/useProgress.js';
import { useKazaOffer } from './useKazaOffer.js';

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

/**
 * The first of the light offers that is open.
 * @param {(dialog: 'estimate' | 'place') => void} open
 * @returns {Line | null}
 */
function useOffer(open) {
  const { answerOffer, askForReminders, setFast } = useActions();
  /** @type {import('../../routes/routeTable.js').ScreenProps<'Today'>['navigation']} */
  const navigation = useNavigation();
  const fastDay = useSelect(selectUnmarkedFastDay);
  const offersEstimate = useSelect(selectOffersEstimate);
  const offersPlace = useSelect(selectOffersPlace);
  const offersReminders = useSelect(selectOffersReminders);
  const { city } = useSelect(selectSettings);

  /**
   * @param {Parameters<typeof answerOffer>[0]} offer
   * @param {string} children
   * @param {string} label
   * @param {() => void} onPress
   * @returns {Line}
   */
  const once = (offer, children, label, onPress) => ({
    kind: 'offer',
    children,
    answers: [
      { label, onPress },
      { label: common.noNeed, onPress: () => answerOffer(offer) },
    ],
  });

  if (fastDay) {
    const answers = [
      { label: fastText.keptYesterday, onPress: () => setFast(fastDay, 'kept') },
      {
        label: fastText.openYesterday,
        onPress: () => navigation.navigate('Day', { day: fastDay }),
      },
    ];
    return { kind: 'offer', children: fastText.unmarkedYesterday, answers };
  }
  if (offersEstimate)
    return once('estimate', estimateText.offer, estimateText.title, () => open('estimate'));
  if (offersPlace) {
    return once(
      'place',
      city === ABROAD ? placeText.offerCity : placeText.offerDistrict,
      placeText.accept,
      () => {
        answerOffer('place');
        open('place');
      },
    );
  }
  return offersReminders
    ? once('reminders', reminderText.offer, reminderText.allow, askForReminders)
    : null;
}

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
