import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { camera } from '@/services/device/camera';
import type { CameraViewProps } from '@/types/device';

import { describeOn } from './describeOn';
import {
  cameraFactory,
  cameraState,
  controller,
  emitSessionEvent,
  MAX_ZOOM,
  resetCameraState,
  session,
  WIDE_CAMERA,
} from './fakes/nitroCamera';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./fakes/nitroCamera'));

async function renderCamera(initialProps: Partial<CameraViewProps> = {}) {
  const callbacks = {
    onCodesRead: jest.fn(),
    onStarted: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
  };
  const props = { isActive: true, isTorchOn: false, zoom: 1, focusPoint: null, ...callbacks };
  await renderAsync(<camera.View {...props} {...initialProps} />);

  const setProps = (changedProps: Partial<CameraViewProps>) =>
    screen.rerenderAsync(<camera.View {...props} {...initialProps} {...changedProps} />);
  return { ...callbacks, setProps };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  resetCameraState();
});

describe('permission', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('reports %s as %s', async (nativeStatus, expectedStatus) => {
    cameraState.permissionStatus = nativeStatus;

    expect(await camera.getPermissionStatus()).toBe(expectedStatus);
  });

  it("resolves a request to the user's answer", async () => {
    cameraFactory.requestCameraPermission.mockResolvedValueOnce(false);

    expect(await camera.requestPermission()).toBe(false);
  });
});

describe('session', () => {
  it("reports the camera's capabilities when it starts", async () => {
    const { onStarted } = await renderCamera();

    expect(onStarted).toHaveBeenCalledWith({ hasTorch: true });
  });

  it('stops while inactive', async () => {
    const { setProps } = await renderCamera();

    await setProps({ isActive: false });

    expect(cameraState.isRunning).toBe(false);
  });

  it('allows haptics while it runs', async () => {
    await renderCamera();

    expect(session.configure.mock.lastCall?.[1]?.allowHapticsAndSystemSoundsPlayback).toBe(true);
  });

  it('is not reconfigured by a render', async () => {
    const { setProps } = await renderCamera();

    await setProps({ zoom: 2, isTorchOn: true, onCodesRead: jest.fn() });

    expect(session.configure).toHaveBeenCalledTimes(1);
  });

  it('reports a phone with no back camera as unavailable', async () => {
    cameraState.devices = [{ ...WIDE_CAMERA, position: 'front' }];

    const { onUnavailable } = await renderCamera();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('is not reported as unavailable while the device list loads', async () => {
    cameraFactory.createDeviceFactory.mockReturnValueOnce(new Promise(() => undefined));

    const { onUnavailable } = await renderCamera();

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('reports a failure to load the device list as an error', async () => {
    const error = new Error('CameraX failed to initialise');
    cameraFactory.createDeviceFactory.mockRejectedValueOnce(error);

    const { onError } = await renderCamera();

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('reports a runtime error', async () => {
    const error = new Error('Media services were reset');
    const { onError } = await renderCamera();

    emitSessionEvent('error', error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('decoding', () => {
  it('decodes only QR codes', async () => {
    await renderCamera();

    expect(cameraState.decodedFormats).toEqual([Platform.OS === 'ios' ? 'qr' : 'qr-code']);
  });

  it.each([
    ['every code of a frame', ['GATE_0001', 'GATE_0002'], ['GATE_0001', 'GATE_0002']],
    ['a frame with no code', [], []],
    ['only the codes that have a value', [undefined, 'GATE_0001'], ['GATE_0001']],
  ])('reports %s', async (_description, values, expectedCodes) => {
    const { onCodesRead } = await renderCamera();

    cameraState.emitFrame(values);

    expect(onCodesRead).toHaveBeenCalledWith(expectedCodes);
  });

  it('reports to the latest callback', async () => {
    const latestCallback = jest.fn();
    const { setProps } = await renderCamera();
    await setProps({ onCodesRead: latestCallback });

    cameraState.emitFrame(['GATE_0001']);

    expect(latestCallback).toHaveBeenCalledWith(['GATE_0001']);
  });

  describeOn('android', () => {
    it('does not report a failed frame as an error', async () => {
      const { onError } = await renderCamera();

      cameraState.emitDecoderError(new Error('Image is already closed'));

      expect(onError).not.toHaveBeenCalled();
    });
  });
});

describe('torch', () => {
  it('is not set before the camera has started', async () => {
    session.start.mockResolvedValueOnce();

    await renderCamera({ isTorchOn: true });

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('turns on when the camera has started', async () => {
    await renderCamera({ isTorchOn: true });

    expect(cameraState.torchMode).toBe('on');
  });

  it('turns off', async () => {
    const { setProps } = await renderCamera({ isTorchOn: true });

    await setProps({ isTorchOn: false });

    expect(cameraState.torchMode).toBe('off');
  });

  it('turns on again after a restart', async () => {
    const { setProps } = await renderCamera({ isTorchOn: true });

    await setProps({ isActive: false });
    await setProps({ isActive: true });

    expect(cameraState.torchMode).toBe('on');
  });

  it('turns on again after an interruption', async () => {
    await renderCamera({ isTorchOn: true });
    cameraState.torchMode = 'off';

    await act(async () => emitSessionEvent('interruptionEnded'));

    expect(cameraState.torchMode).toBe('on');
  });

  it('is not set on a camera without one', async () => {
    cameraState.devices = [{ ...WIDE_CAMERA, hasTorch: false }];

    await renderCamera({ isTorchOn: true });

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });
});

describe('zoom', () => {
  it('is relative to the main lens of a multi-lens camera', async () => {
    cameraState.devices.push({ ...WIDE_CAMERA, type: 'dual-wide', zoomLensSwitchFactors: [2] });

    await renderCamera({ zoom: 1.5 });

    expect(cameraState.zoom).toBe(3);
  });

  it('does not start on a telephoto lens', async () => {
    cameraState.devices.push({ ...WIDE_CAMERA, type: 'dual', zoomLensSwitchFactors: [2] });

    await renderCamera({ zoom: 1 });

    expect(cameraState.zoom).toBe(1);
  });

  it.each([
    [0.2, 1],
    [100, MAX_ZOOM],
  ])('clamps %d to %d', async (zoom, expectedZoom) => {
    await renderCamera({ zoom });

    expect(cameraState.zoom).toBe(expectedZoom);
  });

  it('is applied again after a restart', async () => {
    const { setProps } = await renderCamera({ zoom: 2 });

    await setProps({ isActive: false });
    await setProps({ isActive: true });

    expect(cameraState.zoom).toBe(2);
  });
});

describe('focus', () => {
  it('moves to the given point', async () => {
    const { setProps } = await renderCamera();

    await setProps({ focusPoint: { x: 120, y: 300 } });

    expect(controller.focusTo.mock.lastCall?.[0]).toEqual({ x: 120, y: 300 });
  });

  it('runs again for a second tap on the same point', async () => {
    const { setProps } = await renderCamera();

    await setProps({ focusPoint: { x: 120, y: 300 } });
    await setProps({ focusPoint: { x: 120, y: 300 } });

    expect(controller.focusTo).toHaveBeenCalledTimes(2);
  });
});

it.each([
  ['setTorchMode', { isTorchOn: true }],
  ['setZoom', { zoom: 2 }],
  ['focusTo', { focusPoint: { x: 1, y: 1 } }],
] as const)('does not report a failed %s as an error', async (command, changedProps) => {
  const { onError, setProps } = await renderCamera();
  controller[command].mockRejectedValueOnce(new Error('Operation failed'));

  await setProps(changedProps);

  expect(onError).not.toHaveBeenCalled();
});
