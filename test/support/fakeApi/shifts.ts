import type { EventList, OpenShiftRequest, Shift, ZoneList } from '@/types/api';

import type { Guard } from '../builders';
import { Refusal } from './problem';
import { getNowText, type ApiState } from './state';

export function listEvents(state: ApiState, guard: Guard): EventList {
  return { events: state.events.filter(({ id }) => findGuardZones(state, guard, id).length > 0) };
}

export function listZones(state: ApiState, guard: Guard, eventId: string): ZoneList {
  const zones = findGuardZones(state, guard, eventId);
  if (zones.length === 0) throw new Refusal('OUT_OF_SCOPE');
  return { zones };
}

export function openShift(state: ApiState, guard: Guard, request: OpenShiftRequest): Shift {
  if (!guard.zoneIds.includes(request.zoneId)) throw new Refusal('OUT_OF_SCOPE');
  const storedShift = state.shiftsById.get(request.id);
  if (storedShift) return storedShift;

  closeOpenShifts(state, guard);
  const shift = {
    ...request,
    userId: guard.user.id,
    startedAt: getNowText(state),
    endedAt: null,
    allowCount: 0,
    denyCount: 0,
  };
  state.shiftsById.set(shift.id, shift);
  return shift;
}

export function closeShift(state: ApiState, guard: Guard, shiftId: string): Shift {
  const shift = state.shiftsById.get(shiftId);
  if (shift?.userId !== guard.user.id) throw new Refusal('OUT_OF_SCOPE');
  shift.endedAt ??= getNowText(state);
  return shift;
}

export function closeOpenShifts(state: ApiState, guard: Guard) {
  for (const shift of state.shiftsById.values()) {
    if (shift.userId === guard.user.id) shift.endedAt ??= getNowText(state);
  }
}

/** A closed shift stays in scope, so that a late resend counts in it. */
export function getShiftScope(state: ApiState, guard: Guard, shiftId: string) {
  const shift = state.shiftsById.get(shiftId);
  if (shift?.userId !== guard.user.id) throw new Refusal('OUT_OF_SCOPE');
  const event = state.events.find(({ id }) => id === shift.eventId);
  const zone = findGuardZones(state, guard, shift.eventId).find(({ id }) => id === shift.zoneId);
  if (!event || !zone) throw new Refusal('OUT_OF_SCOPE');
  return { shift, event, zone };
}

function findGuardZones(state: ApiState, guard: Guard, eventId: string) {
  return state.zones.filter((zone) => zone.eventId === eventId && guard.zoneIds.includes(zone.id));
}
