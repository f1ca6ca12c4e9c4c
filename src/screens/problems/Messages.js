import { useState } from 'react';
import { Dimensions } from 'react-native';
import { ProgressNote } from '../../components/frame/ProgressNote.js';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { lastTapDepth } from '../../components/ui/doubleTaps.js';
import { Toast } from '../../components/ui/Toast.js';
import { SyncQuestions } from '../account/SyncQuestions.js';
import { useAlerts } from './useAlerts.js';
import { usePassingMessage } from './usePassingMessage.js';
import { useProgress } from './useProgress.js';

/** A message at the foot, above the tab bar, would cover what was tapped this near the window's end. */
const FOOT_DP = 220;

/** @param {{ message: NonNullable<ReturnType<typeof usePassingMessage>>, isAtTop: boolean }} props */
function PlacedToast({ message: { text, dismiss, undo, followUp, isError }, isAtTop }) {
  const [wasTapLow] = useState(() => lastTapDepth() > Dimensions.get('window').height - FOOT_DP);
  return (
    wasTapLow === isAtTop && (
      <Toast onDismiss={dismiss} onUndo={undo} {...{ followUp, isError }}>
        {text}
      </Toast>
    )
  );
}

/** The passing message, if this end of the screen is the one clear of what was just changed.
 * @param {{ isAtTop?: boolean }} props */
export function PassingMessage({ isAtTop = false }) {
  const message = usePassingMessage();
  return message && <PlacedToast key={message.text} {...{ message, isAtTop }} />;
}

/** What lies over the foot of every screen but Today. */
export function Messages() {
  const progress = useProgress();
  const { alerts, dialog } = useAlerts();
  return (
    <>
      {progress && <ProgressNote {...progress} />}
      <PassingMessage />
      {alerts.map(({ text, action }, place) => (
        <AlertBanner key={place} action={action}>
          {text}
        </AlertBanner>
      ))}
      {dialog}
      <SyncQuestions />
    </>
  );
}
