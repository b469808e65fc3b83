import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

import { SafePage } from '@/components/Page';
import { DashboardScreen } from '@/features/dashboard/ui/DashboardScreen';
import { HistoryScreen } from '@/features/history/ui/HistoryScreen';
import { useLedger } from '@/features/ledger/state/useLedger';
import { RunningStrip } from '@/features/sessions/ui/running/RunningStrip';
import { SettingsScreen } from '@/features/settings/ui/SettingsScreen';
import { StatsScreen } from '@/features/stats/ui/StatsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function RunningReminder(): ReactNode {
  const running = useLedger((ledger) => ledger.runningSession);
  return running && <RunningStrip running={running} />;
}

/** A tab that is out of sight keeps its state, and does no work until it is back. */
function TabPage({ name, children }: { name: keyof TabRoutes; children: ReactNode }): ReactNode {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  // A browser gives a covered screen no size, at which a list would draw all of its rows. A phone
  // shows it during the swipe back.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={!isCurrent || isCovered}>
      <SafePage>
        {name !== 'Dashboard' && <RunningReminder />}
        {children}
      </SafePage>
    </Freeze>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
