import type { ReactElement } from 'react';

import { EventPicker } from '@/components/location/EventPicker';

export default function EventsRoute(): ReactElement {
  return <EventPicker hasBackButton />;
}
