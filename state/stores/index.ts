import {createContext} from 'react';
import {useStore} from 'zustand';

import {EMPTY_BAG_FILTER, type BagFilter} from '../../models/bag';
import type {Settings} from '../../models/settings';
import {useRequiredContext} from '../contexts';
import {createBagFilterStore} from './bagFilterStore';
import {createFeedbackStore, type FeedbackState} from './feedbackStore';
import {createNavigationStore} from './navigationStore';
import {createPhotoImportStore} from './photoImportStore';
import {createProgressStore, type ProgressState} from './progressStore';
import {createSettingsStore} from './settingsStore';

/** Each entry holds a zustand `store` and the functions that change it. */
export function createStores() {
  return {
    bagFilter: createBagFilterStore(),
    feedback: createFeedbackStore(),
    navigation: createNavigationStore(),
    photoImports: createPhotoImportStore(),
    progress: createProgressStore(),
    settings: createSettingsStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export const StoresContext = createContext<Stores | null>(null);

/** The result never changes, so it causes no render. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useBagFilter(eventId: string): BagFilter {
  return useStore(useStores().bagFilter.store, state =>
    state.currentEventId === eventId ? state.filter : EMPTY_BAG_FILTER,
  );
}

export function useFeedbackState<T>(select: (state: FeedbackState) => T): T {
  return useStore(useStores().feedback.store, select);
}

export function useProgressState(): ProgressState {
  return useStore(useStores().progress.store);
}

export function useSettings(): Settings {
  return useStore(useStores().settings.store);
}
