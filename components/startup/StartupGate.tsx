import {useContext, useState} from 'react';

import {useServices} from '../../state/contexts';
import type {Session, Startup} from '../../state/startup/useStartup';
import {AppNavigator} from '..';
import {LoadingState} from '../generic/QueryView';
import {ProgressOutlet} from '../generic/ProgressOutlet';
import {DatabaseFailureScreen} from './DatabaseFailureScreen';
import {DisclaimerScreen} from './DisclaimerScreen';
import {HasRecoveredContext} from './RecoveryBoundary';

function OpenSession({session}: {session: Session}) {
  const {disclaimerFlag} = useServices();
  const hasRecovered = useContext(HasRecoveredContext);
  const [isAccepted, setIsAccepted] = useState(session.isDisclaimerAccepted);

  function acceptDisclaimer() {
    setIsAccepted(true);
    // If the flag cannot be stored, the notice shows again at the next launch.
    disclaimerFlag.set().catch(() => undefined);
  }

  if (hasRecovered) {
    // The restored screens may be the ones that threw the error.
    return <AppNavigator />;
  }
  return isAccepted ? (
    <AppNavigator initialState={session.navigationState} />
  ) : (
    <DisclaimerScreen onAccept={acceptDisclaimer} />
  );
}

interface StartupGateProps {
  startup: Startup;
  onRetry(): void;
}

export function StartupGate({startup, onRetry}: StartupGateProps) {
  return (
    <>
      {startup.status === 'loading' && <LoadingState />}
      {startup.status === 'failed' && (
        <DatabaseFailureScreen error={startup.error} onRetry={onRetry} />
      )}
      {startup.status === 'ready' && <OpenSession session={startup.session} />}
      <ProgressOutlet />
    </>
  );
}
