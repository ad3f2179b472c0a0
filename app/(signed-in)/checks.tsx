import type { ReactElement } from 'react';

import { CheckList } from '@/components/checks/CheckList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslator } from '@/context/translator';
import { useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';
import { formatTime } from '@/utils/eventTime';

export default function ChecksRoute(): ReactElement | null {
  const { t } = useTranslator();
  const shift = useAppSelector(selectShift);
  if (!shift) return null;

  const time = formatTime(shift.startedAt, shift.event.timezone);
  return (
    <Screen>
      <ScreenHeader
        title={t('checks.title')}
        subtitle={t('checks.subtitle', { zone: shift.zone.name, time })}
      />
      <CheckList shift={shift} />
    </Screen>
  );
}
