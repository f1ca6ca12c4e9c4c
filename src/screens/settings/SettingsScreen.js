import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { countDebts, prayersOwed } from '@ibadet/core/domain/debt.js';
import { HIJRI_OFFSETS, THEMES } from '@ibadet/core/domain/preferences.js';
import { Platform, StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/forms/ChoiceField.js';
import { Field } from '../../components/forms/Field.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { ProfileFields } from '../../components/settings/ProfileFields.js';
import { TrackingStartForm } from '../../components/settings/TrackingStartForm.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { selectDebtInput } from '../../store/debts.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectSettings, selectTheme } from '../../store/settings.js';
import { backupText } from '../../strings/backup.js';
import { settingsText } from '../../strings/settings.js';
import { BackupControls } from '../backup/BackupControls.js';

const THEME_CHOICES = THEMES.map((value) => ({ value, label: settingsText.themes[value] }));
const OFFSET_CHOICES = HIJRI_OFFSETS.map((value) => ({
  value,
  label: settingsText.offsets[value],
}));

/** @param {import('../../routes/routeTable.js').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const actions = useActions();
  const { gender, city, hijriOffset } = useSelect(selectSettings);
  const theme = useSelect(selectTheme);
  const debtInput = useSelect(selectDebtInput);
  const hijri = toHijri(debtInput.today, hijriOffset);

  return (
    <ScreenFrame title={settingsText.title} onBack={navigation.goBack}>
      {/* First, so that the keyboard never covers it or its preview. */}
      <Card style={styles.card}>
        <TrackingStartForm
          current={debtInput.trackingStart}
          today={debtInput.today}
          owedFrom={(trackingStart) => prayersOwed(countDebts({ ...debtInput, trackingStart }))}
          onSave={actions.setTrackingStart}
        />
      </Card>
      <Card style={styles.card}>
        <ProfileFields
          gender={gender}
          city={city}
          onGender={actions.setGender}
          onCity={actions.setCity}
        />
      </Card>
      <Card style={styles.card}>
        <ChoiceField
          label={settingsText.theme}
          choices={THEME_CHOICES}
          value={theme}
          onChoose={actions.setTheme}
        />
        <ChoiceField
          label={settingsText.hijriOffset}
          hint={hijri ? settingsText.hijriToday(hijri) : undefined}
          choices={OFFSET_CHOICES}
          value={hijriOffset}
          onChoose={actions.setHijriOffset}
        />
      </Card>
      <Card style={styles.card}>
        <Field
          label={backupText.heading}
          hint={Platform.OS === 'web' ? backupText.keptInBrowser : backupText.keptOnPhone}
        >
          <BackupControls />
        </Field>
      </Card>
      <Button
        kind="tonal"
        icon="book-open-page-variant-outline"
        label={settingsText.openGuide}
        onPress={() => navigation.navigate('Guide')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ card: { gap: 18, paddingVertical: 14 } });
