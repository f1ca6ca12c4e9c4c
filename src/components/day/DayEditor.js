import { TIMES, offersCuma, ticksAt, withAllDue } from '@ibadet/core/domain/prayer/prayers.js';
import { StyleSheet, View } from 'react-native';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';
import { prayerText } from '../../strings/prayers.js';
import { TEXT_SCALE } from '../../theme.js';
import { SwitchRow } from '../forms/SwitchRow.js';
import { Button } from '../ui/Button.js';
import { InlineNote } from '../ui/InlineNote.js';
import { QuestionDialog } from '../ui/QuestionDialog.js';
import { Row } from '../ui/Row.js';
import { FastControl } from './FastControl.js';
import { PrayerCard } from './PrayerCard.js';

/**
 * One day's controls, the same on Today and in the day editor.
 * @param {object} props
 * @param {import('@ibadet/core/domain/entries.js').Entry} props.entry
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} props.day
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} props.today
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriDate} props.hijri
 * @param {import('@ibadet/core/domain/preferences.js').Gender | null} props.gender
 * @param {import('../ui/QuestionDialog.js').Question | null} props.question
 * @param {import('./PartToggle.js').ToggleProps['onTick']} props.onTick
 * @param {() => void} props.onTickAll
 * @param {(() => void) | null} props.onUndoTickAll
 * @param {(status: import('@ibadet/core/domain/fasting/fasts.js').FastStatus | null) => void} props.onFast
 * @param {(exempt: boolean) => void} props.onExempt
 * @param {() => void} props.onCloseQuestion
 * @param {() => void} [props.onOpenFasting]
 */
export function DayEditor({ entry, day, today, hijri, gender, question, ...on }) {
  const disabled = day > today || entry.unreadable;
  const withCuma = offersCuma(day, gender);
  const allPrayed = withAllDue(entry.ticks, withCuma) === entry.ticks;

  return (
    <>
      {disabled ? (
        <InlineNote kind="highlight">
          {day > today ? dayText.future : dayText.unreadable}
        </InlineNote>
      ) : (
        <Row style={styles.bulk}>
          <Button
            label={prayerText.tickAll}
            icon={allPrayed ? 'check-all' : undefined}
            kind="tonal"
            onPress={on.onTickAll}
            style={styles.tickAll}
          />
          {on.onUndoTickAll && (
            <Button kind="plain" label={common.undo} onPress={on.onUndoTickAll} />
          )}
        </Row>
      )}
      <View style={styles.cards}>
        {TIMES.map((time) => (
          <PrayerCard
            key={time}
            time={time}
            ticks={ticksAt(entry.ticks, time)}
            withCuma={withCuma}
            disabled={disabled}
            onTick={on.onTick}
          />
        ))}
      </View>
      <FastControl
        entry={entry}
        hijri={hijri}
        disabled={disabled}
        onFast={on.onFast}
        onOpenSummary={on.onOpenFasting}
      />
      {(gender === 'female' || entry.exempt) && (
        <SwitchRow
          label={dayText.exempt}
          hint={dayText.exemptHint}
          on={entry.exempt !== null}
          disabled={disabled}
          onChange={on.onExempt}
        />
      )}
      {question && <QuestionDialog {...question} onClose={on.onCloseQuestion} />}
    </>
  );
}

const styles = StyleSheet.create({
  bulk: { justifyContent: 'flex-end' },
  tickAll: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * TEXT_SCALE, paddingHorizontal: 8 },
  cards: { gap: 6 },
});
