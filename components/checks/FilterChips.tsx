import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import type { CheckFilter } from '@/types/checks';

const FILTERS: CheckFilter[] = ['all', 'ALLOW', 'DENY'];

interface FilterChipsProps {
  selectedFilter: CheckFilter;
  onSelect(filter: CheckFilter): void;
}

export function FilterChips({ selectedFilter, onSelect }: FilterChipsProps): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();

  return (
    <View role="radiogroup" style={styles.chips}>
      {FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        const label = t(`checks.filters.${filter}`);
        return (
          <Touchable
            key={filter}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(filter)}
            style={[
              styles.chip,
              { backgroundColor: isSelected ? colors.text : colors.surfaceMuted },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? colors.background : colors.text}
              maxScale={1.5}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  chip: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
