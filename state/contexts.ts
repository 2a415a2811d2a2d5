import {createContext, useContext, type Context} from 'react';

import type {Repository} from '../services/repository/types';
import type {Services} from '../services/types';
import type {Localization} from '../translation';

export const ServicesContext = createContext<Services | null>(null);
export const RepositoryContext = createContext<Repository | null>(null);
export const LocalizationContext = createContext<Localization | null>(null);

export function useRequiredContext<T>(
  context: Context<T | null>,
  contextName: string,
): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useRepository(): Repository {
  return useRequiredContext(RepositoryContext, 'RepositoryContext');
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
