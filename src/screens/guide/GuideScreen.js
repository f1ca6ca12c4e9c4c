import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { GuidePicture } from '../../components/guide/GuidePicture.js';
import { StepDots } from '../../components/guide/StepDots.js';
import { ProfileFields } from '../../components/settings/ProfileFields.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Row } from '../../components/ui/Row.js';
import { Swipeable } from '../../components/ui/Swipeable.js';
import { Text } from '../../components/ui/Text.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectNeedsGuide, selectSettings } from '../../store/selectors.js';
import { common } from '../../strings/common.js';
import { guideText } from '../../strings/guide.js';
import { profileText } from '../../strings/settings.js';

const PAGES = /** @type {const} */ (['prayer', 'debt', 'fasting', 'calendar']);
const LAST_STEP = PAGES.length;

/** @param {import('../../routes/routeTable.js').ScreenProps<'Guide'>} props */
export function GuideScreen({ navigation }) {
  const { finishGuide } = useActions();
  const isFirstLaunch = useSelect(selectNeedsGuide);
  const settings = useSelect(selectSettings);
  const [step, setStep] = useState(0);
  const [gender, setGender] = useState(settings.gender);
  const [city, setCity] = useState(settings.city);
  const [triedToStart, setTriedToStart] = useState(false);
  const isLast = step === LAST_STEP;
  const { title, body } = isLast ? guideText.profile : guideText.pages[PAGES[step]];

  /** @param {number} count */
  const turn = (count) => setStep((from) => Math.min(Math.max(from + count, 0), LAST_STEP));

  function start() {
    if (!gender) return setTriedToStart(true);
    finishGuide(gender, city);
    // On first launch the routes change by themselves.
    if (!isFirstLaunch) navigation.popTo('Tabs', { screen: 'Today' });
  }

  return (
    <ScreenFrame
      title={isFirstLaunch ? common.appName : guideText.title}
      onBack={isFirstLaunch ? undefined : navigation.goBack}
      action={
        !isLast && <Button kind="plain" label={guideText.skip} onPress={() => setStep(LAST_STEP)} />
      }
      footer={
        <>
          <StepDots step={step} count={LAST_STEP + 1} />
          <Row>
            {step > 0 && (
              <Button kind="tonal" label={guideText.previous} onPress={() => turn(-1)} />
            )}
            <Button
              label={isLast ? guideText.start : guideText.next}
              onPress={isLast ? start : () => turn(1)}
              style={styles.forward}
            />
          </Row>
        </>
      }
    >
      <Swipeable onTurn={turn}>
        <View style={styles.page}>
          {!isLast && <GuidePicture scene={PAGES[step]} />}
          <View aria-live="polite" style={[styles.words, !isLast && styles.evenHeight]}>
            <Text role="heading" aria-level={2} variant="title" style={styles.centred}>
              {title}
            </Text>
            <Text variant="lead" tone="onSurfaceVariant" style={styles.centred}>
              {body}
            </Text>
          </View>
          {isLast && (
            <Card style={styles.form}>
              <ProfileFields
                gender={gender}
                city={city}
                genderError={triedToStart && !gender ? profileText.genderMissing : undefined}
                onGender={setGender}
                onCity={setCity}
              />
            </Card>
          )}
        </View>
      </Swipeable>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    paddingVertical: 8,
  },
  words: { alignSelf: 'stretch', gap: 10, paddingHorizontal: 12 },
  // Keeps the picture still from page to page.
  evenHeight: { minHeight: 150 },
  centred: { textAlign: 'center' },
  form: { alignSelf: 'stretch', gap: 18, paddingVertical: 14 },
  forward: { flexGrow: 1 },
});
