import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGroup } from '@/components/cards/CardGroup';
import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { CARD_GRADIENT } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { User } from '@/types/api';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { colors } = useColorTheme();
  const { hasLargeText } = useLayoutSize();

  return (
    <CardGroup>
      <View style={styles.row}>
        {!hasLargeText && (
          <LinearGradient aria-hidden colors={CARD_GRADIENT} style={styles.avatar}>
            <Text variant="subheading" color={colors.onAccent}>
              {getInitials(user.displayName)}
            </Text>
          </LinearGradient>
        )}
        <View style={styles.texts}>
          <Text variant="subheading">{user.displayName}</Text>
          <Text color={colors.textMuted}>{user.email}</Text>
        </View>
      </View>
    </CardGroup>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter?.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flex: 1 },
});
