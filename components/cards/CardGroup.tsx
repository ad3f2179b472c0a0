import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';

interface CardGroupProps {
  borderColor?: string;
  children: ReactNode;
}

/** A bordered card with a line between its children. */
export function CardGroup({ borderColor, children }: CardGroupProps): ReactElement {
  const { colors } = useColorTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: borderColor ?? colors.border },
      ]}
    >
      {Children.map(children, (child, index) => (
        <View style={index > 0 && [styles.divider, { borderColor: colors.border }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
