import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColorTheme } from '@/context/theme';

interface ScreenProps {
  /** An open sheet. While there is one, the screen reader skips the rest of the screen. */
  sheet?: ReactNode;
  /** Ignores touches. */
  isInert?: boolean;
  children: ReactNode;
}

export function Screen({ sheet, isInert, children }: ScreenProps): ReactElement {
  const { colors } = useColorTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }, isInert && styles.inert]}>
      <View aria-hidden={Boolean(sheet)} style={[styles.fill, { paddingTop: insets.top }]}>
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
});
