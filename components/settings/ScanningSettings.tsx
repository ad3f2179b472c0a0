import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardGroup } from '@/components/cards/CardGroup';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { usePreferences } from '@/hooks/usePreferences';

import { SwitchRow } from './SettingRows';

export function ScanningSettings(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const [preferences, changePreferences] = usePreferences();

  return (
    <>
      <SectionLabel label={t('settings.scanning')} />
      <CardGroup>
        <SwitchRow
          icon="volume-high"
          label={t('settings.sounds')}
          isOn={preferences.isSoundEnabled}
          onChange={(isSoundEnabled) => changePreferences({ isSoundEnabled })}
        />
        <SwitchRow
          icon="barcode-scan"
          label={t('settings.hardwareScanner')}
          isOn={preferences.isHardwareScannerEnabled}
          onChange={(isHardwareScannerEnabled) => changePreferences({ isHardwareScannerEnabled })}
        />
      </CardGroup>
      {preferences.isHardwareScannerEnabled && (
        <Text variant="caption" color={colors.textMuted} style={styles.help}>
          {t('settings.hardwareScannerHelp')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.xs },
});
