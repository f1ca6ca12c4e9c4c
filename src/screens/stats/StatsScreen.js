import {
  latestYearWithRecords,
  percentOf,
  prayerYear,
  yearsWithStats,
} from '@ibadet/core/domain/prayer/prayerStats.js';
import { countStreaks } from '@ibadet/core/domain/prayer/streaks.js';
import { prayersDueIn } from '@ibadet/core/domain/settings/mezhep.js';
import { StyleSheet } from 'react-native';
import { Select } from '../../components/forms/Select.js';
import { Afterwards } from '../../components/frame/Afterwards.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { PrayerMatrix } from '../../components/stats/PrayerMatrix.js';
import { TEXT_SCALE } from '../../components/theme.js';
import { Card } from '../../components/ui/Card.js';
import { FigureList } from '../../components/ui/FigureList.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LabelledFigure } from '../../components/ui/LabelledFigure.js';
import { Panel } from '../../components/ui/Panel.js';
import { Row } from '../../components/ui/Row.js';
import { Text } from '../../components/ui/Text.js';
import { useSelect } from '../../store/hooks.js';
import { selectDebtInput } from '../../store/subjects/debts.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectLivedDay } from '../../store/subjects/times.js';
import { calendarText } from '../../strings/calendar.js';
import { formatCount, formatPercent } from '../../strings/numbers.js';
import { statsText } from '../../strings/stats.js';
import { useTurnedPeriod } from '../calendar/useTurnedPeriod.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Stats'>} props */
export function StatsScreen({ navigation }) {
  const input = useSelect(selectDebtInput);
  const { gender, trackingStart, mezhep } = useSelect(selectSettings);
  const [year, turnTo] = useTurnedPeriod(latestYearWithRecords(input));
  const { matrix, farz, vitir, fridays, sunnahs, makeUps, ...leftOut } = prayerYear(year, input);
  const owesVitir = prayersDueIn(mezhep).includes('vitir');
  const lateStart = trackingStart && trackingStart > `${year}-01-01` ? trackingStart : null;
  const streaks = countStreaks({ ...input, today: useSelect(selectLivedDay) });

  /** @type {[string, string][]} */
  const totals = [
    [statsText.farzPrayed, formatCount(farz.prayed)],
    [statsText.farzMissed, formatCount(farz.missed)],
    [statsText.vitir, owesVitir ? statsText.share(vitir) : formatCount(vitir.prayed)],
    [statsText.sunnahs, formatCount(sunnahs)],
    [statsText.makeUps, formatCount(makeUps)],
  ];
  if (gender === 'male') totals.splice(2, 0, [statsText.fridays, formatCount(fridays)]);

  return (
    <ScreenFrame
      title={statsText.title}
      onBack={navigation.goBack}
      action={
        <Select
          label={calendarText.year}
          options={yearsWithStats(input)
            .map(String)
            .map((value) => ({ value, label: value }))}
          value={String(year)}
          onChange={(chosen) => turnTo(Number(chosen))}
          style={styles.year}
        />
      }
    >
      <Panel plain>
        <Row spread style={styles.figures}>
          <LabelledFigure
            variant="title"
            name={statsText.farzShare}
            figure={formatPercent(percentOf(farz))}
          />
          <LabelledFigure
            variant="title"
            name={statsText.currentStreak}
            figure={statsText.days(streaks.current)}
          />
          <LabelledFigure
            variant="title"
            name={statsText.longestStreak}
            figure={statsText.days(streaks.longest)}
          />
        </Row>
      </Panel>
      <InlineNote>{statsText.leftOut(lateStart, leftOut)}</InlineNote>
      <PrayerMatrix
        key={year}
        matrix={matrix}
        onOpenMonth={(ay) => navigation.popTo('Tabs', { screen: 'Calendar', params: { ay } })}
      />
      <Afterwards>
        <Card>
          <Text role="heading" aria-level={2} variant="subtitle">
            {statsText.totals(year)}
          </Text>
          <FigureList figures={totals} />
          <InlineNote>{statsText.method(owesVitir)}</InlineNote>
        </Card>
      </Afterwards>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  year: { minWidth: 92 * TEXT_SCALE },
  figures: { alignItems: 'flex-start', columnGap: 12 },
});
