import type {InitialState} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {Settings} from '../../models/settings';
import {openRepository} from '../../services/repository';
import type {Repository} from '../../services/repository/types';
import type {Services} from '../../services/types';
import {useStores} from '../stores';

export interface Session {
  repository: Repository;
  settings: Settings;
  isDisclaimerAccepted: boolean;
  /** Set when a form was open as the app was killed. */
  navigationState: InitialState | undefined;
}

export type Startup =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'ready'; session: Session};

/**
 * Returns the screens of the latest draft, once: a form that restores the draft
 * stores them again. A draft that is unreadable, or whose form no longer
 * appears, must not affect every launch.
 */
async function consumeNavigationState(
  repository: Repository,
): Promise<InitialState | undefined> {
  try {
    const draft = await repository.getLatestDraft();
    if (!draft) {
      return undefined;
    }
    await Promise.allSettled([
      repository.saveDraft({...draft, navigationStateJson: 'null'}),
    ]);
    return JSON.parse(draft.navigationStateJson) ?? undefined;
  } catch {
    return undefined;
  }
}

async function openSession(services: Services): Promise<Session> {
  const repository = await openRepository(services);
  try {
    const [settings, navigationState, isDisclaimerAccepted] = await Promise.all(
      [
        repository.getSettings(),
        consumeNavigationState(repository),
        services.disclaimerFlag.isSet().catch(() => false),
      ],
    );
    return {repository, settings, isDisclaimerAccepted, navigationState};
  } catch (error) {
    await Promise.allSettled([repository.close()]);
    throw error;
  }
}

/** Opens the database and reads what the first screen needs. */
export function useStartup(services: Services) {
  const {cacheSettings} = useStores().settings;
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      openSession(services)
        .then(
          session => {
            cacheSettings(session.settings);
            setStartup({status: 'ready', session});
          },
          error => setStartup({status: 'failed', error}),
        )
        .finally(() => services.hideLaunchScreen());
    }
  }, [cacheSettings, isLoading, services]);

  return {startup, retryStartup: () => setStartup({status: 'loading'})};
}
