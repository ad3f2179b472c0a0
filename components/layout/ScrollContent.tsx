import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentStyle } from '@/hooks/ui/useContentStyle';

/** The scrolling body of a screen. */
export function ScrollContent(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
