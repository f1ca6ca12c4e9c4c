import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useActions } from '../store/hooks.js';
import { noticeText } from '../strings/notices.js';
import { fetchChunk, prepareScreen } from './loadScreen.js';
import { openReminder } from './openReminder.js';
import { STACK_ROUTES, TAB_ROUTES } from './routeTable.js';

/** Room for a tap between one step and the next. */
const PAUSE_MS = 40;

const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** @param {{ file: string }} route */
const stepToPrepare =
  ({ file }) =>
  () =>
    prepareScreen(file);

/** Does all that waits until the first screen is up, a step at a time and the most urgent first. It is
 * for the tabs, which lie under every other screen. */
export function useStartUp() {
  const actions = useActions();
  const navigation = useNavigation();
  const [mayDrawAhead, setMayDrawAhead] = useState(false);

  useEffect(() => {
    const { listenToReminders, readClock, showToast, planZakatDay } = actions;
    let isMounted = true;
    let stopListening = () => {};
    const steps = [
      () =>
        (stopListening = listenToReminders({
          onOpen: (subject) => openReminder(navigation, subject, readClock()),
          onTicked: (subject) => showToast({ text: noticeText.ticked(subject) }),
        })),
      actions.readPermission,
      ...TAB_ROUTES.map(stepToPrepare),
      // As a transition, so that a tap can interrupt it.
      () => startTransition(() => setMayDrawAhead(true)),
      // If the chunk cannot be fetched now, the next launch plans it.
      () =>
        fetchChunk().then(
          ({ zakatDayOf }) => planZakatDay(zakatDayOf),
          () => {},
        ),
      ...STACK_ROUTES.map(stepToPrepare),
      // Last, so that it finds the screens' chunk in the browser's cache.
      actions.keepAppOffline,
    ];
    async function runSteps() {
      for (const step of steps) {
        await pause();
        if (isMounted) await step();
      }
    }
    runSteps();
    return () => {
      isMounted = false;
      stopListening();
    };
  }, [navigation, actions]);

  return { mayDrawAhead };
}
