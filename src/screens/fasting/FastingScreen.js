import { HIJRI_YEARS, RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FastCountList } from '../../components/fasting/FastCountList.js';
import { FastDayList } from '../../components/fasting/FastDayList.js';
import { FastYearCard } from '../../components/fasting/FastYearCard.js';
import { ProgressRing } from '../../components/fasting/ProgressRing.js';
import { Select } from '../../components/forms/Select.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Button } from '../../components/ui/Button.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Panel } from '../../components/ui/Panel.js';
import { Row } from '../../components/ui/Row.js';
import { Text } from '../../components/ui/Text.js';
import { selectDebts } from '../../store/debts.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectJournal } from '../../store/journal.js';
import { selectSettings } from '../../store/settings.js';
import { HIJRI_MONTHS } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { fastText } from '../../strings/fasting.js';
import { TEXT_SCALE } from '../../theme.js';

/** @import { HijriMonth } from '@ibadet/core/domain/calendar/hijri.js' */

const MONTH_OPTIONS = HIJRI_MONTHS.map((label, index) => ({ value: String(index + 1), label }));
const YEAR_OPTIONS = HIJRI_YEARS.map((year) => ({ value: String(year), label: String(year) }));

/** @param {import('../../routes/routeTable.js').ScreenProps<'Fasting'>} props */
export function FastingScreen({ navigation }) {
  const today = useToday();
  const journal = useSelect(selectJournal);
  const { hijriOffset: offset } = useSelect(selectSettings);
  const owed = useSelect((state) => selectDebts(state).fast.owed);

  const [shown, setShown] = useState(
    /** @type {HijriMonth} */ (toHijri(today, offset) ?? { year: HIJRI_YEARS[0], month: 1 }),
  );
  const year = useMemo(
    () => fastingYear(shown.year, { journal, offset, today }),
    [shown.year, journal, offset, today],
  );
  const { days, counts, fasted, length } = year.months[shown.month - 1];

  /** @param {number} month */
  const showMonth = (month) => setShown({ year: shown.year, month });

  return (
    <ScreenFrame
      title={fastText.title}
      onBack={navigation.goBack}

      action={
        <Button
          kind="plain"
          icon="moon-waning-crescent"
          label={fastText.ramazan}
          onPress={() => showMonth(RAMAZAN)}
        />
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
          onChange={(chosen) => setShown({ year: Number(chosen), month: shown.month })}
          style={styles.year}
        />
      </Row>
      <Panel plain>
        <Row style={styles.summary}>
          <ProgressRing
            done={fasted}
            total={length}
            spoken={fastText.ring(shown, fasted, length)}
          />
          <FastCountList counts={counts} withUnrecorded={shown.month === RAMAZAN} tone="onPanel" />
        </Row>
      </Panel>
      <LinkRow
        icon="history"
        label={debtText.owed(fastText.title, owed)}
        onPress={() => navigation.navigate('Debt')}
      />
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.section}>
        {fastText.days}
      </Text>
      <FastDayList
        month={shown.month}
        days={days}
        today={today}
        onOpenDay={(day) => navigation.navigate('Day', { day })}
      />
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.section}>
        {fastText.year(shown.year)}
      </Text>
      <FastYearCard year={year} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 3, flexShrink: 1, flexBasis: 160 * TEXT_SCALE },
  year: { flexGrow: 1, flexBasis: 116 * TEXT_SCALE },
  summary: { justifyContent: 'center', columnGap: 14, paddingVertical: 4 },
  section: { marginTop: 8, paddingLeft: 2 },
});
