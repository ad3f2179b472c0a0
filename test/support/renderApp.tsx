import { act } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { useServices } from '@/context/services';
import type { AppRuntime } from '@/store';
import { useAppStore } from '@/store/hooks';

import { registerCleanup } from './cleanup';
import { createScenario, type Scenario, type ScenarioOptions } from './scenario';
import { resetSystem } from './system';
import { advanceTime, waitUntil } from './waiting';

const ROUTES_DIRECTORY = './app';
const FRAME_INTERVAL_MS = 250;

// Loaded on import, so that compiling them with a cold cache does not count in a test's timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
for (const routePath of routes.keys()) routes(routePath);

type Runtime = Pick<AppRuntime, 'store' | 'services'>;

export type App = Awaited<ReturnType<typeof renderApp>>;

/** Launches the app in a new scenario, which by default resumes a shift at North Gate. */
export async function launchApp(options?: ScenarioOptions) {
  return renderApp(await createScenario(options));
}

/** Mounts the real routes and waits until the launch has finished. */
export async function renderApp(scenario: Scenario, initialUrl = '/') {
  const { api, device } = scenario;
  let mountedApp = mountApp(scenario, initialUrl);
  await mountedApp.waitUntilLaunched();

  /** Delivers one camera frame, without waiting for the request that it may start. */
  async function showFrame(...codes: string[]) {
    await act(async () => device.camera.getViewProps().onCodesRead(codes));
  }

  return {
    ...scenario,
    showFrame,
    waitUntilIdle: () => mountedApp.waitUntilIdle(),
    getRouterState: () => mountedApp.view.getRouterState(),
    /** Shows a code for one frame and waits for the outcome. */
    async scan(code: string) {
      await showFrame(code);
      await mountedApp.waitUntilIdle();
    },
    async holdInView(code: string, durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
        await showFrame(code);
        await mountedApp.waitUntilIdle();
        await advanceTime(FRAME_INTERVAL_MS);
      }
    },
    /** Changes the network, as both the phone and the API see it. */
    async setOnline(isOnline: boolean) {
      api.setReachable(isOnline);
      await act(async () => device.setConnected(isOnline));
      await mountedApp.waitUntilIdle();
    },
    /** Kills the process, so that nothing in flight finishes, and launches on the same storage. */
    async restart() {
      device.storage.revokeHandles();
      mountedApp.unmount();
      api.dropConnections();
      mountedApp = mountApp(scenario, '/');
      await mountedApp.waitUntilLaunched();
    },
  };
}

/** Mounts the real routes without waiting, for tests of the launch itself. */
export function mountApp({ api, device }: Scenario, initialUrl = '/') {
  // The runtime only tells when to stop waiting. Tests assert on the screen and the API.
  let runtime: Runtime | undefined;
  let isMounted = true;

  function recordRuntime(startedRuntime: Runtime) {
    runtime = startedRuntime;
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders device={device.adapters} apiUrl={api.url}>
        <RuntimeProbe onRuntime={recordRuntime} />
        {children}
      </AppProviders>
    );
  }

  resetSystem();
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Providers });

  function unmount() {
    if (isMounted) view.unmount();
    isMounted = false;
  }
  registerCleanup(unmount);

  function getRuntime() {
    if (!runtime) throw new Error('The app has not started');
    return runtime;
  }

  /** A response can start another request, so the app has to be idle on consecutive polls. */
  async function waitUntilIdle() {
    let idlePollCount = 0;
    await waitUntil(() => {
      idlePollCount = hasRequestInFlight(getRuntime()) ? 0 : idlePollCount + 1;
      if (idlePollCount < 2) throw new Error('The app has a request in flight');
    });
  }

  async function waitUntilLaunched() {
    await waitUntil(() => {
      const { session, realtime } = getRuntime().store.getState();
      const isSocketExpected =
        session.current && api.getIsReachable() && api.realtime.getIsEnabled();
      if (isSocketExpected && !realtime.isConnected) throw new Error('The socket is not connected');
    });
    await waitUntilIdle();
  }

  return { view, unmount, waitUntilIdle, waitUntilLaunched };
}

function RuntimeProbe({ onRuntime }: { onRuntime(runtime: Runtime): void }) {
  const store = useAppStore();
  const services = useServices();
  useEffect(() => onRuntime({ store, services }), [onRuntime, store, services]);
  return null;
}

function hasRequestInFlight({ store, services: { queryClient } }: Runtime) {
  const { scan, checks } = store.getState();
  return (
    scan.step.phase === 'verifying' ||
    scan.step.phase === 'retrying' ||
    checks.queue.pending.some(({ syncState }) => syncState === 'sent') ||
    queryClient.isFetching() + queryClient.isMutating() > 0
  );
}
