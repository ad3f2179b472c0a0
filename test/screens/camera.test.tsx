import { act, screen } from '@testing-library/react-native';
import { State, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { CameraPermissionStatus } from '@/types/device';

import { enterToken, pressControl } from '../support/actions';
import { launchApp, renderApp, type App } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { setAppState } from '../support/system';
import { findText } from '../support/waiting';

const READY = 'Point at the pass QR code';

const getViewProps = (app: App) => app.device.camera.getViewProps();

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

describe('the camera', () => {
  it('stops in the background and comes back', async () => {
    const app = await launchApp();

    await setAppState('background');
    expect(getViewProps(app).isActive).toBe(false);
    await setAppState('active');
    expect(getViewProps(app).isActive).toBe(true);
  });

  it('stops under another screen and comes back', async () => {
    const app = await launchApp();

    await pressControl('Settings');
    expect(getViewProps(app).isActive).toBe(false);
    await pressControl('Back');
    expect(getViewProps(app).isActive).toBe(true);
  });

  it('has its late frames ignored under another screen', async () => {
    const app = await launchApp();
    await pressControl('Settings');

    await app.scan(app.api.addPass().token);

    expect(app.api.getChecks()).toEqual([]);
  });

  it('keeps running under the Result', async () => {
    const app = await launchApp();

    await app.scan(app.api.addPass().token);

    expect(getViewProps(app).isActive).toBe(true);
    expect(app.device.camera.state.startCount).toBe(1);
  });

  it('focuses where the guard taps', async () => {
    const app = await launchApp();

    await act(async () =>
      fireGestureHandler<TapGesture>(getByGestureTestId('camera-tap'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, x: 120, y: 300 },
        { state: State.END },
      ]),
    );

    expect(getViewProps(app).focusPoint).toEqual({ x: 120, y: 300 });
  });

  it('is looked for again on return when none was found', async () => {
    const app = await launchApp();
    await act(async () => getViewProps(app).onUnavailable());

    await leaveAndReturn();

    expect(screen.getByText(READY)).toBeOnTheScreen();
  });

  it('offers Manual entry when the phone has none', async () => {
    const app = await launchApp();
    await act(async () => getViewProps(app).onUnavailable());
    expect(screen.getByText('No camera found')).toBeOnTheScreen();

    await pressControl('Type a pass');

    expect(screen.getByLabelText('Pass token')).toBeOnTheScreen();
  });
});

describe('the torch', () => {
  it('stays on after a Result', async () => {
    const app = await launchApp();
    await pressControl('Torch', 'switch');

    await app.scan(app.api.addPass().token);
    await pressControl('Next scan');

    expect(getViewProps(app).isTorchOn).toBe(true);
  });

  it('stays on after the background', async () => {
    const app = await launchApp();
    await pressControl('Torch', 'switch');

    await leaveAndReturn();

    expect(getViewProps(app).isTorchOn).toBe(true);
  });

  it('has no switch on a phone without one', async () => {
    const scenario = await createScenario();
    scenario.device.camera.state.hasTorch = false;

    await renderApp(scenario);

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });
});

describe('the zoom', () => {
  it('toggles between 1× and 2×', async () => {
    const app = await launchApp();

    await pressControl('Zoom, 1×');
    expect(getViewProps(app).zoom).toBe(2);
    await pressControl('Zoom, 2×');
    expect(getViewProps(app).zoom).toBe(1);
  });

  it.each([
    { scale: 3, expectedZoom: 3 },
    { scale: 20, expectedZoom: 5 },
    { scale: 0.5, expectedZoom: 1 },
  ])('is $expectedZoom× after a pinch by $scale', async ({ scale, expectedZoom }) => {
    const app = await launchApp();

    await act(async () =>
      fireGestureHandler<PinchGesture>(getByGestureTestId('camera-pinch'), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { state: State.ACTIVE, scale },
        { state: State.END, scale },
      ]),
    );

    expect(getViewProps(app).zoom).toBe(expectedZoom);
  });
});

describe('after a camera error', () => {
  async function failCamera() {
    const app = await launchApp();
    await act(async () => getViewProps(app).onError(new Error('Camera in use')));
    expect(app.consoleOutput.takeMessages()).toEqual([expect.stringContaining('Camera in use')]);
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
  }

  it('"Restart camera" starts it again', async () => {
    await failCamera();

    await pressControl('Restart camera');

    expect(screen.getByText(READY)).toBeOnTheScreen();
  });

  it('a return to the foreground starts it again', async () => {
    await failCamera();

    await leaveAndReturn();

    expect(screen.getByText(READY)).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  async function launchWithPermission(status: CameraPermissionStatus) {
    const scenario = await createScenario();
    scenario.device.camera.state.permissionStatus = status;
    return renderApp(scenario);
  }

  it('starts the camera when the guard grants it', async () => {
    await launchWithPermission('undetermined');

    await pressControl('Turn on camera');

    expect(await findText(READY)).toBeOnTheScreen();
  });

  it('counts as denied after one refusal, which Android reports as undetermined', async () => {
    const { device } = await launchWithPermission('undetermined');
    device.camera.state.grantsPermission = false;
    await pressControl('Turn on camera');

    await leaveAndReturn();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('takes effect on return when it was granted in the system settings', async () => {
    const { device } = await launchWithPermission('denied');
    await setAppState('background');
    device.camera.state.permissionStatus = 'granted';

    await setAppState('active');

    expect(await findText(READY)).toBeOnTheScreen();
  });

  it('Acceptance check 9: when denied, is explained with "Open settings"', async () => {
    const { device } = await launchWithPermission('denied');
    expect(screen.getByText(/^Gatepost needs the camera to read passes/)).toBeOnTheScreen();

    await pressControl('Open settings');

    expect(device.adapters.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  it('Acceptance check 9: when denied, leaves Manual entry working', async () => {
    const app = await launchWithPermission('denied');

    await enterToken(app, app.api.addPass().token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
  });
});
