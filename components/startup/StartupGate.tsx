import {useState} from 'react';

import {useServices} from '../../state/contexts';
import type {Session, Startup} from '../../state/useStartup';
import {AppNavigator} from '..';
import {LoadingState} from '../generic/QueryView';
import {DisclaimerScreen} from './DisclaimerScreen';

function OpenSession({session}: {session: Session}) {
  const {disclaimerFlag} = useServices();
  const [isAccepted, setIsAccepted] = useState(session.isDisclaimerAccepted);

  function acceptDisclaimer() {
    setIsAccepted(true);
    // If the flag cannot be stored, the notice shows again at the next launch.
    disclaimerFlag.set().catch(() => undefined);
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

export function StartupGate({startup}: StartupGateProps) {
  return startup.status === 'ready' ? (
    <OpenSession session={startup.session} />
  ) : (
    <LoadingState />
  );
}
