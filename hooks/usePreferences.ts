import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/selectors';
import { preferencesChanged } from '@/store/slices/preferences';
import type { Preferences } from '@/types/preferences';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectPreferences), (changes) => dispatch(preferencesChanged(changes))];
}
