import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { GuidePage } from '../../components/guide/GuidePage.js';
import { StepDots } from '../../components/guide/StepDots.js';
import { ProfileFields } from '../../components/settings/ProfileFields.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Row } from '../../components/ui/Row.js';
import { Swipeable } from '../../components/ui/Swipeable.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectNeedsGuide, selectSettings } from '../../store/subjects/settings.js';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';
import { guideText } from '../../strings/guide.js';
import { profileText } from '../../strings/settings.js';
import { AccountControls } from '../account/AccountControls.js';
import { BackupControls } from '../backup/BackupControls.js';
import { useAndroidBack } from './useAndroidBack.js';

const PAGES = /** @type {const} */ (['prayer', 'debt', 'fasting', 'zakat', 'calendar', 'backup']);
const LAST_STEP = PAGES.length;

/** @param {import('../../routes/routeTable.js').ScreenProps<'Guide'>} props */
export function GuideScreen({ navigation }) {
  const { finishGuide } = useActions();
  const isFirstLaunch = useSelect(selectNeedsGuide);
  const settings = useSelect(selectSettings);
  const [step, setStep] = useState(0);
  const [gender, setGender] = useState(settings.gender);
  const [{ city, place }, setWhere] = useState({
    city: settings.city,
    place: useSelect(selectPlace),
  });
  const [triedToStart, setTriedToStart] = useState(false);
  const [isClockWrong, setClockWrong] = useState(false);
  const today = useToday();
  const isLast = step === LAST_STEP;
  const [isRestoring, setRestoring] = useState(false);

  /** @param {number} count */
  const turn = (count) => setStep((from) => Math.min(Math.max(from + count, 0), LAST_STEP));

  const closeRestore = () => setRestoring(false);
  const goBack = isRestoring ? closeRestore : () => turn(-1);
  useAndroidBack(isRestoring || step > 0 ? goBack : null);

  function start() {
    if (!gender) return setTriedToStart(true);
    if (!finishGuide(gender, city, place)) return setClockWrong(true);
    // On first launch the routes change by themselves.
    if (!isFirstLaunch) navigation.popTo('Tabs', { screen: 'Today' });
  }

  if (isRestoring) {
    return (
      <ScreenFrame title={guideText.haveRecords} onBack={closeRestore}>
        <GuidePage {...guideText.restore}>
          <AccountControls restoreOnly />
          <BackupControls loadOnly />
        </GuidePage>
      </ScreenFrame>
    );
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
            {step > 0 ? (
              <Button kind="tonal" label={guideText.previous} onPress={goBack} />
            ) : (
              <Button
                kind="tonal"
                label={guideText.haveRecords}
                onPress={() => setRestoring(true)}
              />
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
        {isLast ? (
          <GuidePage {...guideText.profile}>
            <Card style={styles.form}>
              <ProfileFields
                gender={gender}
                city={city}
                genderError={triedToStart && !gender ? profileText.genderMissing : undefined}
                onGender={setGender}
                place={place}
                onPlace={(chosen, at) => setWhere({ city: chosen, place: at })}
              />
            </Card>
          </GuidePage>
        ) : (
          <GuidePage scene={PAGES[step]} {...guideText.pages[PAGES[step]]} />
        )}
      </Swipeable>
      {isClockWrong && (
        <Dialog title={dayText.clockTitle} onClose={() => setClockWrong(false)}>
          <InlineNote kind="error">{guideText.wrongClock(today)}</InlineNote>
          <Button label={common.done} onPress={() => setClockWrong(false)} />
        </Dialog>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: 18, paddingVertical: 14 },
  forward: { flexGrow: 1 },
});
