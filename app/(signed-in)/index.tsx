import type { ReactElement } from 'react';

import { EventPicker } from '@/components/location/EventPicker';
import { Scanner } from '@/components/scanner/Scanner';
import { useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';

/** The bottom of the stack, so that no link or back button reaches the Scanner without a shift. */
export default function HomeRoute(): ReactElement {
  const shift = useAppSelector(selectShift);
  return shift ? <Scanner shift={shift} /> : <EventPicker hasBackButton={false} />;
}
