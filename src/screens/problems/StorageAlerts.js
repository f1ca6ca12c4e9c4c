import {
  DEVICE_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  monthOfKey,
} from '@ibadet/core/journal/format.js';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { formatMonth } from '../../strings/dates.js';
import { problemText } from '../../strings/problems.js';

/** @type {Record<string, string>} */
const KEY_NAMES = {
  [SETTINGS_KEY]: problemText.keyNames.settings,
  [STARTING_DEBT_KEY]: problemText.keyNames.startingDebt,
  [DEVICE_KEY]: problemText.keyNames.device,
};

/** @param {string[]} keys */
const nameKeys = (keys) =>
  problemText.list(keys.map((key) => KEY_NAMES[key] ?? formatMonth(monthOfKey(key) ?? key)));

/** The strip above every screen that tells of failed writes and unreadable keys. */
export function StorageAlerts() {
  const { save, setAside } = useActions();
  const saveFailed = useSelect((state) => state.saveFailed);
  const faults = useSelect((state) => state.faults);
  const [isAsking, setAsking] = useState(false);
  const keys = Object.keys(faults).sort();
  const damaged = keys.filter((key) => faults[key] === 'damaged');
  const newer = keys.filter((key) => faults[key] === 'newer');
  if (!saveFailed && keys.length === 0) return null;
  const warning = problemText.setAsideBody(nameKeys(damaged));

  return (
    <ScrollView style={styles.strip}>
      {saveFailed && (
        <AlertBanner action={{ label: common.retry, onPress: save }}>
          {problemText.saveFailed}
        </AlertBanner>
      )}
      {newer.length > 0 && <AlertBanner>{problemText.newer(nameKeys(newer))}</AlertBanner>}
      {damaged.length > 0 && (
        <AlertBanner action={{ label: problemText.setAside, onPress: () => setAsking(true) }}>
          {problemText.damaged(nameKeys(damaged))}
        </AlertBanner>
      )}
      {isAsking && (
        <QuestionDialog
          title={problemText.setAsideTitle}
          body={
            damaged.includes(SETTINGS_KEY) ? `${warning} ${problemText.setAsideSettings}` : warning
          }
          answers={[
            { label: problemText.setAsideConfirm, onPress: () => damaged.forEach(setAside) },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' } });
