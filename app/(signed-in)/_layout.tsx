import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RejectedChecksToast } from '@/components/feedback/RejectedChecksToast';
import { SessionTasks } from '@/components/layout/SessionTasks';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';

export const unstable_settings = { anchor: 'index' };

export default function SignedInLayout(): ReactElement {
  const hasShift = useAppSelector((state) => selectShift(state) !== null);
  const hasSelectedEvent = useAppSelector((state) => state.shift.selectedEvent !== null);

  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="index" />
        <Stack.Screen name="settings" />
        <Stack.Protected guard={hasSelectedEvent}>
          <Stack.Screen name="zones" />
        </Stack.Protected>
        <Stack.Protected guard={hasShift}>
          <Stack.Screen name="events" />
          <Stack.Screen name="manual-entry" />
          <Stack.Screen name="checks" />
        </Stack.Protected>
      </Stack>
      <SessionTasks />
      <RejectedChecksToast />
    </>
  );
}
