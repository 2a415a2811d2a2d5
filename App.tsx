import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {AppFrame} from './components/AppFrame';
import {RecoveryBoundary} from './components/startup/RecoveryBoundary';
import {StartupGate} from './components/startup/StartupGate';
import type {Services} from './services/types';
import {
  LocalizationContext,
  RepositoryContext,
  ServicesContext,
} from './state/contexts';
import {createQueryClient} from './state/queries';
import {useAppLocalization} from './state/startup/useAppLocalization';
import {useStartup} from './state/startup/useStartup';
import {createStores, StoresContext} from './state/stores';

function AppContent({services}: {services: Services}) {
  const [queryClient] = useState(createQueryClient);
  const localization = useAppLocalization(services.locale);
  const {startup, retryStartup} = useStartup(services);
  const repository =
    startup.status === 'ready' ? startup.session.repository : null;
  return (
    <ServicesContext value={services}>
      <RepositoryContext value={repository}>
        <LocalizationContext value={localization}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <RecoveryBoundary>
                  <AppFrame>
                    <StartupGate startup={startup} onRetry={retryStartup} />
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
  const [stores] = useState(createStores);
  return (
    <StoresContext value={stores}>
      <AppContent services={services} />
    </StoresContext>
  );
}
