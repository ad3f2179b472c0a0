import { QueryClient, type QueryState } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails and the screen says so, instead of waiting without a message.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      // The variables of a mutation can hold a password, so they are released at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Unlike `isError`, this stays true while a query without data tries again. */
export function hasLastFetchFailed(
  query: Pick<QueryState, 'dataUpdatedAt' | 'errorUpdatedAt'>,
): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}
