import { calendarText } from '../strings/calendar.js';
import { dayText } from '../strings/day.js';
import { debtText } from '../strings/debt.js';
import { fastText } from '../strings/fasting.js';
import { guideText } from '../strings/guide.js';
import { privacyText } from '../strings/privacy.js';
import { problemText } from '../strings/problems.js';
import { reminderText } from '../strings/reminders.js';
import { settingsText } from '../strings/settings.js';
import { statsText } from '../strings/stats.js';
import { zakatTitles } from '../strings/zakatTitles.js';

/**
 * @import { DrawerNavigationProp } from '@react-navigation/drawer'
 * @import { CompositeNavigationProp, NavigatorScreenParams, ParamListBase, RouteProp } from '@react-navigation/native'
 * @import { StackNavigationOptions, StackNavigationProp } from '@react-navigation/stack'
 */

/**
 * @typedef {object} Route
 * @property {string} path
 * @property {string} title
 * @property {() => import('react').ComponentType<any>} load Runs the screen's module on first use.
 * @property {import('../components/ui/Icon.js').IconName} [icon] With one, the menu lists it.
 * @property {() => import('react').ComponentType} [loadPrompts] Questions that lie over its foot.
 * @property {boolean} [isTab] Otherwise it opens over the tabs.
 * @property {StackNavigationOptions} [options]
 */

/** @typedef {'Today' | 'Calendar' | 'Zakat' | 'Asset' | 'ZakatHistory' | 'Calculation' | 'Payments' | 'Day' | 'Debt' | 'Fasting' | 'Stats' | 'Reminders' | 'Settings' | 'Privacy' | 'Guide' | 'NotFound'} RouteName */

/**
 * What each route is opened with.
 * @typedef {Record<Exclude<RouteName, 'Day' | 'Debt' | 'Calendar' | 'Asset' | 'Calculation'>, undefined> & {
 *   Day: { day: string },
 *   Asset: { id: string },
 *   Calculation: { id: string },
 *   Debt: { borc: 'oruc' } | undefined,
 *   Calendar: { ay?: string } | undefined,
 *   Tabs: NavigatorScreenParams<ParamListBase> | undefined,
 * }} RouteParams
 */

/**
 * @template {RouteName} Name
 * @typedef {object} ScreenProps
 * @property {CompositeNavigationProp<
 *   StackNavigationProp<RouteParams, Name>,
 *   DrawerNavigationProp<RouteParams>
 * >} navigation
 * @property {RouteProp<RouteParams, Name>} route
 */

/** Every screen, in the order of the tabs and the menu. @type {Record<RouteName, Route>} */
const ROUTES = {
  Today: {
    path: '',
    title: dayText.todayTitle,
    icon: 'mosque-outline',
    isTab: true,
    load: () => require('../screens/today/TodayScreen.js').TodayScreen,
    loadPrompts: () => require('../screens/today/TodayPrompts.js').TodayPrompts,
  },
  Calendar: {
    path: 'takvim',
    title: calendarText.title,
    icon: 'calendar-month-outline',
    isTab: true,
    load: () => require('../screens/calendar/CalendarScreen.js').CalendarScreen,
  },
  Zakat: {
    path: 'zekat',
    title: zakatTitles.zakat,
    icon: 'hand-coin-outline',
    isTab: true,
    load: () => require('./zakatScreens.js').LateZakat,
  },
  Asset: {
    path: 'zekat/varlik/:id',
    title: zakatTitles.asset,
    load: () => require('./zakatScreens.js').LateAsset,
  },
  ZakatHistory: {
    path: 'zekat/gecmis',
    title: zakatTitles.history,
    load: () => require('./zakatScreens.js').LateHistory,
  },
  Calculation: {
    path: 'zekat/gecmis/:id',
    title: zakatTitles.calculation,
    load: () => require('./zakatScreens.js').LateCalculation,
  },
  Payments: {
    path: 'zekat/odemeler',
    title: zakatTitles.payments,
    load: () => require('./zakatScreens.js').LatePayments,
  },
  Day: {
    path: 'gun/:day',
    title: dayText.title,
    load: () => require('../screens/day/DayScreen.js').DayScreen,
  },
  Debt: {
    path: 'kaza',
    title: debtText.title,
    icon: 'history',
    load: () => require('../screens/debt/DebtScreen.js').DebtScreen,
  },
  Fasting: {
    path: 'oruc',
    title: fastText.title,
    icon: 'moon-waning-crescent',
    load: () => require('../screens/fasting/FastingScreen.js').FastingScreen,
  },
  Stats: {
    path: 'istatistik',
    title: statsText.title,
    icon: 'chart-box-outline',
    load: () => require('../screens/stats/StatsScreen.js').StatsScreen,
  },
  Reminders: {
    path: 'bildirimler',
    title: reminderText.title,
    icon: 'bell-outline',
    load: () => require('../screens/reminders/RemindersScreen.js').RemindersScreen,
  },
  Settings: {
    path: 'ayarlar',
    title: settingsText.title,
    icon: 'cog-outline',
    load: () => require('../screens/settings/SettingsScreen.js').SettingsScreen,
  },
  Privacy: {
    path: 'gizlilik',
    title: privacyText.title,
    load: () => require('../screens/privacy/PrivacyScreen.js').PrivacyScreen,
  },
  Guide: {
    path: 'rehber',
    title: guideText.title,
    icon: 'book-open-page-variant-outline',
    // iOS's swipe back would fight the page swipe.
    options: { gestureEnabled: false },
    load: () => require('../screens/guide/GuideScreen.js').GuideScreen,
  },
  NotFound: {
    path: '*',
    title: problemText.notFoundTitle,
    load: () => require('../screens/problems/NotFoundScreen.js').NotFoundScreen,
  },
};

export const ROUTE_LIST = Object.entries(ROUTES).map(([name, route]) => ({ name, ...route }));
export const TAB_ROUTES = ROUTE_LIST.filter(({ isTab }) => isTab);
export const STACK_ROUTES = ROUTE_LIST.filter(({ isTab }) => !isTab);
