import { StyleSheet } from 'react-native';
import { FLOATING_LOOK } from '../theme.js';
import { Panel } from '../ui/Panel.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

/**
 * How far a long change has come.
 * @param {{ label: string, share: number }} props
 */
export function ProgressNote({ label, share }) {
  return (
    <Panel plain style={styles.note}>
      <Text tone="onPanel">{label}</Text>
      <ProgressBar label={label} percent={Math.floor(share * 100)} />
    </Panel>
  );
}

const styles = StyleSheet.create({ note: { gap: 8, ...FLOATING_LOOK } });
