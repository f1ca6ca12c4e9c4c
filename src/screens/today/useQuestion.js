import { isPlausibleToday } from '@ibadet/core/domain/entries/wrongClock.js';
import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectIsPartial } from '../../store/subjects/partial.js';
import { selectLapsedPeriod } from '../../store/subjects/periods.js';
import { selectMayHaveTravelled } from '../../store/subjects/place.js';
import { selectAbsence } from '../../store/subjects/ranges.js';
import { selectFastDay, selectLivedDay } from '../../store/subjects/times.js';

/**
 * @import { State } from '../../store/createStore.js'
 * @typedef {'travel' | 'lapsed' | 'absence'} QuestionKind
 */

/** A tap this soon after the list has moved was aimed at what was there before. */
const SETTLE_MS = 450;

/**
 * @param {State} state
 * @param {string | null} pulledOn
 * @returns {QuestionKind | null}
 */
function firstQuestion(state, pulledOn) {
  if (selectMayHaveTravelled(state)) return 'travel';
  // Days that a restore or another phone has yet to bring would pass for an absence.
  const awaitsPull = isSignedIn(selectAccount(state)) && pulledOn !== state.today;
  if (awaitsPull || selectIsPartial(state) || state.progress !== null) return null;
  if (!isPlausibleToday(state.today, selectCalendar(state))) return null;
  if (selectLapsedPeriod(state)) return 'lapsed';
  return selectAbsence(state) ? 'absence' : null;
}

/**
 * Kept outside React's state, so that a tick redraws nothing for it.
 * @param {string} firstLayout
 */
function createTapWatch(firstLayout) {
  let [layout, visit, tappedOn, movedAt] = [firstLayout, '', '', -Infinity];
  const isSettling = () => performance.now() - movedAt < SETTLE_MS;
  return {
    /** @param {string} current */
    wasTappedOn: (current) => tappedOn === current,

    /**
     * @param {string} newLayout
     * @param {string} newVisit
     */
    noteDrawn(newLayout, newVisit) {
      if (newLayout !== layout) movedAt = performance.now();
      if (newVisit !== visit) tappedOn = '';
      [layout, visit] = [newLayout, newVisit];
    },

    dropsOnQuestion: isSettling,

    dropsOnList() {
      if (isSettling()) return true;
      tappedOn = visit;
      return false;
    },
  };
}

/**
 * Today's question, which moves the list. So one appears only before the first tap of a visit or of a day.
 * `taps` drops those that come just after the list has moved or changed its day.
 */
export function useQuestion() {
  const pulledOn = useSyncStatus((status) => status.pulledOn);
  const pending = useSelect((state) => firstQuestion(state, pulledOn));
  const days = useSelect((state) =>
    [state.today, selectLivedDay(state), selectFastDay(state)].join(),
  );
  const visit = [days, useSelect((state) => state.returns), useIsFocused()].join();
  const [question, setQuestion] = useState(pending);
  const layout = `${days} ${question}`;
  const [taps] = useState(() => createTapWatch(layout));
  if (pending !== question && (question !== null || !taps.wasTappedOn(visit))) setQuestion(pending);
  useLayoutEffect(() => taps.noteDrawn(layout, visit), [taps, layout, visit]);
  return { question, taps };
}
