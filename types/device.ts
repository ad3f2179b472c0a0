import type { ComponentType } from 'react';

/** The native capabilities that an entry point passes to `AppRoot`. */
export interface Device {
  camera: Camera;
  openStorage(): Promise<DeviceStorage>;
  haptics: Haptics;
  sound: Sound;
  brightness: Brightness;
  captureProtection: CaptureProtection;
  keepAwake: KeepAwake;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
}

export type CameraPermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Point {
  x: number;
  y: number;
}

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Magnification relative to the main lens. The view clamps it to the camera's range. */
  zoom: number;
  /** In view coordinates. Each new object focuses again. */
  focusPoint: Point | null;
  /** Called on every frame while a QR code is in view, with the content of each one. */
  onCodesRead(codes: string[]): void;
  /** Called each time the camera starts to deliver frames. */
  onStarted(capabilities: { hasTorch: boolean }): void;
  /** Called when the phone has no back camera. */
  onUnavailable(): void;
  /** Called for an error that stops the camera. Mounting the view again restarts it. */
  onError(error: Error): void;
}

export interface Camera {
  /** Fills its parent. Mounted only while permission is granted. */
  View: ComponentType<CameraViewProps>;
  /** Android still reports `undetermined` after one denial. */
  getPermissionStatus(): Promise<CameraPermissionStatus>;
  /** Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
}

export interface DeviceStorage {
  secure: SecureStorage;
  keyValue: KeyValueStorage;
}

export type SecureStorageKey = 'deviceId' | 'sessionToken' | 'trustTokens';

export interface SecureStorage {
  getItem(key: SecureStorageKey): Promise<string | null>;
  setItem(key: SecureStorageKey, value: string): Promise<void>;
  removeItem(key: SecureStorageKey): Promise<void>;
}

/** Synchronous, so that a check is stored before its request is sent. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}

export interface Haptics {
  playPulses(pulseCount: number): void;
}

export type Tone = 'allow' | 'deny' | 'error';

export interface Sound {
  playTone(tone: Tone): Promise<void>;
}

/** Calls take effect in order, and a repeated call changes nothing. */
export interface Brightness {
  raise(): Promise<void>;
  restore(): Promise<void>;
}

export interface CaptureProtection {
  /** Applies the protection on every call. Rejects while the app has no window. */
  enable(): Promise<void>;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  open(): Promise<void>;
  /** The user's text size, where 1 is the default. */
  getFontScale(): number;
}
