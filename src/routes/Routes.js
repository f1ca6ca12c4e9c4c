import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { navigationColors, usePalette } from '../components/theme.js';
import { common } from '../strings/common.js';
import { linking } from './linking.js';
import { MenuDrawer } from './MenuDrawer.js';
import { ROUTE_LIST } from './routeTable.js';

const HOME = { routes: [{ name: 'Main' }] };

/** @type {import('@react-navigation/native').DocumentTitleOptions} */
const documentTitle = {
  formatter(_, route) {
    const title = ROUTE_LIST.find(({ name }) => name === route?.name)?.title;
    return title ? `${title} · ${common.appName}` : common.appName;
  },
};

/** @param {{ startAtHome: boolean }} props After a crash, the URL may name the screen that failed. */
export function Routes({ startAtHome }) {
  const { dark } = useTheme();
  const palette = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: navigationColors(palette) }),
    [dark, palette],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={startAtHome ? HOME : undefined}
    >
      <MenuDrawer />
    </NavigationContainer>
  );
}
