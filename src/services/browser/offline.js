/** After the first screen and its late chunk, whose files it then finds in the browser's cache. */
const DELAY_MS = 1000;

/** Registers the worker that stores the app's files. The dev server has none, and nor has plain HTTP. */
export function keepAppOffline() {
  if (process.env.NODE_ENV !== 'production') return;
  // With no network it fails, and the next visit tries again.
  setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), DELAY_MS);
}
