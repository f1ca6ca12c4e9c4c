import {
  HIJRI_YEARS,
  nearestRamazan,
  RAMAZAN,
  SEVVAL,
  toHijri,
} from '@ibadet/core/domain/calendar/hijri.js';
import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { fastingYear, outcomesTalliedIn } from '@ibadet/core/domain/fasting/fastStats.js';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FastCountList } from '../../components/fasting/FastCountList.js';
import { FastDayList } from '../../components/fasting/FastDayList.js';
import { FastYearCard } from '../../components/fasting/FastYearCard.js';
import { ProgressRing } from '../../components/fasting/ProgressRing.js';
import { Select } from '../../components/forms/Select.js';
import { Afterwards } from '../../components/frame/Afterwards.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { TEXT_SCALE } from '../../components/theme.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Panel } from '../../components/ui/Panel.js';
import { Row } from '../../components/ui/Row.js';
import { Text } from '../../components/ui/Text.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectJournal } from '../../store/journal.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectDebts } from '../../store/subjects/debts.js';
import { HIJRI_MONTHS } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { fastText } from '../../strings/fasting.js';
import { AlmsRows } from '../alms/AlmsRows.js';
import { useTurnedPeriod } from '../calendar/useTurnedPeriod.js';
import { RamazanFill } from './RamazanFill.js';

/** @import { HijriMonth } from '@ibadet/core/domain/calendar/hijri.js' */

const MONTH_OPTIONS = HIJRI_MONTHS.map((label, index) => ({ value: String(index + 1), label }));
const YEAR_OPTIONS = HIJRI_YEARS.map((year) => ({ value: String(year), label: String(year) }));

/** @param {import('../../routes/routeTable.js').ScreenProps<'Fasting'>} props */
export function FastingScreen({ navigation }) {
  const today = useToday();
  const journal = useSelect(selectJournal);
  const calendar = useSelect(selectCalendar);
  const owed = useSelect((state) => selectDebts(state).fast.owed);
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));

  const now = toHijri(today, calendar) ?? { year: HIJRI_YEARS[0], month: 1, date: 1 };
  const current = { year: now.year, month: now.month };
  const [shown, turnTo] = useTurnedPeriod(current);
  const year = useMemo(
    () => fastingYear(shown.year, { journal, calendar, today }),
    [shown.year, journal, calendar, today],
  );
  const { days, counts, fasted } = year.months[shown.month - 1];
  const isRamazan = shown.month === RAMAZAN;

  /** @param {HijriMonth} month */
  function show(month) {
    turnTo(month);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  /** @param {number} month */
  const showMonth = (month) => show({ year: shown.year, month });

  return (
    <ScreenFrame
      title={fastText.title}
      onBack={navigation.goBack}
      scrollRef={scroller}
      action={
        <Row style={styles.shortcuts}>
          <Button kind="plain" label={fastText.thisMonth} onPress={() => show(current)} />
          <Button
            kind="plain"
            icon="moon-waning-crescent"
            label={fastText.ramazan}
            onPress={() => show(nearestRamazan(current))}
          />
        </Row>
      }
    >
      <Row>
        <Select
          label={fastText.monthPicker}
          options={MONTH_OPTIONS}
          value={String(shown.month)}
          onChange={(month) => showMonth(Number(month))}
          style={styles.month}
        />
        <Select
          label={fastText.yearPicker}
          options={YEAR_OPTIONS}
          value={String(shown.year)}
          onChange={(chosen) => show({ year: Number(chosen), month: shown.month })}
          style={styles.year}
        />
      </Row>
      <Panel plain>
        <Row style={styles.summary}>
          <ProgressRing
            fasted={days.map(({ outcome }) => isFasted(outcome))}
            isDue={isRamazan}
            spoken={fastText.ring(shown, fasted, days.length)}
          />
          <View style={styles.counts}>
            <FastCountList
              counts={counts}
              outcomes={outcomesTalliedIn(shown.month)}
              tone="onPanel"
            />
            <Text variant="small" tone="goldOnPanel">
              {isRamazan
                ? fastText.teravihs(year.teravihs)
                : shown.month === SEVVAL
                  ? fastText.sevval(counts.voluntary)
                  : fastText.noneDue}
            </Text>
          </View>
        </Row>
      </Panel>
      {counts.unrecorded > 0 && <InlineNote>{fastText.unrecordedHint}</InlineNote>}
      <RamazanFill shown={shown} />
      <LinkRow
        icon="history"
        label={debtText.owed(fastText.title, owed)}
        onPress={() => navigation.navigate('Debt', { borc: 'oruc' })}
      />
      <AlmsRows {...{ now, owed }} />
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.section}>
        {fastText.days}
      </Text>
      <FastDayList
        month={shown.month}
        days={days}
        today={today}
        onOpenDay={(day) => navigation.navigate('Day', { day })}
      />
      <Afterwards>
        <Text role="heading" aria-level={2} variant="subtitle" style={styles.section}>
          {fastText.year(shown.year)}
        </Text>
        <FastYearCard year={year} onOpenMonth={showMonth} />
      </Afterwards>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 3, flexShrink: 1, flexBasis: 160 * TEXT_SCALE },
  year: { flexGrow: 1, flexBasis: 116 * TEXT_SCALE },
  summary: { justifyContent: 'center', columnGap: 14, paddingVertical: 4 },
  shortcuts: { gap: 0, flexShrink: 1 },
  counts: { flexGrow: 1, flexBasis: 120 * TEXT_SCALE, gap: 6 },
  section: { marginTop: 8, paddingLeft: 2 },
});
