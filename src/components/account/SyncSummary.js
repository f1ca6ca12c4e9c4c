import { View } from 'react-native';
import { accountText } from '../../strings/account.js';
import { Field } from '../forms/Field.js';
import { Text } from '../ui/Text.js';

/** Who is signed in, and the true state of sync.
 * @param {{ email: string, status: import('../../store/sync/syncStatus.js').SyncStatus, error?: string, doneText: string, children?: import('react').ReactNode }} props */
export function SyncSummary({ email, status, error, doneText, children }) {
  const { isRunning, isWaiting, problem, syncedAt } = status;
  let hint = isWaiting || !syncedAt ? accountText.waiting : doneText;
  if (isRunning) hint = `${accountText.running}…`;
  return (
    <Field
      label={accountText.heading}
      hint={hint}
      hintLines={2}
      error={error ?? (problem && !isRunning ? accountText.problems[problem] : undefined)}
    >
      <View>
        <Text>{email}</Text>
        <View accessible role="group" aria-label={accountText.lastSync(syncedAt)}>
          <Text variant="small" tone="onSurfaceVariant">
            {accountText.lastSync(syncedAt)}
          </Text>
        </View>
      </View>
      {children}
    </Field>
  );
}
