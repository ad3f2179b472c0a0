import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/primitives/Text';

/** Centred text of 24 pt or more, whose colour never comes from the theme. */
export function ResultText(props: TextProps & { color: string }): ReactElement {
  return <Text variant="resultBody" isCentered {...props} />;
}
