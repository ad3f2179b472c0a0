import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { controlSize, radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';

import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const { colors } = useColorTheme();

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              label={getLabel(value)}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
              style={[styles.choice, isSelected && { backgroundColor: colors.surfaceMuted }]}
            >
              <Text variant="input" style={styles.label}>
                {getLabel(value)}
              </Text>
              {isSelected && <Icon name="check-circle" color={colors.accentText} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: controlSize.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  label: { flex: 1 },
});
