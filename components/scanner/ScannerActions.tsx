import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cameraPanelStyle } from '@/components/camera/cameraPanel';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useOpenZonePicker } from '@/hooks/location/useOpenZonePicker';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { ActiveShift } from '@/types/session';

export function ScannerActions({ event }: Pick<ActiveShift, 'event'>): ReactElement {
  const { t } = useTranslator();
  const openZonePicker = useOpenZonePicker();

  return (
    <View style={[cameraPanelStyle, styles.panel]}>
      <Action
        icon="map-marker-outline"
        label={t('scanner.changeLocation')}
        onPress={() => openZonePicker(event)}
      />
      <Action
        icon="keyboard-outline"
        label={t('manualEntry.title')}
        onPress={() => router.navigate('/manual-entry')}
      />
      <Action icon="history" label={t('checks.title')} onPress={() => router.navigate('/checks')} />
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function Action({ icon, label, onPress }: ActionProps): ReactElement {
  const { colors } = useColorTheme();
  const { isCompact } = useLayoutSize();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { paddingVertical: isCompact ? spacing.sm : spacing.lg }]}
    >
      <Icon name={icon} color={colors.text} size={26} />
      <Text variant="captionStrong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.panel },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
});
