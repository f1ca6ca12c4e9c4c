// Suspense is not used, since it would hold each screen back for 300 ms even when it has already come.
import { cached } from '@ibadet/core/domain/cachePerInput.js';
import { createElement, useEffect, useState } from 'react';
import { ProblemPage } from '../components/frame/ProblemPage.js';
import { common } from '../strings/common.js';
import { problemText } from '../strings/problems.js';

/** @typedef {typeof import('./lateScreens.js').LATE_SCREENS} Screens */

/** @type {Screens | null} */
let screens = null;

const fetchScreens = () =>
  import('./lateScreens.js').then(({ LATE_SCREENS }) => (screens = LATE_SCREENS));

/** @param {{ name: keyof Screens }} props */
function LateScreen({ name, ...props }) {
  const [state, setState] = useState(/** @type {Screens | 'failed' | null} */ (screens));
  useEffect(() => {
    if (!state) fetchScreens().then(setState, () => setState('failed'));
  }, [state]);

  if (state === 'failed') {
    return (
      <ProblemPage
        title={problemText.notLoadedTitle}
        body={problemText.notLoaded}
        action={common.retry}
        onAction={() => setState(null)}
      />
    );
  }
  return (
    state &&
    createElement(/** @type {import('react').ComponentType<object>} */ (state[name]()), props)
  );
}

/** @type {Map<keyof Screens, import('react').ComponentType<object>>} */
const components = new Map();

/** The same component each time, or the navigator would mount it anew. @param {keyof Screens} name */
export const lateScreen = (name) =>
  cached(
    components,
    name,
    () =>
      function NamedScreen(props) {
        return <LateScreen name={name} {...props} />;
      },
  );

const PAUSE_MS = 40;
const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Runs the screens' modules one by one, with room for a tap between. A failure now is met again,
 * and told, when one of them is opened. */
export async function preloadScreens() {
  for (const load of Object.values(await fetchScreens().catch(() => ({})))) {
    await pause();
    load();
  }
}
