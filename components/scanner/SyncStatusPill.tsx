import type { ReactElement } from 'react';

import { Icon } from '@/components/primitives/Icon';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentCheckCount } from '@/store/selectors';

import { Pill } from './Pill';

/** Shows when the phone is offline or has checks that the server lacks. */
export function SyncStatusPill(): ReactElement | null {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const count = useAppSelector(selectUnsentCheckCount);
  if (isOnline && count === 0) return null;

  const offlineKey = count > 0 ? 'scanner.offlinePendingCount' : 'common.noConnection';
  return (
    <Pill
      label={t(isOnline ? 'scanner.pendingCount' : offlineKey, { count })}
      variant="captionStrong"
      color={colors.accentText}
      leading={
        <Icon
          name={isOnline ? 'cloud-upload-outline' : 'wifi-off'}
          color={colors.accentText}
          size={18}
        />
      }
    />
  );
}
