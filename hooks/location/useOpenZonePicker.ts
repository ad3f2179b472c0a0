import { router } from 'expo-router';

import { useAppDispatch } from '@/store/hooks';
import { eventSelected } from '@/store/slices/shift';
import type { ActiveShift } from '@/types/session';

export function useOpenZonePicker(): (event: ActiveShift['event']) => void {
  const dispatch = useAppDispatch();
  return (event) => {
    dispatch(eventSelected(event));
    router.navigate('/zones');
  };
}
