import { addDays, isDay } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { namesOf } from '@ibadet/core/domain/calendar/namedDays.js';
import { ALL_PARTS } from '@ibadet/core/domain/prayer/prayers.js';
import { useRef } from 'react';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { common } from '../../strings/common.js';
import { formatDayWithWeekday, formatHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { announceNames } from '../../strings/namedDays.js';
import { DayAheadNote } from './DayAheadNote.js';
import { LiveDayEditor } from './LiveDayEditor.js';
import { LiveDayMakeUps } from './LiveDayMakeUps.js';
import { useTimesPlace } from './useTimesPlace.js';

/** @typedef {import('../../routes/routeTable.js').ScreenProps<'Day'>} Props */

/** @param {Props} props */
export function DayScreen(props) {
  return isDay(props.route.params.day) ? <EditableDay {...props} /> : <ImpossibleDay {...props} />;
}

/** @param {Props} props */
function ImpossibleDay({ navigation }) {
  return (
    <ProblemPage
      title={dayText.impossibleTitle}
      body={dayText.impossible}
      action={common.goHome}
      onAction={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );
}

/** @param {Props} props */
function EditableDay({ navigation, route }) {
  const { day } = route.params;
  const { dismissToast } = useActions();
  const today = useToday();
  const calendar = useSelect(selectCalendar);
  const { trackingStart } = useSelect(selectSettings);
  const uncounted = useSelect((state) => selectEntry(state, day).uncountedParts);
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  const place = useTimesPlace();
  const hijri = toHijri(day, calendar);
  if (!hijri) return <ImpossibleDay navigation={navigation} route={route} />;

  const uncountedNote = uncounted === ALL_PARTS ? dayText.uncounted : dayText.partlyUncounted;
  const note =
    trackingStart && day < trackingStart ? dayText.untracked : uncounted > 0 && uncountedNote;

  /** @param {number} count */
  function onStep(count) {
    dismissToast();
    navigation.setParams({ day: addDays(day, count) });
  }

  return (
    <ScreenFrame title={dayText.title} onBack={navigation.goBack} scrollRef={scroller}>
      <PeriodPanel
        gregorian={formatDayWithWeekday(day)}
        hijri={formatHijri(hijri)}
        occasion={announceNames(namesOf(day, calendar))}
        place={place}
        stepper={{
          previous: dayText.previous,
          next: dayText.next,
          canStep: (count) => toHijri(addDays(day, count), calendar) !== null,
          onStep,
        }}
      />
      <LiveDayEditor
        day={day}
        closedNote={day > today && <DayAheadNote day={day} />}
        note={note && <InlineNote>{note}</InlineNote>}
      >
        {day <= today && (
          <LiveDayMakeUps day={day} onUnfolded={() => scroller.current?.scrollToEnd()} />
        )}
      </LiveDayEditor>
    </ScreenFrame>
  );
}
