import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/primitives/Text';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

/** Centred Result text. On a compact screen it has no room to grow with the system text size. */
export function ResultText(props: TextProps & { color: string }): ReactElement {
  const { isCompact } = useLayoutSize();
  return <Text variant="resultBody" isCentered maxScale={isCompact ? 1 : undefined} {...props} />;
}
