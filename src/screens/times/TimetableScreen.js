import {
  addMonths,
  dateOf,
  daysIn,
  monthNumberOf,
  monthOf,
  weekdayOf,
} from '@ibadet/core/domain/calendar/days.js';
import {
  daysOfHijriMonth,
  hijriMonthsIn,
  monthsCovered,
  RAMAZAN,
  SABAN,
  toHijri,
} from '@ibadet/core/domain/calendar/hijri.js';
import { qiblaFrom } from '@ibadet/core/domain/places/qibla.js';
import { methodAt } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { timesSheet } from '../../components/paper/timesSheet.js';
import { GUTTER } from '../../components/theme.js';
import { FITS_ONE_LINE, TimesHead, TimesRow } from '../../components/times/TimesTable.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectTimetable } from '../../store/subjects/times.js';
import { calendarText } from '../../strings/calendar.js';
import {
  formatDayOfYear,
  formatDayWithWeekday,
  formatHijri,
  formatHijriMonth,
  formatHijriSpan,
  formatMonth,
  MONTHS,
  SHORT_WEEKDAYS,
} from '../../strings/dates.js';
import { paperText } from '../../strings/paper.js';
import { placeText } from '../../strings/places.js';
import { timesText } from '../../strings/times.js';
import { useTurnedPeriod } from '../calendar/useTurnedPeriod.js';
import { useTimesPlace } from '../day/useTimesPlace.js';
import { PlaceDialog } from '../place/PlaceDialog.js';
import { PrintButton } from '../PrintButton.js';

/**
 * @import { Month } from '@ibadet/core/domain/calendar/days.js'
 * @import { HijriCalendar } from '@ibadet/core/domain/calendar/hijri.js'
 */

/** Two rows, so that today's is not at the very top. */
const ABOVE_TODAY = 80;

/**
 * @param {Month} month
 * @param {HijriCalendar} calendar
 */
const sheetOfMonth = (month, calendar) => ({
  title: formatMonth(month),
  subtitle: formatHijriSpan(hijriMonthsIn(month, calendar)),
  rows: daysIn(month).map((day) => ({
    day,
    label: `${dateOf(day)} ${SHORT_WEEKDAYS[weekdayOf(day)]}`,
    spoken: formatDayWithWeekday(day),
  })),
});

/**
 * @param {number} year
 * @param {HijriCalendar} calendar
 */
function sheetOfRamazan(year, calendar) {
  const month = { year, month: RAMAZAN };
  const days = daysOfHijriMonth(month, calendar);
  return {
    title: formatHijriMonth(month),
    subtitle: [days[0], days[days.length - 1]].map(formatDayOfYear).join(' – '),
    rows: days.map((day, index) => ({
      day,
      label: `${index + 1}. gün`,
      detail: `${dateOf(day)} ${MONTHS[monthNumberOf(day) - 1].slice(0, 3)}`,
      spoken: `${formatDayWithWeekday(day)}, ${formatHijri({ ...month, date: index + 1 })}`,
    })),
  };
}

/** @param {import('../../routes/routeTable.js').ScreenProps<'Timetable'>} props */
export function TimetableScreen({ navigation }) {
  const today = useToday();
  const calendar = useSelect(selectCalendar);
  const place = useSelect(selectPlace);
  const timetable = useSelect(selectTimetable);
  const placeName = useTimesPlace();
  const [month, turnTo] = useTurnedPeriod(monthOf(today));
  const [wantsImsakiye, setWantsImsakiye] = useState(false);
  const [isChoosing, setChoosing] = useState(false);
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const showToday = useCallback(
    (/** @type {number} */ y) =>
      scroller.current?.scrollTo({ y: y - ABOVE_TODAY, animated: false }),
    [],
  );
  const dialog = isChoosing && <PlaceDialog onClose={() => setChoosing(false)} />;

  const hijri = toHijri(today, calendar);
  const ramazanYear = hijri && [SABAN, RAMAZAN].includes(hijri.month) ? hijri.year : null;
  const isImsakiye = wantsImsakiye && ramazanYear !== null;
  const { title, subtitle, rows } = isImsakiye
    ? sheetOfRamazan(ramazanYear, calendar)
    : sheetOfMonth(month, calendar);
  const covered = monthsCovered(calendar);
  const qibla = place && qiblaFrom(place);

  const panel = (
    <PeriodPanel
      gregorian={title}
      hijri={subtitle}
      place={placeName}
      occasion={qibla === null ? undefined : timesText.qibla(qibla)}
      stepper={{
        previous: calendarText.previous,
        next: calendarText.next,
        canStep: (count) =>
          !isImsakiye &&
          addMonths(month, count) >= covered.first &&
          addMonths(month, count) <= covered.last,
        onStep: (count) => turnTo(addMonths(month, count)),
      }}
    />
  );

  return (
    <>
      <ScreenFrame
        title={timesText.title}
        onBack={navigation.goBack}
        action={
          place &&
          ramazanYear && (
            <Button
              kind="tonal"
              label={isImsakiye ? timesText.byMonth : timesText.imsakiye}
              onPress={() => setWantsImsakiye(!isImsakiye)}
            />
          )
        }
      >
        {place && timetable ? (
          (padding) => (
            <>
              <View style={styles.head}>
                {FITS_ONE_LINE && panel}
                <TimesHead isImsakiye={isImsakiye} />
              </View>
              <ScrollView key={title} ref={scroller} tabIndex={0} contentContainerStyle={padding}>
                {!FITS_ONE_LINE && panel}
                {rows.map(({ day, ...words }) => (
                  <TimesRow
                    key={day}
                    {...words}
                    times={timetable(day)}
                    isToday={day === today}
                    isImsakiye={isImsakiye}
                    onPlaced={day === today ? showToday : undefined}
                  />
                ))}
                <View style={styles.notes}>
                  {rows.some(({ day }) => !timetable(day)) && (
                    <InlineNote kind="highlight">{timesText.noTimes}</InlineNote>
                  )}
                  <InlineNote>{timesText.methods[methodAt(place)]}</InlineNote>
                  <PrintButton
                    label={paperText.printTimes}
                    makePage={() =>
                      timesSheet({
                        ...{ title, isImsakiye, timetable, calendar },
                        placeName: placeName ?? '',
                        method: timesText.methods[methodAt(place)],
                        days: rows.map(({ day }) => day),
                      })
                    }
                  />
                  <Button
                    kind="tonal"
                    icon="map-marker-outline"
                    label={placeText.change}
                    onPress={() => setChoosing(true)}
                  />
                </View>
              </ScrollView>
            </>
          )
        ) : (
          <>
            <InlineNote kind="highlight">{timesText.noPlace}</InlineNote>
            <Button
              icon="map-marker-outline"
              label={placeText.accept}
              onPress={() => setChoosing(true)}
            />
          </>
        )}
      </ScreenFrame>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: 4, paddingHorizontal: GUTTER },
  notes: { gap: 10, paddingTop: 10 },
});
