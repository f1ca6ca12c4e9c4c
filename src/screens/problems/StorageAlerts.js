import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { nameKeys, problemText } from '../../strings/problems.js';

/** Tells of failed writes and of lost or unreadable records. */
export function StorageAlerts() {
  const { retrySave, acceptDamage, dismissRestored } = useActions();
  const saveFailure = useSelect((state) => state.saveFailure);
  const locked = useSelect((state) => state.locked);
  const damaged = useSelect((state) => state.damaged);
  const restored = useSelect((state) => state.restored);
  const [isAsking, setAsking] = useState(false);
  const unreadable = Object.keys(locked).filter((key) => locked[key] === 'unreadable');
  const newer = Object.keys(locked).filter((key) => locked[key] === 'newer');

  const alerts = [
    saveFailure && {
      text: problemText.saveFailed(saveFailure),
      action: { label: common.retry, onPress: retrySave },
    },
    newer.length > 0 && { text: problemText.newer(nameKeys(newer)) },
    unreadable.length > 0 && {
      text: problemText.unreadable(nameKeys(unreadable)),
      action: { label: problemText.setAside, onPress: () => setAsking(true) },
    },
    damaged.length > 0 && {
      text: problemText.damaged(nameKeys(damaged)),
      action: { label: common.done, onPress: () => acceptDamage(damaged) },
    },
    restored && {
      text: problemText.restored,
      action: { label: common.done, onPress: dismissRestored },
    },
  ];
  if (!alerts.some(Boolean)) return null;

  const warning = problemText.setAsideBody(nameKeys(unreadable));
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {alerts.map(
        (alert, place) =>
          alert && (
            <AlertBanner key={place} action={alert.action}>
              {alert.text}
            </AlertBanner>
          ),
      )}
      {isAsking && (
        <QuestionDialog
          title={problemText.setAsideTitle}
          body={
            unreadable.includes(SETTINGS_KEY)
              ? `${warning} ${problemText.setAsideSettings}`
              : warning
          }
          answers={[{ label: common.confirm, onPress: () => acceptDamage(unreadable) }]}
          onClose={() => setAsking(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });
