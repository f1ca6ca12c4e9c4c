import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { isKandil, namesOf } from '@ibadet/core/domain/calendar/namedDays.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { DebtBadge } from '../../components/debt/DebtBadge.js';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectDebts, selectPrayersOwed } from '../../store/subjects/debts.js';
import { selectIsBeforeDawn } from '../../store/subjects/prayers.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { common } from '../../strings/common.js';
import { formatDayWithWeekday, formatHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { announceNames } from '../../strings/namedDays.js';
import { LiveDayEditor } from '../day/LiveDayEditor.js';
import { useTimesPlace } from '../day/useTimesPlace.js';
import { ClockNotices } from './ClockNotices.js';

/** Subscribes by itself, so that a make-up or a past day's tick does not repaint Today.
 * @param {{ onPress: () => void }} props */
function LiveDebtBadge({ onPress }) {
  return <DebtBadge owed={useSelect(selectPrayersOwed)} onPress={onPress} />;
}

/** @param {import('../../routes/routeTable.js').ScreenProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const today = useToday();
  const { readClock } = useActions();
  const calendar = useSelect(selectCalendar);
  const isNightStill = useSelect(selectIsBeforeDawn);
  const { trackingStart } = useSelect(selectSettings);
  const fastsOwed = useSelect((state) => selectDebts(state).fast.owed);
  const place = useTimesPlace();
  const hijri = toHijri(today, calendar);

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

  // A blessed night lasts until dawn.
  const lastEvening = isNightStill ? namesOf(addDays(today, -1), calendar).filter(isKandil) : [];

  return (
    <ScreenFrame
      title={dayText.todayTitle}
      onMenu={navigation.openDrawer}
      action={<LiveDebtBadge onPress={() => navigation.navigate('Debt')} />}
    >
      <PeriodPanel
        gregorian={formatDayWithWeekday(today)}
        hijri={formatHijri(hijri)}
        occasion={announceNames([...lastEvening, ...namesOf(today, calendar)])}
        place={place}
        action={{
          spoken: dayText.openCalendar,
          onPress: () => navigation.navigate('Calendar', {}),
        }}
      />
      <ClockNotices
        onOpenDay={(day) => navigation.navigate('Day', { day })}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <LiveDayEditor
        day={today}
        hijri={hijri}
        fastsOwed={fastsOwed}
        withLastNight={isNightStill}
        note={
          trackingStart === today && <InlineNote kind="highlight">{dayText.firstDay}</InlineNote>
        }
        onOpenFasting={() => navigation.navigate('Fasting')}
      />
    </ScreenFrame>
  );
}
