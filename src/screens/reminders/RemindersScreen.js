import { REMINDER_RULES, REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderTypes.js';
import { Platform } from 'react-native';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { LeadPicker } from '../../components/reminders/LeadPicker.js';
import { ReminderGroup } from '../../components/reminders/ReminderGroup.js';
import { ReminderRow } from '../../components/reminders/ReminderRow.js';
import { Card } from '../../components/ui/Card.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectReminderSettings } from '../../store/subjects/reminders.js';
import { reminderText } from '../../strings/reminders.js';
import { PermissionNote } from './PermissionNote.js';
import { ReminderTimes } from './ReminderTimes.js';
import { VakitNote } from './VakitNote.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Reminders'>} props */
export function RemindersScreen({ navigation }) {
  const { nextReminders, setReminderOn, setReminderTime } = useActions();
  const state = useSelect((current) => current);
  const isAllowed = state.permission === 'granted';
  const settings = selectReminderSettings(state);
  const next = isAllowed ? nextReminders(state) : [];

  /** @param {keyof typeof reminderText.groups} group */
  const rowsOf = (group) =>
    REMINDER_TYPES.filter((type) => REMINDER_RULES[type].group === group).map((type) => (
      <ReminderRow
        key={type}
        type={type}
        next={next.find((reminder) => reminder.type === type)}
        on={isAllowed && settings.typesOn.includes(type)}
        disabled={!isAllowed}
        onChange={(on) => setReminderOn(type, on)}
      />
    ));

  return (
    <ScreenFrame title={reminderText.title} onBack={navigation.goBack}>
      <PermissionNote />
      {Platform.OS === 'web' && <InlineNote>{reminderText.inBrowser}</InlineNote>}
      <VakitNote />
      <ReminderGroup group="vakits">
        {rowsOf('vakits')}
        <LeadPicker name="vakitLead" value={settings.vakitLead} onChoose={setReminderTime} />
        <LeadPicker name="sahurLead" value={settings.sahurLead} onChoose={setReminderTime} />
      </ReminderGroup>
      <ReminderGroup group="records">
        {rowsOf('records')}
        <ReminderTimes {...reminderText.recordTimes} names={['eveningTime', 'morningTime']} />
      </ReminderGroup>
      <ReminderGroup group="days">{rowsOf('days')}</ReminderGroup>
      <Card>
        <ReminderTimes {...reminderText.quietHours} names={['quietStart', 'quietEnd']} />
      </Card>
    </ScreenFrame>
  );
}
