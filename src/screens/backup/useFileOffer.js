import { useState } from 'react';
import { Platform } from 'react-native';
import { backupText } from '../../strings/backup.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** @typedef {{ status?: string, error?: string }} Result */

/** A download is over at once, so without a pause a double tap would start two. */
const DOWNLOAD_PAUSE_MS = 700;

/** Hands the user a file, and says how that went.
 * @param {{ failed: string, partial: string }} words */
export function useFileOffer(words) {
  const [result, setResult] = useState(/** @type {Result | null} */ (null));
  const offer = useOneAtATime(
    /** @param {() => Promise<{ name: string, isPartial: boolean } | null>} makeFile */
    async (makeFile) => {
      setResult(null);
      const file = await makeFile();
      if (!file) setResult({ error: words.failed });
      else if (file.isPartial) setResult({ error: words.partial });
      // A share sheet does not tell whether the user went on to save the file.
      else if (Platform.OS === 'web') setResult({ status: backupText.downloading(file.name) });
    },
    DOWNLOAD_PAUSE_MS,
  );
  return { result, setResult, offer };
}
