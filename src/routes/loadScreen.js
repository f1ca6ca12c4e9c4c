// Suspense is not used, since it would hold each screen back for 300 ms even when it has already come.
import { createElement, useEffect, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { ProblemPage } from '../components/frame/ProblemPage.js';
import { TodayScreen } from '../screens/today/TodayScreen.js';
import { common } from '../strings/common.js';
import { problemText } from '../strings/problems.js';

/** @typedef {typeof import('./lateScreens.js')} Chunk */
/** @typedef {import('react').ComponentType<any>} Screen */

/** @type {Chunk | null} */
let fetched = null;

export const fetchChunk = () => import('./lateScreens.js').then((chunk) => (fetched = chunk));

/**
 * A screen is exported under its file's name.
 * @param {Chunk} chunk
 * @param {string} file
 * @returns {Screen}
 */
const screenIn = (chunk, file) => chunk.requireScreenFile(file)[file.split('/')[1]];

/** @param {{ file: string }} props */
function LateScreen({ file, ...props }) {
  const [chunk, setChunk] = useState(/** @type {Chunk | 'failed' | null} */ (fetched));
  useEffect(() => {
    if (!chunk) fetchChunk().then(setChunk, () => setChunk('failed'));
  }, [chunk]);

  if (chunk !== 'failed') return chunk && createElement(screenIn(chunk, file), props);
  return (
    <ProblemPage
      title={problemText.notLoadedTitle}
      body={problemText.notLoaded}
      action={common.retry}
      onAction={() => setChunk(null)}
    />
  );
}

/** It gives the same component each time, or the navigator would mount the screen anew. */
export const loadScreen = weakMapMemoize(
  /** @param {string} file @returns {Screen} */ (file) =>
    file === 'today/TodayScreen' ? TodayScreen : (props) => <LateScreen file={file} {...props} />,
);

/** Runs a screen's modules before it is opened. If the chunk cannot be fetched now, opening it says so.
 * @param {string} file */
export const prepareScreen = (file) =>
  fetchChunk().then(
    (chunk) => screenIn(chunk, file),
    () => {},
  );
