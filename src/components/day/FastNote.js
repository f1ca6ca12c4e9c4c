import { countedFast, restrictionOn } from '@ibadet/core/domain/fasting/fasts.js';
import { StyleSheet, View } from 'react-native';
import { fastText } from '../../strings/fasting.js';
import { SMALL_LINE_HEIGHT } from '../theme.js';
import { InlineNote } from '../ui/InlineNote.js';

/**
 * @import { HijriDate } from '@ibadet/core/domain/calendar/hijri.js'
 * @import { Entry } from '@ibadet/core/domain/entries/entries.js'
 */

/** Why a choice is closed, or why the day counts otherwise than it is marked. A day has this note
 * whatever is tapped, or not at all, so it moves nothing.
 * @param {{ entry: Entry, hijri: HijriDate }} props */
export function FastNote({ entry, hijri }) {
  const restriction = restrictionOn(hijri);
  if (!restriction) return null;
  const counted = countedFast(entry, hijri);
  let text = fastText.restrictions[restriction];
  if (counted === 'forbidden') text = fastText.countsForNothing;
  else if (counted && counted !== entry.fast)
    text = entry.fast ? fastText.countsAsKept : fastText.countsAsExcused;
  return (
    <View style={styles.note}>
      <InlineNote>{text}</InlineNote>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 2 * SMALL_LINE_HEIGHT, justifyContent: 'center' },
});
