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
  if (isFromHost && isCameraMessage(data)) updateScene(data.changes);
});
