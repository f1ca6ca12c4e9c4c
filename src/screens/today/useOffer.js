import { ABROAD } from '@ibadet/core/domain/places/places.js';
import { useNavigation } from '@react-navigation/native';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectOffersSafekeeping } from '../../store/subjects/account.js';
import { selectOffersEstimate } from '../../store/subjects/debts.js';
import { selectUnmarkedFastDay } from '../../store/subjects/fasts.js';
import { selectReminderOffer } from '../../store/subjects/reminders.js';
import { selectOffersPlace, selectSettings } from '../../store/subjects/settings.js';
import { common } from '../../strings/common.js';
import { estimateText } from '../../strings/estimate.js';
import { fastText } from '../../strings/fasting.js';
import { placeText } from '../../strings/places.js';
import { reminderText } from '../../strings/reminders.js';
import { safekeepingText } from '../../strings/safekeeping.js';

/** @import { Line } from './TodayStrip.js' */

/**
 * The first of the light offers that is open.
 * @param {(dialog: 'estimate' | 'place') => void} open
 * @returns {Line | null}
 */
export function useOffer(open) {
  const { answerOffer, setFast, askForReminders, declineReminders, takeVakits, askForExactAlarms } =
    useActions();
  /** @type {import('../../routes/routeTable.js').ScreenProps<'Today'>['navigation']} */
  const navigation = useNavigation();
  const fastDay = useSelect(selectUnmarkedFastDay);
  const offersEstimate = useSelect(selectOffersEstimate);
  const offersPlace = useSelect(selectOffersPlace);
  const reminderOffer = useSelect(selectReminderOffer);
  const offersSafekeeping = useSelect(selectOffersSafekeeping);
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
      {
        label: common.noNeed,
        onPress: offer === 'reminders' ? declineReminders : () => answerOffer(offer),
      },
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
  if (reminderOffer === 'reminders')
    return once(reminderOffer, reminderText.offer, reminderText.allow, askForReminders);
  if (reminderOffer === 'vakits')
    return once(reminderOffer, reminderText.offerVakits, reminderText.takeVakits, takeVakits);
  if (reminderOffer)
    return once(
      reminderOffer,
      reminderText.offerExact,
      reminderText.needsExact.label,
      askForExactAlarms,
    );
  if (!offersSafekeeping) return null;
  return once('safekeeping', safekeepingText.offer, safekeepingText.accept, () => {
    answerOffer('safekeeping');
    navigation.navigate('Safekeeping');
  });
}
