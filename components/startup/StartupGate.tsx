import {useContext, useEffect} from 'react';
import {useStore} from 'zustand';

import {useLocalization, useServices} from '../../state/contexts';
import type {Session, StartupStore} from '../../state/startup/startupStore';
import {useStores} from '../../state/stores';
import {AppNavigator} from '..';
import {LoadingState} from '../generic/QueryView';
import {ProgressOutlet} from '../generic/ProgressOutlet';
import {DatabaseFailureScreen} from './DatabaseFailureScreen';
import {DisclaimerScreen} from './DisclaimerScreen';
import {HasRecoveredContext} from './RecoveryBoundary';

interface OpenSessionProps {
  session: Session;
  onChange(changes: Partial<Session>): void;
}

function OpenSession({session, onChange}: OpenSessionProps) {
  const {disclaimerFlag, logError} = useServices();
  const hasRecovered = useContext(HasRecoveredContext);
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;

  useEffect(() => {
    if (session.hasLostPhoto) {
      showToast({message: t('photos.notSaved'), tone: 'warning'});
      onChange({hasLostPhoto: false});
    }
  }, [onChange, session.hasLostPhoto, showToast, t]);

  function acceptDisclaimer() {
    onChange({isDisclaimerAccepted: true});
    // If the flag cannot be stored, the notice shows again at the next launch.
    disclaimerFlag
      .set()
      .catch(error => logError('store the disclaimer flag', error));
  }

  // After a recovery, the last screens may be the ones that threw the error.
  return session.isDisclaimerAccepted || hasRecovered ? (
    <AppNavigator isRestoring={!hasRecovered} />
  ) : (
    <DisclaimerScreen onAccept={acceptDisclaimer} />
  );
}

export function StartupGate({startupStore}: {startupStore: StartupStore}) {
  const {store, startSession, updateSession} = startupStore;
  const startup = useStore(store);

  return (
    <>
      {startup.status === 'loading' && <LoadingState />}
      {startup.status === 'failed' && (
        <DatabaseFailureScreen error={startup.error} onRetry={startSession} />
      )}
      {startup.status === 'ready' && (
        <OpenSession session={startup.session} onChange={updateSession} />
      )}
      <ProgressOutlet />
    </>
  );
}
