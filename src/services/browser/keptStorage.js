import { sharedServices } from '../shared.js';

const AFTER_THE_TICK_MS = 200;

/** Safari spares an app on the home screen. */
export async function askToKeepStorage() {
  await new Promise((resolve) => setTimeout(resolve, AFTER_THE_TICK_MS));
  // A page that is not served over HTTPS or from localhost has no `navigator.storage`.
  const isKept = await navigator.storage?.persist().catch(sharedServices.logError);
  return isKept === true || matchMedia('(display-mode: standalone)').matches;
}
