import {
  DarkTheme,
  type DocumentTitleOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useEffect, useMemo } from 'react';

import { AdjustmentsScreen } from '@/features/adjustments/ui/AdjustmentsScreen';
import { FilterProvider } from '@/features/filters/state/filterStore';
import { LimitsScreen } from '@/features/limits/ui/LimitsScreen';
import { SessionScreen } from '@/features/sessions/ui/SessionScreen';
import { SessionSheetHost } from '@/features/sessions/ui/sheet/SessionSheetHost';
import { LocationsScreen } from '@/features/settings/ui/LocationsScreen';
import { palettes } from '@/theme/palettes';
import { useScheme } from '@/theme/theme';

import { forgetPlace, linking, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const PAGE_TITLE: DocumentTitleOptions = {
  formatter: (_options, route) =>
    !route || route.name === 'Dashboard' ? 'Antebook' : `${route.name} · Antebook`,
};

/** Every screen of an open ledger. `getComponent` leaves a screen's code unread until it opens. */
export const Screens = memo(function Screens(): ReactNode {
  const scheme = useScheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: palettes[scheme].canvas },
    }),
    [scheme],
  );
  useEffect(() => forgetPlace, []);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      <FilterProvider>
        <SessionSheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Session" getComponent={() => SessionScreen} />
            <Stack.Screen name="Adjustments" getComponent={() => AdjustmentsScreen} />
            <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
            <Stack.Screen name="Locations" getComponent={() => LocationsScreen} />
          </Stack.Navigator>
        </SessionSheetHost>
      </FilterProvider>
    </NavigationContainer>
  );
});
