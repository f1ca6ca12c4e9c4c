import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderSettings.js';
import { Platform, StyleSheet } from 'react-native';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { ReminderRow } from '../../components/reminders/ReminderRow.js';
import { Card } from '../../components/ui/Card.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectReminderSettings } from '../../store/subjects/reminders.js';
import { reminderText } from '../../strings/reminders.js';
import { PermissionNote } from './PermissionNote.js';
import { ReminderTimes } from './ReminderTimes.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Reminders'>} props */
export function RemindersScreen({ navigation }) {
  const { nextReminders, setReminderOn } = useActions();
  const state = useSelect((current) => current);
  const isAllowed = state.permission === 'granted';
  const { typesOn } = selectReminderSettings(state);
  const next = isAllowed ? nextReminders(state) : [];

  return (
    <ScreenFrame title={reminderText.title} onBack={navigation.goBack}>
      <PermissionNote />
      {Platform.OS === 'web' && <InlineNote>{reminderText.inBrowser}</InlineNote>}
      <Card style={styles.types}>
        {REMINDER_TYPES.map((type) => (
          <ReminderRow
            key={type}
            type={type}
            next={next.find((reminder) => reminder.type === type)}
            on={isAllowed && typesOn.includes(type)}
            disabled={!isAllowed}
            onChange={(on) => setReminderOn(type, on)}
          />
        ))}
      </Card>
      <ReminderTimes />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ types: { gap: 2, padding: 4 } });
