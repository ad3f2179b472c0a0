import type { ReactElement } from 'react';

import { SettingsButton } from '@/components/buttons/SettingsButton';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslator } from '@/context/translator';
import { useEvents } from '@/hooks/location/useEvents';
import { useOpenZonePicker } from '@/hooks/location/useOpenZonePicker';
import { useAppSelector } from '@/store/hooks';

import { EventCard } from './EventCard';
import { PickerList } from './PickerList';

export function EventPicker({ hasBackButton }: { hasBackButton: boolean }): ReactElement {
  const { t } = useTranslator();
  const eventsQuery = useEvents();
  const openZonePicker = useOpenZonePicker();
  const hasLostEvent = useAppSelector((state) => state.shift.accessLoss?.scope === 'event');

  return (
    <Screen>
      <ScreenHeader
        title={t('events.title')}
        subtitle={t('events.subtitle')}
        hasBackButton={hasBackButton}
        action={!hasBackButton && <SettingsButton />}
      />
      <PickerList
        query={eventsQuery}
        header={hasLostEvent && <Banner kind="notice" message={t('events.accessRemoved')} />}
        renderItem={(event) => (
          <EventCard key={event.id} event={event} onPress={() => openZonePicker(event)} />
        )}
        skeleton={<Skeleton shape="card" itemCount={3} />}
        emptyIcon="calendar-remove-outline"
        emptyTitle={t('events.empty')}
        errorTitle={t('events.loadFailed')}
      />
    </Screen>
  );
}
