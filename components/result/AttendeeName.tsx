import type { ReactElement } from 'react';

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { ResultText } from './ResultText';

/** A longer name does not fit two lines at the large size. */
const MAX_LARGE_NAME_LENGTH = 28;

interface AttendeeNameProps {
  name: string;
  color: string;
  /** Whether a notice or a reason takes part of the room. */
  isCrowded: boolean;
}

export function AttendeeName({ name, color, isCrowded }: AttendeeNameProps): ReactElement {
  const { isCompact } = useLayoutSize();
  const isLarge = name.length <= MAX_LARGE_NAME_LENGTH && !(isCompact && isCrowded);
  const compactLineCount = isCrowded ? 3 : 5;

  return (
    <ResultText
      variant={isLarge ? 'resultName' : 'resultStrong'}
      color={color}
      maxScale={isLarge && !isCompact ? undefined : 1}
      numberOfLines={isCompact ? compactLineCount : 6}
    >
      {name}
    </ResultText>
  );
}
