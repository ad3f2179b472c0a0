// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createNativeDevice } from '@/services/device';
import { parseApiUrl } from '@/services/device/apiUrl';

import { AppRoot } from './AppRoot';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const device = createNativeDevice();

function PhoneApp(): ReactNode {
  return <AppRoot device={device} apiUrl={apiUrl} />;
}

registerRootComponent(PhoneApp);
