import type {InitialState} from '@react-navigation/native';
import {createStore} from 'zustand';

import {openRepository} from '../../services/repository';
import type {Repository} from '../../services/repository/types';
import type {Services} from '../../services/types';
import type {Stores} from '../stores';

export interface Session {
  repository: Repository;
  isDisclaimerAccepted: boolean;
  /** The previous process ended during a photo, and the user is yet to be told. */
  hasLostPhoto: boolean;
}

export type Startup =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'ready'; session: Session};

/** Opens the database and reads what the first screen needs. */
export function createStartupStore(services: Services, stores: Stores) {
  const {logError} = services;
  const store = createStore<Startup>(() => ({status: 'loading'}));

  /**
   * Returns the screens of the latest draft, once: a form that restores the
   * draft stores them again. A draft that is unreadable, or whose form no
   * longer appears, must not affect every launch.
   */
  async function consumeNavigationState(
    repository: Repository,
  ): Promise<InitialState | undefined> {
    try {
      const draft = await repository.getLatestDraft();
      if (!draft) {
        return undefined;
      }
      await repository
        .saveDraft({...draft, navigationStateJson: 'null'})
        .catch(error => logError('clear the screens of a draft', error));
      return JSON.parse(draft.navigationStateJson) ?? undefined;
    } catch (error) {
      logError('read the screens of a draft', error);
      return undefined;
    }
  }

  async function consumeLostPhotos(repository: Repository): Promise<boolean> {
    try {
      return (await repository.deletePhotoDrafts()) > 0;
    } catch (error) {
      logError('delete the drafts of photos', error);
      return false;
    }
  }

  function readDisclaimerFlag(): Promise<boolean> {
    return services.disclaimerFlag.isSet().catch(error => {
      logError('read the disclaimer flag', error);
      return false;
    });
  }

  async function openSession(): Promise<Session> {
    const repository = await openRepository(services);
    try {
      const [settings, navigationState, isDisclaimerAccepted] =
        await Promise.all([
          repository.getSettings(),
          consumeNavigationState(repository),
          readDisclaimerFlag(),
        ]);
      const hasLostPhoto =
        navigationState !== undefined && (await consumeLostPhotos(repository));
      stores.settings.cacheSettings(settings);
      stores.navigation.cacheNavigationState(navigationState);
      return {repository, isDisclaimerAccepted, hasLostPhoto};
    } catch (error) {
      await repository
        .close()
        .catch(closeError => logError('close the database', closeError));
      throw error;
    }
  }

  async function startSession() {
    store.setState({status: 'loading'}, true);
    try {
      store.setState({status: 'ready', session: await openSession()}, true);
    } catch (error) {
      store.setState({status: 'failed', error}, true);
    }
  }

  function updateSession(changes: Partial<Session>) {
    const startup = store.getState();
    if (startup.status === 'ready') {
      store.setState({...startup, session: {...startup.session, ...changes}});
    }
  }

  return {store, startSession, updateSession};
}

export type StartupStore = ReturnType<typeof createStartupStore>;
