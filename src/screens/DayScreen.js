import { DayEditor } from '../components/DayEditor.js';
import { Message } from '../components/Message.js';
import { Note } from '../components/Note.js';
import { Notice } from '../components/Notice.js';
import { PeriodPanel } from '../components/PeriodPanel.js';
import { ScreenFrame } from '../components/ScreenFrame.js';
import { addDays, isDay } from '../domain/days.js';
import { toHijri } from '../domain/hijri.js';
import { useSelect } from '../store/hooks.js';
import { selectSettings } from '../store/selectors.js';
import { useDayEditor } from '../store/useDayEditor.js';
import { common, dayText, formatDayWithWeekday, formatHijri, screenTitles } from '../strings.js';

/** @typedef {import('../routes/routeList.js').StackProps<'Day'>} Props */

/** @param {Props} props */
export function DayScreen(props) {
  return isDay(props.route.params.day) ? <EditableDay {...props} /> : <ImpossibleDay {...props} />;
}

/** @param {Props} props */
function ImpossibleDay({ navigation }) {
  return (
    <Message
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
  const { hijri, tickedYesterday, onDismissNotice, ...editor } = useDayEditor(day);
  const { trackingStart, hijriOffset } = useSelect(selectSettings);
  if (!hijri) return <ImpossibleDay navigation={navigation} route={route} />;

  return (
    <ScreenFrame
      title={screenTitles.Day}
      onBack={navigation.goBack}
      notice={
        tickedYesterday && <Notice onDismiss={onDismissNotice}>{dayText.tickedYesterday}</Notice>
      }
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
      {trackingStart && day < trackingStart && <Note>{dayText.untracked}</Note>}
    </ScreenFrame>
  );
}
