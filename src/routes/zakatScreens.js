// The zakat screens are fetched after Today is up. Suspense is not used, since it would hold each
// one back for 300 ms even when they have already come.
import { useEffect, useState } from 'react';
import { ProblemPage } from '../components/frame/ProblemPage.js';
import { common } from '../strings/common.js';
import { problemText } from '../strings/problems.js';

/** @typedef {typeof import('../screens/zakat/index.js')} Screens */

/** @type {Screens | null} */
let screens = null;

const fetchScreens = () => import('../screens/zakat/index.js').then((loaded) => (screens = loaded));

/** @param {keyof Screens} name */
const late = (name) =>
  function LateScreen(/** @type {object} */ props) {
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
    const Screen = /** @type {import('react').ComponentType<object> | undefined} */ (state?.[name]);
    return Screen ? <Screen {...props} /> : null;
  };

export const LateZakat = late('ZakatScreen');
export const LateAsset = late('AssetScreen');
export const LateHistory = late('HistoryScreen');
export const LateCalculation = late('CalculationScreen');
export const LatePayments = late('PaymentsScreen');

// A failure now is met again, and told, when one of them is opened.
fetchScreens().catch(() => {});
