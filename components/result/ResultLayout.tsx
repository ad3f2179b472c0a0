import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { resultColors } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAppSelector } from '@/store/hooks';

import { ResultNotice } from './ResultNotice';

interface ResultLayoutProps {
  kind: 'allow' | 'deny' | 'unverified';
  buttons: ReactNode;
  children: ReactNode;
}

/** The full-screen colour of a Result. Its content shrinks, and its buttons never move. */
export function ResultLayout({ kind, buttons, children }: ResultLayoutProps): ReactElement {
  const { t } = useTranslator();
  const gap = useLayoutSize().isCompact ? spacing.sm : spacing.md;
  const paddingTop = useSafeAreaInsets().top + gap;
  const paddingBottom = useBottomPadding();
  // Only a hardware scanner's dropped read raises a hint while a Result is open.
  const hintLabel = useAppSelector(({ scan }) => scan.hint && t(`scanner.${scan.hint}`));
  useAnnouncement(hintLabel);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.field,
        { gap, paddingTop, paddingBottom, backgroundColor: resultColors[kind].background },
      ]}
    >
      <StatusBar style={kind === 'allow' ? 'dark' : 'light'} />
      {hintLabel && <ResultNotice icon="barcode-scan" title={hintLabel} />}
      <View style={[styles.content, { gap }]}>{children}</View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  content: { flex: 1, overflow: 'hidden' },
});
