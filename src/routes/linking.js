import { STACK_ROUTES, TAB_ROUTES } from './routeTable.js';

/** @param {typeof TAB_ROUTES} routes */
const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** @typedef {import('@react-navigation/native').NavigatorScreenParams<import('./routeTable.js').RouteParams>} MainParams */

/** @type {import('@react-navigation/native').LinkingOptions<{ Main: MainParams }>} */
export const linking = {
  prefixes: ['ibadetdefteri://'],
  config: {
    screens: {
      Main: {
        // Puts Today under a screen opened by its URL, so that there is always a way back.
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
      },
    },
  },
};
