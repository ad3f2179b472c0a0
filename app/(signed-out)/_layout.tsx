import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { useAppSelector } from '@/store/hooks';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout(): ReactElement {
  const hasChallenge = useAppSelector((state) => state.session.challengeEmail !== null);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="sign-in" />
      <Stack.Protected guard={hasChallenge}>
        <Stack.Screen name="code" />
      </Stack.Protected>
    </Stack>
  );
}
