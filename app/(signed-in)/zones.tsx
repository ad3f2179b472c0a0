import type { ReactElement } from 'react';

import { ZonePicker } from '@/components/location/ZonePicker';
import { useAppSelector } from '@/store/hooks';

export default function ZonesRoute(): ReactElement | null {
  const event = useAppSelector((state) => state.shift.selectedEvent);
  return event && <ZonePicker event={event} />;
}
