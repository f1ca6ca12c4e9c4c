import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { FLOATING_LOOK } from '../../theme.js';
import { Panel } from '../ui/Panel.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

/** How far a long change has come. @param {{ share: number }} props */
export function SavingNote({ share }) {
  return (
    <Panel plain style={styles.note}>
      <Text tone="onPanel">{common.saving}</Text>
      <ProgressBar label={common.saving} percent={Math.floor(share * 100)} />
    </Panel>
  );
}

const styles = StyleSheet.create({ note: { gap: 8, ...FLOATING_LOOK } });
