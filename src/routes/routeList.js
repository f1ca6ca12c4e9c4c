/**
 * @import { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
 * @import { DrawerScreenProps } from '@react-navigation/drawer'
 * @import { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
 * @import { StackScreenProps } from '@react-navigation/stack'
 */

/** @typedef {{ Today: undefined, Calendar: undefined }} TabRoutes */

/**
 * @typedef {object} StackRoutes
 * @property {NavigatorScreenParams<TabRoutes> | undefined} Tabs
 * @property {{ day: string }} Day
 * @property {undefined} Debt
 * @property {undefined} Fasting
 * @property {undefined} Settings
 * @property {undefined} Guide
 * @property {undefined} NotFound
 */

/** @typedef {{ Main: NavigatorScreenParams<StackRoutes> | undefined }} DrawerRoutes */

/**
 * @template {keyof StackRoutes} Name
 * @typedef {StackScreenProps<StackRoutes, Name>} StackProps
 */

/**
 * @template {keyof TabRoutes} Name
 * @typedef {CompositeScreenProps<
 *   BottomTabScreenProps<TabRoutes, Name>,
 *   CompositeScreenProps<StackProps<'Tabs'>, DrawerScreenProps<DrawerRoutes>>
 * >} TabProps
 */

export const TAB_PATHS = { Today: '', Calendar: 'takvim' };

export const STACK_PATHS = {
  Day: 'gun/:day',
  Debt: 'kaza',
  Fasting: 'oruc',
  Settings: 'ayarlar',
  Guide: 'rehber',
  NotFound: '*',
};

/** @type {import('@react-navigation/native').LinkingOptions<DrawerRoutes>} */
export const linking = {
  prefixes: ['ibadetdefteri://'],
  config: {
    screens: {
      Main: {
        // Puts Today under a screen opened by its URL, so that there is always a way back.
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS },
      },
    },
  },
};
