import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PageShield } from '@/components/doubleTap';
import { layout } from '@/components/layout';
import { ToastHost } from '@/components/toast';
import { CrashGuard } from '@/features/backup/ui/CrashGuard';
import { RecoveryScreen } from '@/features/backup/ui/RecoveryScreen';
import { createLedgerStore } from '@/features/ledger/state/ledgerStore';
import { LedgerContext, useLedgerState } from '@/features/ledger/state/useLedger';
import { OnboardingScreen } from '@/features/onboarding/ui/OnboardingScreen';
import { ClockProvider } from '@/hooks/clock';
import { FormatsProvider } from '@/hooks/useFormats';
import { ServicesContext } from '@/hooks/useServices';
import { US_DOLLAR } from '@/money/currencies';
import { Screens } from '@/navigation/Screens';
import type { Services } from '@/platform/services';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

function Content(): ReactNode {
  const state = useLedgerState((whole) => whole);
  if (state.status === 'unreadable') return <RecoveryScreen {...state} />;
  return state.status === 'ready' ? <Screens /> : <OnboardingScreen />;
}

/** Shows nothing until the theme is known, so that launch never flashes the wrong one. */
function Shell(): ReactNode {
  const settings = useLedgerState(({ ledger }) => ledger?.settings);
  const isLoaded = useLedgerState(({ status }) => status !== 'loading');
  const isReady = useAppFonts() && isLoaded;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider choice={settings?.theme ?? 'dark'}>
      <FormatsProvider
        currency={settings?.currency ?? US_DOLLAR.code}
        digits={settings?.currencyDigits ?? US_DOLLAR.digits}
      >
        <GestureHandlerRootView style={layout.column}>
          <ToastHost>
            <CrashGuard>
              <Content />
            </CrashGuard>
          </ToastHost>
        </GestureHandlerRootView>
      </FormatsProvider>
      <PageShield />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createLedgerStore(services));

  useEffect(() => {
    void store.load();
    return services.storageTurns.onOutsideWrite(store.load);
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <LedgerContext value={store}>
        <ClockProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Shell />
          </SafeAreaProvider>
        </ClockProvider>
      </LedgerContext>
    </ServicesContext>
  );
}
