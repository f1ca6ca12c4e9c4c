import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { isKandil, namesOf } from '@ibadet/core/domain/calendar/namedDays.js';
import { useState } from 'react';
import { TodayPanel } from '../../components/day/TodayPanel.js';
import { DebtBadge } from '../../components/debt/DebtBadge.js';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { DropsPressContext } from '../../components/ui/Touchable.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectDebts, selectIsTracking, selectPrayersOwed } from '../../store/subjects/debts.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectFastDay, selectKeepsPlaceTime, selectLivedDay } from '../../store/subjects/times.js';
import { common } from '../../strings/common.js';
import { formatDayWithWeekday, formatHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { announceNames } from '../../strings/namedDays.js';
import { LiveDayEditor } from '../day/LiveDayEditor.js';
import { PlaceDialog } from '../place/PlaceDialog.js';
import { ClockNotices } from './ClockNotices.js';
import { LiveCountdown } from './LiveCountdown.js';
import { TodayQuestion } from './TodayQuestion.js';
import { useQuestion } from './useQuestion.js';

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
  const prayerDay = useSelect(selectLivedDay);
  const fastDay = useSelect(selectFastDay);
  const { trackingStart } = useSelect(selectSettings);
  const isTracking = useSelect(selectIsTracking);
  const fastsOwed = useSelect((state) => selectDebts(state).fast.owed);
  const place = useSelect(selectPlace);
  const keepsPlaceTime = useSelect(selectKeepsPlaceTime);
  const { question, taps } = useQuestion();
  const [isChoosingPlace, setChoosingPlace] = useState(false);
  const choosePlace = () => setChoosingPlace(true);
  const openSettings = () => navigation.navigate('Settings');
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

  const isFirstDay = trackingStart === today && prayerDay === today;
  // A blessed night lasts until dawn.
  const lastEvening = prayerDay < today ? namesOf(prayerDay, calendar).filter(isKandil) : [];

  return (
    <ScreenFrame
      title={dayText.todayTitle}
      onMenu={navigation.openDrawer}
      action={<LiveDebtBadge onPress={() => navigation.navigate('Debt')} />}
    >
      <TodayPanel
        gregorian={formatDayWithWeekday(today)}
        hijri={formatHijri(hijri)}
        occasion={announceNames([...lastEvening, ...namesOf(today, calendar)])}
        place={place}
        isOnOtherClock={!keepsPlaceTime}
        countdown={<LiveCountdown onPress={() => navigation.navigate('Timetable')} />}
        onOpenCalendar={() => navigation.navigate('Calendar', {})}
        onChoosePlace={choosePlace}
      />
      <DropsPressContext value={taps.dropsOnQuestion}>
        {question && (
          <TodayQuestion
            kind={question}
            onChoosePlace={choosePlace}
            onOpenSettings={openSettings}
          />
        )}
        <ClockNotices
          onOpenDay={(day) => navigation.navigate('Day', { day })}
          onOpenSettings={openSettings}
        />
      </DropsPressContext>
      <DropsPressContext value={taps.dropsOnList}>
        <LiveDayEditor
          day={today}
          {...{ prayerDay, fastDay, fastsOwed }}
          note={
            isTracking ? (
              isFirstDay && <InlineNote kind="highlight">{dayText.firstDay}</InlineNote>
            ) : (
              <InlineNote>{dayText.paused}</InlineNote>
            )
          }
          onOpenFasting={() => navigation.navigate('Fasting')}
        />
      </DropsPressContext>
      {isChoosingPlace && <PlaceDialog onClose={() => setChoosingPlace(false)} />}
    </ScreenFrame>
  );
}
