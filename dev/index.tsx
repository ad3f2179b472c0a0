import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { browserDevice } from './stand-ins/browser-device';

// An exported preview is served from the same origin as its API, so one export works on any port.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

function Preview(): ReactElement {
  return <AppRoot device={browserDevice} apiUrl={apiUrl} />;
}

registerRootComponent(Preview);
