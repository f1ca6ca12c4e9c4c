// A browser fetches the screens as one chunk, after Today is up. With a chunk for each, the code that
// they share would be loaded first. A screen's modules run only when it is asked for.
import { selectZakatDay } from '../store/subjects/zakatYears.js';

const screens = require.context('../screens', true, /Screen\.js$/);

/** @param {string} file Under `src/screens`, with no ending. */
export const requireScreenFile = (file) => screens(`./${file}.js`);

/** The reminders need it, and it needs zakat's rules, which are in this chunk.
 * @param {import('../store/createStore.js').State} state */
export const zakatDayOf = (state) => selectZakatDay(state);
