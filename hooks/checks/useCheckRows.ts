import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/services';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { hasLastFetchFailed } from '@/services/api/queryClient';
import { queryKeys } from '@/services/api/queryKeys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import { fetchCheckPage } from '@/store/thunks/checkPages';
import type { CheckFilter } from '@/types/checks';
import type { ActiveShift } from '@/types/session';
import { mergeCheckRows, type CheckRow } from '@/utils/checkRows';
import { getDayEndMs } from '@/utils/eventTime';

import { useEventDay } from './useEventDay';

const PAGE_SIZE = 100;
const RETRY_INTERVAL_MS = 5000;

export interface CheckRows {
  rows: CheckRow[];
  isLoading: boolean;
  isReloading: boolean;
  isLoadingMore: boolean;
  /** The server did not answer, so the rows are the ones saved on the phone. */
  isLocalOnly: boolean;
  hasLocalChecks: boolean;
  loadMore(): void;
  reload(): void;
}

/** Today's checks: the server's pages, the local history and the pending queue as one list. */
export function useCheckRows(shift: ActiveShift, filter: CheckFilter): CheckRows {
  const dispatch = useAppDispatch();
  const { history } = useServices();
  const isOnline = useIsOnline();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const queuedChecks = useAppSelector((state) => state.checks.queue.pending);
  const { id: eventId, timezone } = shift.event;
  const dayEndMs = useEventDay(timezone);

  const serverQuery = useInfiniteQuery({
    queryKey: [...queryKeys.serverChecks, shift.id, dayEndMs, filter],
    queryFn({ pageParam: cursor }) {
      const verdict = filter === 'all' ? undefined : filter;
      const query = { shiftId: shift.id, verdict, cursor: cursor ?? undefined, limit: PAGE_SIZE };
      return dispatch(fetchCheckPage(query, timezone));
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => hasLastFetchFailed(state) && RETRY_INTERVAL_MS,
    // Each visit starts from the first page instead of refetching every page of the last visit.
    gcTime: 0,
  });

  const { data: serverData, hasNextPage, isFetching } = serverQuery;
  const isLocalOnly = !isOnline || hasLastFetchFailed(serverQuery);

  const { data: localChecks } = useQuery({
    // Server pages are saved to the history, so it is read again when it has to replace them.
    queryKey: [...queryKeys.localChecks, userId, eventId, dayEndMs, filter, isLocalOnly],
    placeholderData: keepPreviousData,
    queryFn: () => (userId ? history.list({ userId, eventId, dayEndMs }) : []),
    gcTime: 0,
    structuralSharing: false,
  });

  const rows = useMemo(() => {
    const pendingChecks = queuedChecks.filter(
      (check) => check.eventId === eventId && getDayEndMs(check.scannedAt, timezone) === dayEndMs,
    );
    return mergeCheckRows(
      {
        pendingChecks,
        localChecks: localChecks ?? [],
        serverChecks: serverData?.pages.flatMap((page) => page.checks) ?? [],
        hasMoreServerChecks: hasNextPage && !isLocalOnly,
      },
      filter,
    );
  }, [
    queuedChecks,
    localChecks,
    serverData,
    hasNextPage,
    isLocalOnly,
    filter,
    eventId,
    timezone,
    dayEndMs,
  ]);

  return {
    rows,
    isLoading: !localChecks || !serverQuery.isFetched,
    isReloading: isFetching,
    isLoadingMore: serverQuery.isFetchingNextPage,
    isLocalOnly,
    hasLocalChecks: queuedChecks.length > 0 || Boolean(localChecks?.length),
    loadMore() {
      if (hasNextPage && !isFetching && !isLocalOnly) void serverQuery.fetchNextPage();
    },
    reload: () => void serverQuery.refetch(),
  };
}
