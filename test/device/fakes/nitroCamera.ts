/** Replaces react-native-nitro-modules, so that vision-camera's own JavaScript runs in the tests. */
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type {
  CameraDevice,
  CameraSessionConfiguration,
  CameraSessionConnection,
  ObjectOutputOptions,
  PermissionStatus,
  Point,
  TorchMode,
} from 'react-native-vision-camera';
import type { BarcodeScannerOutputOptions } from 'react-native-vision-camera-barcode-scanner';

type FakeDevice = Pick<CameraDevice, 'position' | 'type' | 'hasTorch' | 'zoomLensSwitchFactors'>;
type SessionEvent = 'started' | 'stopped' | 'error' | 'interruptionEnded';
type Listener = (error?: Error) => void;

export const WIDE_CAMERA: FakeDevice = {
  position: 'back',
  type: 'wide-angle',
  hasTorch: true,
  zoomLensSwitchFactors: [],
};

export const MAX_ZOOM = 8;

function createCameraState() {
  return {
    devices: [WIDE_CAMERA],
    permissionStatus: 'not-determined' as PermissionStatus,
    isRunning: false,
    torchMode: 'off' as TorchMode,
    zoom: 1,
    listeners: new Map<SessionEvent, Listener>(),
    decodedFormats: [] as string[],
    emitFrame: (_values: (string | undefined)[]): void => {
      throw new Error('No QR output was created');
    },
    emitDecoderError: (_error: Error): void => {
      throw new Error('No ML Kit output was created');
    },
  };
}

export const cameraState = createCameraState();

export function resetCameraState() {
  Object.assign(cameraState, createCameraState());
}

export function emitSessionEvent(event: SessionEvent, error?: Error) {
  cameraState.listeners.get(event)?.(error);
}

function createSubscriber(event: SessionEvent) {
  return (listener: Listener) => {
    cameraState.listeners.set(event, listener);
    return { remove: () => cameraState.listeners.delete(event) };
  };
}

export const controller = {
  minZoom: 1,
  maxZoom: MAX_ZOOM,
  setTorchMode: jest.fn(async (torchMode: TorchMode) => {
    if (!cameraState.isRunning) throw new Error('Camera is not active');
    cameraState.torchMode = torchMode;
  }),
  setZoom: jest.fn(async (zoom: number) => {
    cameraState.zoom = zoom;
  }),
  focusTo: jest.fn(async (_point: Point) => undefined),
};

export const session = {
  configure: jest.fn(
    async (_connections: CameraSessionConnection[], _config?: CameraSessionConfiguration) => [
      controller,
    ],
  ),
  start: jest.fn(async () => {
    cameraState.isRunning = true;
    emitSessionEvent('started');
  }),
  stop: async () => {
    if (!cameraState.isRunning) return;
    Object.assign(cameraState, { isRunning: false, torchMode: 'off', zoom: 1 });
    emitSessionEvent('stopped');
  },
  addOnStartedListener: createSubscriber('started'),
  addOnStoppedListener: createSubscriber('stopped'),
  addOnErrorListener: createSubscriber('error'),
  addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
};

export const deviceFactory = {
  get cameraDevices() {
    return cameraState.devices;
  },
  getDefaultCamera: (position: string) =>
    cameraState.devices.find((device) => device.position === position),
  addOnCameraDevicesChangedListener: () => ({ remove: jest.fn() }),
};

export const cameraFactory = {
  get cameraPermissionStatus() {
    return cameraState.permissionStatus;
  },
  requestCameraPermission: jest.fn(async () => true),
  createDeviceFactory: jest.fn(async () => deviceFactory),
  createCameraSession: async () => session,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  }),
  createObjectOutput({ enabledObjectTypes }: ObjectOutputOptions) {
    if (Platform.OS !== 'ios') throw new Error('The object output exists only on iOS');
    cameraState.decodedFormats = enabledObjectTypes;
    return {
      setOnObjectsScannedCallback(callback: (objects: { value?: string }[]) => void) {
        cameraState.emitFrame = (values) => callback(values.map((value) => ({ value })));
      },
    };
  },
};

const barcodeScannerFactory = {
  createBarcodeScannerOutput(
    options: Pick<BarcodeScannerOutputOptions, 'barcodeFormats' | 'onError'> & {
      onBarcodeScanned(barcodes: { rawValue?: string }[]): void;
    },
  ) {
    cameraState.decodedFormats = options.barcodeFormats;
    cameraState.emitDecoderError = options.onError;
    cameraState.emitFrame = (values) =>
      options.onBarcodeScanned(values.map((rawValue) => ({ rawValue })));
    return {};
  },
};

const hybridObjects: Record<string, object> = {
  CameraFactory: cameraFactory,
  FrameConverter: {},
  ...(Platform.OS === 'android' && { BarcodeScannerFactory: barcodeScannerFactory }),
};

export const NitroModules = {
  createHybridObject(name: string) {
    if (!hybridObjects[name]) throw new Error(`${name} is not linked on ${Platform.OS}`);
    return hybridObjects[name];
  },
};

function PreviewView({ hybridRef }: { hybridRef(view: object): void }) {
  useEffect(() => {
    hybridRef({ createMeteringPoint: (x: number, y: number) => ({ x, y }) });
  }, [hybridRef]);
  return null;
}

export const getHostComponent = () => PreviewView;

export const callback = (handler: unknown) => handler;
