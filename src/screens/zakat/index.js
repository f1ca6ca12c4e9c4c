// One entry, so that the web build makes one chunk: code that two chunks share would load at start-up.
export { AssetScreen } from './AssetScreen.js';
export { CalculationScreen } from './CalculationScreen.js';
export { HistoryScreen } from './HistoryScreen.js';
export { PaymentsScreen } from './PaymentsScreen.js';
export { ZakatScreen } from './ZakatScreen.js';
