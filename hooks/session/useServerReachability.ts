import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { NoAnswerError } from '@/services/api/errors';
import { queryKeys } from '@/services/api/queryKeys';

const HEALTH_POLL_INTERVAL_MS = 3000;

interface ServerReachability {
  isReachable: boolean;
  /** After a request that got no answer, the server is unreachable until it answers a poll. */
  reportError(error: unknown): void;
}

export function useServerReachability(): ServerReachability {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [noAnswerAtMs, setNoAnswerAtMs] = useState(0);

  const { dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: queryKeys.health,
    queryFn: api.checkHealth,
    refetchInterval: ({ state }) =>
      Math.max(state.errorUpdatedAt, noAnswerAtMs) > state.dataUpdatedAt && HEALTH_POLL_INTERVAL_MS,
  });

  return {
    isReachable: isOnline && Math.max(errorUpdatedAt, noAnswerAtMs) <= dataUpdatedAt,
    reportError(error) {
      if (error instanceof NoAnswerError) setNoAnswerAtMs(Date.now());
    },
  };
}
