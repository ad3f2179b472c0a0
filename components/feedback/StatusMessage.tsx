import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/primitives/Icon';
import { IconCircle } from '@/components/primitives/IconCircle';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

interface StatusMessageProps {
  icon: IconName | null;
  title: string;
  body: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** An empty or failed state, centred in the available space. */
export function StatusMessage({ icon, title, body, children }: StatusMessageProps): ReactElement {
  const { colors } = useColorTheme();
  const { isCompact } = useLayoutSize();
  useAnnouncement(`${title} ${body}`);

  return (
    <View style={[styles.container, { gap: isCompact ? spacing.md : spacing.xl }]}>
      {icon && <IconCircle name={icon} size={isCompact ? 56 : 112} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textMuted} isCentered>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
