import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { Platform } from 'react-native';

export type TabRoutes = {
  Dashboard: undefined;
  History: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Session: { id: string };
  Adjustments: undefined;
  Limits: undefined;
  Locations: undefined;
};

// Lets a feature reach any screen by its route, without importing it.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's
    interface RootParamList extends StackRoutes {}
  }
}

/** After an erase or a crash, the next ledger must open on the Dashboard and not at the old address. */
export function forgetPlace(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}

/** Gives a browser Back and reload. The place is in the query, so any static host can serve it. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Dashboard: '', History: 'history', Stats: 'stats', Settings: 'settings' },
      },
      Session: 'session/:id',
      Adjustments: 'adjustments',
      Limits: 'limits',
      Locations: 'locations',
    },
  },
  getPathFromState(state, config) {
    const place = getPathFromState(state, config);
    return place === '/' ? place : `/?${place}`;
  },
  getStateFromPath: (address, config) => getStateFromPath(address.split('?')[1] ?? '/', config),
};
