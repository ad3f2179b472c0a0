import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { queryKeys } from '@/services/api/queryKeys';
import type { Event } from '@/types/api';

/** The server sorts them by start date. */
export function useEvents(): UseQueryResult<Event[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.events,
    queryFn: async () => (await api.listEvents()).events,
  });
}
