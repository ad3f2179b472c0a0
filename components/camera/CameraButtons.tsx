import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { controlSize, radius } from '@/constants/layout';
import { cameraColors } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import type { CameraControls } from '@/hooks/scanner/useCameraControls';

import { cameraPanelStyle } from './cameraPanel';

export function ZoomToggle({ camera }: { camera: CameraControls }): ReactElement {
  const { t } = useTranslator();
  const zoom = Math.round(camera.zoom * 10) / 10;
  return (
    <Touchable
      label={t('scanner.zoom', { zoom })}
      onPress={() => camera.setZoom(zoom === 1 ? 2 : 1)}
      style={[cameraPanelStyle, styles.button]}
    >
      <Text variant="button">{zoom}×</Text>
    </Touchable>
  );
}

export function TorchToggle({ camera }: { camera: CameraControls }): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const { hasTorch, isTorchOn, toggleTorch } = camera;

  // The empty space keeps the hint between the two buttons centred.
  if (!hasTorch) return <View style={styles.button} />;
  return (
    <Touchable
      role="switch"
      label={t('scanner.torch')}
      aria-checked={isTorchOn}
      onPress={toggleTorch}
      style={[cameraPanelStyle, styles.button, isTorchOn && styles.activeButton]}
    >
      <Icon
        name={isTorchOn ? 'flashlight' : 'flashlight-off'}
        color={isTorchOn ? colors.onAccent : colors.text}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSize.button,
    height: controlSize.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  activeButton: { backgroundColor: cameraColors.highlight },
});
