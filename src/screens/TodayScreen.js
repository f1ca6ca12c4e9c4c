import { DayEditor } from '../components/DayEditor.js';
import { DebtBadge } from '../components/DebtBadge.js';
import { LinkRow } from '../components/LinkRow.js';
import { Message } from '../components/Message.js';
import { Note } from '../components/Note.js';
import { Notice } from '../components/Notice.js';
import { PeriodPanel } from '../components/PeriodPanel.js';
import { ScreenFrame } from '../components/ScreenFrame.js';
import { addDays } from '../domain/days.js';
import { useActions, useSelect, useToday } from '../store/hooks.js';
import { selectOffersLastNight, selectPrayersOwed, selectSettings } from '../store/selectors.js';
import { useDayEditor } from '../store/useDayEditor.js';
import { common, dayText, formatDayWithWeekday, formatHijri, screenTitles } from '../strings.js';

/** Subscribes by itself, so that a make-up or a past day's tick does not repaint Today.
 * @param {{ onPress: () => void }} props */
function LiveDebtBadge({ onPress }) {
  return <DebtBadge owed={useSelect(selectPrayersOwed)} onPress={onPress} />;
}

/** @param {import('../routes/routeList.js').TabProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const today = useToday();
  const { readClock } = useActions();
  const { hijri, tickedYesterday, onDismissNotice, ...editor } = useDayEditor(today);

  const offersLastNight = useSelect(selectOffersLastNight);
  const { trackingStart } = useSelect(selectSettings);

  if (!hijri) {
    return (
      <Message
        title={dayText.clockTitle}
        body={dayText.impossible}
        action={common.retry}
        onAction={readClock}
      />
    );
  }

  return (
    <ScreenFrame
      title={screenTitles.Today}
      onMenu={navigation.openDrawer}
      action={<LiveDebtBadge onPress={() => navigation.navigate('Debt')} />}
      notice={
        tickedYesterday && <Notice onDismiss={onDismissNotice}>{dayText.tickedYesterday}</Notice>
      }
    >
      <PeriodPanel gregorian={formatDayWithWeekday(today)} hijri={formatHijri(hijri)} />
      {trackingStart === today && <Note kind="highlight">{dayText.firstDay}</Note>}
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
