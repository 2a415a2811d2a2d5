import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppFrame} from './components/AppFrame';
import {RecoveryBoundary} from './components/startup/RecoveryBoundary';
import {StartupGate} from './components/startup/StartupGate';
import type {Services} from './services/types';
import {
  LocalizationContext,
  RepositoryContext,
  ServicesContext,
} from './state/contexts';
import {getRuntime} from './state/startup/runtime';
import {useAppLocalization} from './state/startup/useAppLocalization';
import {StoresContext} from './state/stores';

function AppContent({services}: {services: Services}) {
  const {queryClient, stores, startup: startupStore} = getRuntime(services);
  const localization = useAppLocalization(services.locale);
  const startup = useStore(startupStore.store);
  const repository =
    startup.status === 'ready' ? startup.session.repository : null;

  useEffect(() => {
    if (startup.status !== 'loading') {
      services.hideLaunchScreen();
    }
  }, [services, startup.status]);

  // A dialog or toast would call back into screens that have unmounted.
  useEffect(() => stores.feedback.withdrawActions, [stores]);

  return (
    <ServicesContext value={services}>
      <RepositoryContext value={repository}>
        <LocalizationContext value={localization}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <RecoveryBoundary>
                  <AppFrame>
                    <StartupGate startupStore={startupStore} />
                  </AppFrame>
                </RecoveryBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </LocalizationContext>
      </RepositoryContext>
    </ServicesContext>
  );
}

export function App({services}: {services: Services}) {
  return (
    <StoresContext value={getRuntime(services).stores}>
      <AppContent services={services} />
    </StoresContext>
  );
}
