import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsResultOpen } from '@/store/selectors';
import { rejectionsReported } from '@/store/slices/checks';

const TOAST_DURATION_MS = 6000;

/** Reports checks that the server refused. It waits while a Result is open. */
export function RejectedChecksToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const count = useAppSelector((state) => state.checks.rejectedCheckIds.length);
  const isResultOpen = useAppSelector(selectIsResultOpen);

  const message = count > 0 && !isResultOpen ? t('scanner.rejectedChecks', { count }) : null;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Portal>
      <Snackbar
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(rejectionsReported())}
        wrapperStyle={styles.wrapper}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Text variant="bodyStrong" color={colors.background}>
          {message}
        </Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Clears the buttons at the bottom of a screen.
  wrapper: { bottom: 104 },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.card },
});
