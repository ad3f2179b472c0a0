import { useEffect, useEffectEvent } from 'react';

import type { Camera, CameraPermissionStatus, CameraViewProps } from '@/types/device';

interface CameraState {
  permissionStatus: CameraPermissionStatus;
  /** What the guard answers to the system's permission prompt. */
  grantsPermission: boolean;
  hasTorch: boolean;
  /** Null while the view is not mounted. */
  viewProps: CameraViewProps | null;
  /** How often the camera has started to deliver frames. */
  startCount: number;
}

export function createFakeCamera() {
  const state: CameraState = {
    permissionStatus: 'granted',
    grantsPermission: true,
    hasTorch: true,
    viewProps: null,
    startCount: 0,
  };

  function recordViewProps(props: CameraViewProps | null) {
    state.viewProps = props;
  }

  function reportStarted(props: CameraViewProps) {
    state.startCount += 1;
    props.onStarted({ hasTorch: state.hasTorch });
  }

  function FakeCameraView(props: CameraViewProps) {
    const handleActive = useEffectEvent(() => reportStarted(props));
    useEffect(() => {
      recordViewProps(props);
      return () => recordViewProps(null);
    });
    useEffect(() => {
      if (props.isActive) handleActive();
    }, [props.isActive]);
    return null;
  }

  const adapter: Camera = {
    View: FakeCameraView,
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      // A refusal leaves the status undetermined, as the first one does on Android.
      if (state.grantsPermission) state.permissionStatus = 'granted';
      return state.grantsPermission;
    },
  };

  return {
    adapter,
    state,
    getViewProps() {
      if (!state.viewProps) throw new Error('The camera view is not mounted');
      return state.viewProps;
    },
  };
}
