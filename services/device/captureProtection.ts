import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { CaptureProtection } from '@/types/device';

const MAX_BLUR_INTENSITY = 1;

let callCount = 0;

export function createCaptureProtection(): CaptureProtection {
  // On Android, the flag that blocks captures also blanks the app switcher.
  let needsAppSwitcherBlur = Platform.OS === 'ios';

  return {
    async enable() {
      // The blur outlives every window, and each call would register its observers again.
      if (needsAppSwitcherBlur) {
        await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        needsAppSwitcherBlur = false;
      }
      // The library ignores a repeated key, which would leave a recreated activity unprotected.
      callCount += 1;
      await preventScreenCaptureAsync(`gatepost-${callCount}`);
    },
  };
}
