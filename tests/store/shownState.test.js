import { createStore } from 'zustand/vanilla';
import { createShownState } from '../../src/store/shownState.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen behind another catches up after a pause, or at once on coming to the front', () => {
  const state = createStore(() => ({ count: 0 }));
  const { shown, follow } = createShownState(state);
  const shownAfter = (count) => (state.setState({ count }), shown.getState().count);

  const stop = follow(false);
  expect(shownAfter(1)).toBe(0);
  jest.advanceTimersByTime(500);
  expect(shownAfter(2)).toBe(1);

  stop();
  follow(true);
  expect([shown.getState().count, shownAfter(3)]).toEqual([2, 3]);
});
