import { THEMES } from '@ibadet/core/domain/settings/preferences.js';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/forms/ChoiceField.js';
import { Afterwards } from '../../components/frame/Afterwards.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { ProfileFields } from '../../components/settings/ProfileFields.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Text } from '../../components/ui/Text.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectSettings, selectTheme } from '../../store/subjects/settings.js';
import { privacyText } from '../../strings/privacy.js';
import { reminderText } from '../../strings/reminders.js';
import { settingsText } from '../../strings/settings.js';
import { AccountControls } from '../account/AccountControls.js';
import { BackupControls } from '../backup/BackupControls.js';
import { LockSetting } from '../lock/LockSetting.js';
import { CountingSettings } from './CountingSettings.js';
import { HijriSetting } from './HijriSetting.js';
import { TableControls } from './TableControls.js';
import { TrackingStartSetting } from './TrackingStartSetting.js';

const THEME_CHOICES = THEMES.map((value) => ({ value, label: settingsText.themes[value] }));

/** @param {import('../../routes/routeTable.js').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const actions = useActions();
  const { gender, city } = useSelect(selectSettings);
  const place = useSelect(selectPlace);
  const theme = useSelect(selectTheme);

  return (
    <ScreenFrame title={settingsText.title} onBack={navigation.goBack}>
      {/* First, so that the keyboard never covers it or its preview. */}
      <Card style={styles.card}>
        <TrackingStartSetting />
        <CountingSettings />
      </Card>
      <Card style={styles.card}>
        <ProfileFields
          gender={gender}
          city={city}
          onGender={actions.setGender}
          place={place}
          onPlace={actions.setCity}
        />
        <ChoiceField
          label={settingsText.theme}
          choices={THEME_CHOICES}
          value={theme}
          onChoose={actions.setTheme}
        />
        {actions.canLock && <LockSetting />}
      </Card>
      <Card style={styles.card}>
        <HijriSetting />
      </Card>
      <Afterwards>
        <Card style={styles.card}>
          <AccountControls />
        </Card>
        <Card style={styles.card}>
          <BackupControls />
        </Card>
        <Card style={styles.card}>
          <TableControls />
        </Card>
        <Button
          kind="tonal"
          icon="bell-outline"
          label={reminderText.title}
          onPress={() => navigation.navigate('Reminders')}
        />
        <Button
          kind="tonal"
          icon="book-open-page-variant-outline"
          label={settingsText.openGuide}
          onPress={() => navigation.navigate('Guide')}
        />
        <Button
          kind="plain"
          label={privacyText.title}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Text variant="tiny" tone="onSurfaceVariant">
          {settingsText.credits}
        </Text>
      </Afterwards>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ card: { gap: 18, paddingVertical: 14 } });
