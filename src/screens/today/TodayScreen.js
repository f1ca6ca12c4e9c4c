import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { DayEditor } from '../../components/day/DayEditor.js';
import { DebtBadge } from '../../components/debt/DebtBadge.js';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Toast } from '../../components/ui/Toast.js';
import { selectPrayersOwed } from '../../store/debts.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectOffersLastNight } from '../../store/prayers.js';
import { selectSettings } from '../../store/settings.js';
import { common } from '../../strings/common.js';
import { formatDayWithWeekday, formatHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { useDayEditor } from '../day/useDayEditor.js';

/** Subscribes by itself, so that a make-up or a past day's tick does not repaint Today.
 * @param {{ onPress: () => void }} props */
function LiveDebtBadge({ onPress }) {
  return <DebtBadge owed={useSelect(selectPrayersOwed)} onPress={onPress} />;
}

/** @param {import('../../routes/routeTable.js').ScreenProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const today = useToday();
  const { readClock } = useActions();
  const { hijri, tickedYesterday, onDismissToast, ...editor } = useDayEditor(today);

  const offersLastNight = useSelect(selectOffersLastNight);
  const { trackingStart } = useSelect(selectSettings);

  if (!hijri) {
    return (
      <ProblemPage
        title={dayText.clockTitle}
        body={dayText.impossible}
        action={common.retry}
        onAction={readClock}
      />
    );
  }

  return (
    <ScreenFrame
      title={dayText.todayTitle}
      onMenu={navigation.openDrawer}
      action={<LiveDebtBadge onPress={() => navigation.navigate('Debt')} />}
      toast={tickedYesterday && <Toast onDismiss={onDismissToast}>{dayText.tickedYesterday}</Toast>}
    >
      <PeriodPanel gregorian={formatDayWithWeekday(today)} hijri={formatHijri(hijri)} />
      {trackingStart === today && <InlineNote kind="highlight">{dayText.firstDay}</InlineNote>}
      {offersLastNight && (
        <LinkRow
          icon="weather-night"
          label={dayText.lastNight}
          hint={dayText.lastNightHint}
          onPress={() => navigation.navigate('Day', { day: addDays(today, -1) })}
        />
      )}
      <DayEditor {...editor} hijri={hijri} onOpenFasting={() => navigation.navigate('Fasting')} />
    </ScreenFrame>
  );
}
