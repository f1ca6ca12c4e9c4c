import { View } from 'react-native';
import { reminderText } from '../../strings/reminders.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

/** @param {{ group: keyof typeof reminderText.groups, children: import('react').ReactNode }} props */
export function ReminderGroup({ group, children }) {
  const { title, hint } = reminderText.groups[group];
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="subtitle">
          {title}
        </Text>
        {hint && (
          <Text variant="small" tone="onSurfaceVariant">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
