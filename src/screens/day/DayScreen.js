import { addDays, isDay } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { DayEditor } from '../../components/day/DayEditor.js';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Toast } from '../../components/ui/Toast.js';
import { useSelect } from '../../store/hooks.js';
import { selectSettings } from '../../store/settings.js';
import { common } from '../../strings/common.js';
import { formatDayWithWeekday, formatHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { useDayEditor } from './useDayEditor.js';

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
  const { hijri, tickedYesterday, onDismissToast, ...editor } = useDayEditor(day);
  const { trackingStart, hijriOffset } = useSelect(selectSettings);
  if (!hijri) return <ImpossibleDay navigation={navigation} route={route} />;

  return (
    <ScreenFrame
      title={dayText.title}
      onBack={navigation.goBack}
      toast={tickedYesterday && <Toast onDismiss={onDismissToast}>{dayText.tickedYesterday}</Toast>}
    >
      <PeriodPanel
        gregorian={formatDayWithWeekday(day)}
        hijri={formatHijri(hijri)}
        stepper={{
          previous: dayText.previous,
          next: dayText.next,
          canStep: (count) => toHijri(addDays(day, count), hijriOffset) !== null,
          onStep: (count) => navigation.setParams({ day: addDays(day, count) }),
        }}
      />
      <DayEditor {...editor} hijri={hijri} />
      {trackingStart && day < trackingStart && <InlineNote>{dayText.untracked}</InlineNote>}
    </ScreenFrame>
  );
}
