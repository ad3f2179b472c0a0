import { isCameraMessage, type CameraScene } from './protocol';

let scene: CameraScene = { codes: [], status: 'running', permission: null };
const listeners = new Set<() => void>();

export function getScene(): CameraScene {
  return scene;
}

export function subscribeToScene(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function updateScene(changes: Partial<CameraScene>): void {
  scene = { ...scene, ...changes };
  listeners.forEach((listener) => listener());
}

window.addEventListener('message', ({ data, source }: MessageEvent<unknown>) => {
  const isFromHost = source === window || source === window.parent;
  if (!isFromHost || !isCameraMessage(data)) return;

  updateScene(data.changes);
  if ('permission' in data.changes) {
    // On a phone the permission changes in system settings, and the app then returns to the
    // foreground. AppState reports that return for this event.
    document.dispatchEvent(new Event('visibilitychange'));
  }
});
