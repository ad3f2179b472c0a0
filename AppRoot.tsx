import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { logFailure } from '@/services/logging';
import type { Device } from '@/types/device';

preventAutoHideAsync().catch(logFailure('Keeping the splash screen'));

const routes = require.context('./app');

interface AppRootProps {
  device: Device;
  apiUrl: string;
}

export function AppRoot({ device, apiUrl }: AppRootProps): ReactElement {
  return (
    <AppProviders device={device} apiUrl={apiUrl}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
