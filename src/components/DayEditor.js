import { StyleSheet, View } from 'react-native';
import { TIMES, offersCuma, ticksAt, withAllDue } from '../domain/prayers.js';
import { common, dayText, prayerText } from '../strings.js';
import { TEXT_SCALE } from '../theme.js';
import { Button } from './Button.js';
import { FastControl } from './FastControl.js';
import { Note } from './Note.js';
import { PrayerCard } from './PrayerCard.js';
import { QuestionDialog } from './QuestionDialog.js';
import { Row } from './Row.js';
import { SwitchRow } from './SwitchRow.js';

/**
 * One day's controls, the same on Today and in the day editor.
 * @param {object} props
 * @param {import('../domain/entries.js').Entry} props.entry
 * @param {import('../domain/days.js').Day} props.day
 * @param {import('../domain/days.js').Day} props.today
 * @param {import('../domain/hijri.js').HijriDate} props.hijri
 * @param {import('../domain/prayers.js').Gender | null} props.gender
 * @param {{ topic: keyof typeof dayText.questions, answer: (first: boolean) => void } | null} props.question
 * @param {import('./PartToggle.js').ToggleProps['onTick']} props.onTick
 * @param {() => void} props.onTickAll
 * @param {(() => void) | null} props.onUndoTickAll
 * @param {(status: import('../domain/fasts.js').FastStatus | null) => void} props.onFast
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
        <Note kind="highlight">{day > today ? dayText.future : dayText.unreadable}</Note>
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
      {question && (
        <QuestionDialog
          {...dayText.questions[question.topic]}
          onAnswer={(index) => question.answer(index === 0)}
          onClose={on.onCloseQuestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bulk: { justifyContent: 'flex-end' },
  tickAll: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * TEXT_SCALE, paddingHorizontal: 8 },
  cards: { gap: 6 },
});
