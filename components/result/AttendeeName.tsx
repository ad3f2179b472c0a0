import type { ReactElement } from 'react';

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { ResultText } from './ResultText';

/** About how many characters fit on a line at the large size. */
const LARGE_LINE_LENGTH = 14;

interface AttendeeNameProps {
  name: string;
  color: string;
  /** Whether a notice or a reason takes part of the room. */
  hasReducedHeight: boolean;
}

export function AttendeeName({ name, color, hasReducedHeight }: AttendeeNameProps): ReactElement {
  const { isCompact } = useLayoutSize();
  const isLarge = name.length <= LARGE_LINE_LENGTH * (isCompact ? 1 : 2);
  const compactLineCount = hasReducedHeight ? 3 : 5;

  return (
    <ResultText
      variant={isLarge ? 'resultName' : 'resultStrong'}
      color={color}
      maxScale={isLarge ? undefined : 1}
      numberOfLines={isCompact ? compactLineCount : 6}
    >
      {name}
    </ResultText>
  );
}
