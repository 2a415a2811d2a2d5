import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Repository} from '../services/repository/types';
import {useRepository} from './contexts';

export type RepositoryCall<T> = (repository: Repository) => Promise<T>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses queries while the device is offline.
        networkMode: 'always',
        // Data changes only through useRepositoryWrite, which invalidates it.
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
    },
  });
}

/**
 * Reads for a screen. After a write, the query runs again as soon as its
 * screen is focused. `queryKey` must list every value that `read` depends on.
 * When it changes, the previous result stays until the next one arrives.
 */
export function useRepositoryQuery<T>(
  queryKey: QueryKey,
  read: RepositoryCall<T>,
): UseQueryResult<T> {
  const repository = useRepository();
  return useQuery({
    queryKey,
    queryFn: () => read(repository),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that runs a write and then invalidates every query. */
export function useRepositoryWrite() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useCallback(
    async <T>(write: RepositoryCall<T>): Promise<T> => {
      const result = await write(repository);
      queryClient.invalidateQueries();
      return result;
    },
    [repository, queryClient],
  );
}
