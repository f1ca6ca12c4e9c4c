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
 * @import { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack'
 */

/**
 * @typedef {object} Route
 * @property {string} path
 * @property {string} title
 * @property {() => import('react').ComponentType<any>} load Runs the screen's module on first use.
 * @property {import('../components/ui/Icon.js').IconName} [icon] With one, the menu lists it.
 * @property {() => import('react').ComponentType} [loadPrompts] Questions that lie over its foot.
 * @property {boolean} [isTab] Otherwise it opens over the tabs.
 * @property {NativeStackNavigationOptions} [options]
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
 *   NativeStackNavigationProp<RouteParams, Name>,
 *   DrawerNavigationProp<RouteParams>
 * >} navigation
 * @property {RouteProp<RouteParams, Name>} route
 */

/** @param {keyof typeof import('./lateScreens.js').LATE_SCREENS} name */
const late = (name) => () => require('./lateScreen.js').lateScreen(name);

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
    load: late('CalendarScreen'),
  },
  Zakat: {
    path: 'zekat',
    title: zakatTitles.zakat,
    icon: 'hand-coin-outline',
    isTab: true,
    load: late('ZakatScreen'),
  },
  Asset: {
    path: 'zekat/varlik/:id',
    title: zakatTitles.asset,
    load: late('AssetScreen'),
  },
  ZakatHistory: {
    path: 'zekat/gecmis',
    title: zakatTitles.history,
    load: late('HistoryScreen'),
  },
  Calculation: {
    path: 'zekat/gecmis/:id',
    title: zakatTitles.calculation,
    load: late('CalculationScreen'),
  },
  Payments: {
    path: 'zekat/odemeler',
    title: zakatTitles.payments,
    load: late('PaymentsScreen'),
  },
  Day: {
    path: 'gun/:day',
    title: dayText.title,
    load: late('DayScreen'),
  },
  Debt: {
    path: 'kaza',
    title: debtText.title,
    icon: 'history',
    load: late('DebtScreen'),
  },
  Fasting: {
    path: 'oruc',
    title: fastText.title,
    icon: 'moon-waning-crescent',
    load: late('FastingScreen'),
  },
  Stats: {
    path: 'istatistik',
    title: statsText.title,
    icon: 'chart-box-outline',
    load: late('StatsScreen'),
  },
  Reminders: {
    path: 'bildirimler',
    title: reminderText.title,
    icon: 'bell-outline',
    load: late('RemindersScreen'),
  },
  Settings: {
    path: 'ayarlar',
    title: settingsText.title,
    icon: 'cog-outline',
    load: late('SettingsScreen'),
  },
  Privacy: {
    path: 'gizlilik',
    title: privacyText.title,
    load: late('PrivacyScreen'),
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
