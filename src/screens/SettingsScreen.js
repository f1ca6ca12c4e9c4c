import { StyleSheet } from 'react-native';
import { Button } from '../components/Button.js';
import { Card } from '../components/Card.js';
import { ChoiceField } from '../components/ChoiceField.js';
import { Note } from '../components/Note.js';
import { ProfileFields } from '../components/ProfileFields.js';
import { ScreenFrame } from '../components/ScreenFrame.js';
import { TrackingStartForm } from '../components/TrackingStartForm.js';
import { countDebts, prayersOwed } from '../domain/debt.js';
import { toHijri } from '../domain/hijri.js';
import { useActions, useSelect } from '../store/hooks.js';
import { selectDebtInput, selectSettings, selectTheme } from '../store/selectors.js';
import { screenTitles, settingsText } from '../strings.js';

const THEMES = /** @type {const} */ (['system', 'light', 'dark']).map((value) => ({
  value,
  label: settingsText.themes[value],
}));

const OFFSETS = [
  { value: -1, label: settingsText.offsets.back },
  { value: 0, label: settingsText.offsets.none },
  { value: 1, label: settingsText.offsets.forward },
];

/** @param {import('../routes/routeList.js').StackProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const actions = useActions();
  const { gender, city, hijriOffset } = useSelect(selectSettings);
  const theme = useSelect(selectTheme);
  const debtInput = useSelect(selectDebtInput);
  const hijri = toHijri(debtInput.today, hijriOffset);

  return (
    <ScreenFrame title={screenTitles.Settings} onBack={navigation.goBack}>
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
          choices={THEMES}
          value={theme}
          onChoose={actions.setTheme}
        />
        <ChoiceField
          label={settingsText.hijriOffset}
          hint={hijri ? settingsText.hijriToday(hijri) : undefined}
          choices={OFFSETS}
          value={hijriOffset}
          onChoose={actions.setHijriOffset}
        />
      </Card>
      <Button
        kind="tonal"
        icon="book-open-page-variant-outline"
        label={settingsText.openGuide}
        onPress={() => navigation.navigate('Guide')}
      />
      <Note>{settingsText.whereKept}</Note>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ card: { gap: 18, paddingVertical: 14 } });
