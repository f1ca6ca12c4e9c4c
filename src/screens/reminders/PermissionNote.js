import { Platform } from 'react-native';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { Button } from '../../components/ui/Button.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { reminderText } from '../../strings/reminders.js';

const IS_WEB = Platform.OS === 'web';

/** What stands between the user and the reminders, if anything does. */
export function PermissionNote() {
  const { askForReminders, openNotificationSettings, scheduleReminders } = useActions();
  const permission = useSelect((state) => state.permission);
  const hasFailed = useSelect((state) => state.remindersFailed);

  if (permission === 'unasked')
    return <Button icon="bell-outline" label={reminderText.allow} onPress={askForReminders} />;
  if (permission === 'unsupported') return <AlertBanner>{reminderText.unsupported}</AlertBanner>;
  if (permission === 'denied') {
    if (IS_WEB) return <AlertBanner>{reminderText.deniedInBrowser}</AlertBanner>;
    return (
      <AlertBanner action={{ label: reminderText.openSettings, onPress: openNotificationSettings }}>
        {reminderText.deniedOnPhone}
      </AlertBanner>
    );
  }
  return (
    hasFailed && (
      <AlertBanner action={{ label: common.retry, onPress: scheduleReminders }}>
        {reminderText.failed}
      </AlertBanner>
    )
  );
}
