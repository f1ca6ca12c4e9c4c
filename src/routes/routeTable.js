import { calendarText } from '../strings/calendar.js';
import { dayText } from '../strings/day.js';
import { debtText } from '../strings/debt.js';
import { fastText } from '../strings/fasting.js';
import { guideText } from '../strings/guide.js';
import { privacyText } from '../strings/privacy.js';
import { problemText } from '../strings/problems.js';
import { reminderText } from '../strings/reminders.js';
import { safekeepingText } from '../strings/safekeeping.js';
import { settingsText } from '../strings/settings.js';
import { statsText } from '../strings/stats.js';
import { timesText } from '../strings/times.js';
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
 * @property {string} file Under `src/screens`, with no ending.
 * @property {import('../components/ui/Icon.js').IconName} [icon] With one, the menu lists it.
 * @property {boolean} [isTab] Otherwise it opens over the tabs.
 * @property {boolean} [isDrawnAhead] A tab that is drawn out of sight, so that a tap only has to show it.
 * @property {NativeStackNavigationOptions} [options]
 */

/** @typedef {keyof typeof ROUTES} RouteName */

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

/** Every screen, in the order of the tabs and the menu. @satisfies {Record<string, Route>} */
const ROUTES = {
  Today: {
    path: '',
    title: dayText.todayTitle,
    icon: 'mosque-outline',
    isTab: true,
    file: 'today/TodayScreen',
    isDrawnAhead: true,
  },
  Calendar: {
    path: 'takvim',
    title: calendarText.title,
    icon: 'calendar-month-outline',
    isTab: true,
    file: 'calendar/CalendarScreen',
    isDrawnAhead: true,
  },
  Zakat: {
    path: 'zekat',
    title: zakatTitles.zakat,
    icon: 'hand-coin-outline',
    isTab: true,
    file: 'zakat/ZakatScreen',
  },
  Asset: {
    path: 'zekat/varlik/:id',
    title: zakatTitles.asset,
    file: 'zakat/AssetScreen',
  },
  ZakatHistory: {
    path: 'zekat/gecmis',
    title: zakatTitles.history,
    file: 'zakat/HistoryScreen',
  },
  Calculation: {
    path: 'zekat/gecmis/:id',
    title: zakatTitles.calculation,
    file: 'zakat/CalculationScreen',
  },
  Payments: {
    path: 'zekat/odemeler',
    title: zakatTitles.payments,
    file: 'zakat/PaymentsScreen',
  },
  Day: {
    path: 'gun/:day',
    title: dayText.title,
    file: 'day/DayScreen',
  },
  Timetable: {
    path: 'vakitler',
    title: timesText.title,
    icon: 'clock-outline',
    file: 'times/TimetableScreen',
  },
  Debt: {
    path: 'kaza',
    title: debtText.title,
    icon: 'history',
    file: 'debt/DebtScreen',
  },
  Fasting: {
    path: 'oruc',
    title: fastText.title,
    icon: 'moon-waning-crescent',
    file: 'fasting/FastingScreen',
  },
  Stats: {
    path: 'istatistik',
    title: statsText.title,
    icon: 'chart-box-outline',
    file: 'stats/StatsScreen',
  },
  Reminders: {
    path: 'bildirimler',
    title: reminderText.title,
    icon: 'bell-outline',
    file: 'reminders/RemindersScreen',
  },
  Settings: {
    path: 'ayarlar',
    title: settingsText.title,
    icon: 'cog-outline',
    file: 'settings/SettingsScreen',
  },
  Safekeeping: {
    path: 'koruma',
    title: safekeepingText.title,
    file: 'backup/SafekeepingScreen',
  },
  Privacy: {
    path: 'gizlilik',
    title: privacyText.title,
    file: 'privacy/PrivacyScreen',
  },
  Guide: {
    path: 'rehber',
    title: guideText.title,
    icon: 'book-open-page-variant-outline',
    // iOS's swipe back would fight the page swipe.
    options: { gestureEnabled: false },
    file: 'guide/GuideScreen',
  },
  NotFound: {
    path: '*',
    title: problemText.notFoundTitle,
    file: 'problems/NotFoundScreen',
  },
};

/** @type {(Route & { name: string })[]} */
export const ROUTE_LIST = Object.entries(ROUTES).map(([name, route]) => ({ name, ...route }));
export const TAB_ROUTES = ROUTE_LIST.filter(({ isTab }) => isTab);
export const STACK_ROUTES = ROUTE_LIST.filter(({ isTab }) => !isTab);
