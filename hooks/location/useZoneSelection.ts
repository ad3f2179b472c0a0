import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { v4 as createUuid } from 'uuid';

import { useTranslator } from '@/context/translator';
import { getProblemCode } from '@/services/api/errors';
import { queryKeys } from '@/services/api/queryKeys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';
import { fetchZones, openShift } from '@/store/thunks/shift';
import type { Zone } from '@/types/api';
import type { ActiveShift } from '@/types/session';

interface ZoneSelection {
  zonesQuery: UseQueryResult<Zone[]>;
  currentZoneId: string | null;
  openingZoneId: string | null;
  /** Says why the guard has to choose, or why the last choice failed. */
  message: string | null;
  selectZone(zone: Zone): void;
}

export function useZoneSelection(event: ActiveShift['event']): ZoneSelection {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const shift = useAppSelector(selectShift);
  const accessLoss = useAppSelector((state) => state.shift.accessLoss);
  const currentZoneId = shift?.event.id === event.id ? shift.zone.id : null;

  const zonesQuery = useQuery({
    queryKey: [...queryKeys.zones, event.id],
    queryFn: () => dispatch(fetchZones(event.id)),
  });

  const opening = useMutation({
    mutationFn: (request: Pick<ActiveShift, 'id' | 'zone'>) =>
      dispatch(openShift({ ...request, event })),
    onError(error) {
      if (getProblemCode(error) === 'OUT_OF_SCOPE') void zonesQuery.refetch();
    },
  });

  function selectZone({ id, name }: Zone): void {
    if (id === currentZoneId) return router.dismissTo('/');
    // The failed request may have opened the shift, so a second try keeps its id.
    const isRetry = opening.isError && opening.variables.zone.id === id;
    const request = isRetry ? opening.variables : { id: createUuid(), zone: { id, name } };
    opening.mutate(request, { onSuccess: () => router.dismissTo('/') });
  }

  function getMessage(): string | null {
    if (opening.isError) {
      return getProblemCode(opening.error) === 'OUT_OF_SCOPE'
        ? t('zones.accessRemoved', { zone: opening.variables.zone.name })
        : t('zones.openFailed');
    }
    return accessLoss?.scope === 'zone'
      ? t('zones.accessRemoved', { zone: accessLoss.zoneName })
      : null;
  }

  return {
    zonesQuery,
    currentZoneId,
    openingZoneId: opening.isPending ? opening.variables.zone.id : null,
    message: getMessage(),
    selectZone,
  };
}
