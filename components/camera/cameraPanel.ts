import type { ViewStyle } from 'react-native';

import { cameraColors } from '@/constants/palette';

/** The translucent surface of everything that lies over the camera image. */
export const cameraPanelStyle: ViewStyle = {
  backgroundColor: cameraColors.panel,
  borderColor: cameraColors.panelBorder,
  borderWidth: 1,
};
