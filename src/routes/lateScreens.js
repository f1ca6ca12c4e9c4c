// The screens that a browser fetches after the first is up. They are one chunk, since code that two
// chunks share would be loaded first. Each one's modules run only when it is asked for.
export const LATE_SCREENS = {
  CalendarScreen: () => require('../screens/calendar/CalendarScreen.js').CalendarScreen,
  DayScreen: () => require('../screens/day/DayScreen.js').DayScreen,
  DebtScreen: () => require('../screens/debt/DebtScreen.js').DebtScreen,
  FastingScreen: () => require('../screens/fasting/FastingScreen.js').FastingScreen,
  StatsScreen: () => require('../screens/stats/StatsScreen.js').StatsScreen,
  RemindersScreen: () => require('../screens/reminders/RemindersScreen.js').RemindersScreen,
  SettingsScreen: () => require('../screens/settings/SettingsScreen.js').SettingsScreen,
  PrivacyScreen: () => require('../screens/privacy/PrivacyScreen.js').PrivacyScreen,
  ZakatScreen: () => require('../screens/zakat/ZakatScreen.js').ZakatScreen,
  AssetScreen: () => require('../screens/zakat/AssetScreen.js').AssetScreen,
  HistoryScreen: () => require('../screens/zakat/HistoryScreen.js').HistoryScreen,
  CalculationScreen: () => require('../screens/zakat/CalculationScreen.js').CalculationScreen,
  PaymentsScreen: () => require('../screens/zakat/PaymentsScreen.js').PaymentsScreen,
};
