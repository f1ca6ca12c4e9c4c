import { StyleSheet, View } from 'react-native';
import { fastText } from '../../strings/fasting.js';
import { TEXT_SCALE } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { FAST_ICONS } from './FastIcon.js';

/**
 * @param {object} props
 * @param {import('@ibadet/core/domain/fasting/fastStats.js').FastCounts} props.counts
 * @param {readonly import('@ibadet/core/domain/fasting/fastStats.js').TalliedOutcome[]} props.outcomes
 * @param {import('../ui/Text.js').Tone} props.tone
 */
export function FastCountList({ counts, outcomes, tone }) {
  return (
    <View style={styles.list}>
      {outcomes.map((outcome) => (
        <View
          key={outcome}
          accessible
          role="group"
          aria-label={`${fastText.outcomes[outcome]}: ${counts[outcome]}`}
          style={styles.line}
        >
          <Icon name={FAST_ICONS[outcome]} size={16} tone={tone} />
          <Text tone={tone} style={styles.name}>
            {fastText.outcomes[outcome]}
          </Text>
          <Text variant="heading" tone={tone}>
            {counts[outcome]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, minWidth: 120 * TEXT_SCALE, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1 },
});
