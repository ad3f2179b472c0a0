import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton } from '@/components/feedback/Skeleton';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { Spinner } from '@/components/primitives/Spinner';
import { spacing } from '@/constants/layout';
import { useTranslator } from '@/context/translator';
import { useCheckRows, type CheckRows } from '@/hooks/checks/useCheckRows';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import type { CheckFilter } from '@/types/checks';
import type { ActiveShift } from '@/types/session';

import { CheckListRow } from './CheckListRow';
import { FilterChips } from './FilterChips';
import { TotalsTiles } from './TotalsTiles';

export function CheckList({ shift }: { shift: ActiveShift }): ReactElement {
  const { t } = useTranslator();
  const [filter, setFilter] = useState<CheckFilter>('all');
  const checkRows = useCheckRows(shift, filter);
  const { rows, isLocalOnly, hasLocalChecks, isLoadingMore, loadMore } = checkRows;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <CheckListRow
          row={item}
          timezone={shift.event.timezone}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      onEndReached={loadMore}
      contentContainerStyle={[useContentStyle(), styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <TotalsTiles totals={shift.totals} />
          <FilterChips selectedFilter={filter} onSelect={setFilter} />
          {hasLocalChecks && isLocalOnly && <Banner kind="offline" message={t('checks.offline')} />}
          {rows.length > 0 && <SectionLabel label={t('checks.today')} />}
        </View>
      }
      ListEmptyComponent={<EmptyList checkRows={checkRows} filter={filter} />}
      ListFooterComponent={isLoadingMore ? <Spinner /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

interface EmptyListProps {
  checkRows: CheckRows;
  filter: CheckFilter;
}

function EmptyList({ checkRows, filter }: EmptyListProps): ReactElement {
  const { t } = useTranslator();

  if (checkRows.isLoading) return <Skeleton shape="row" itemCount={5} />;
  if (checkRows.isLocalOnly && !checkRows.hasLocalChecks) {
    return (
      <StatusMessage
        icon="wifi-off"
        title={t('checks.loadFailed')}
        body={t('common.checkConnection')}
      >
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          icon="refresh"
          isLoading={checkRows.isReloading}
          onPress={checkRows.reload}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="history"
      title={t(`checks.empty.${filter}`)}
      body={t('checks.emptyBody')}
    />
  );
}

const styles = StyleSheet.create({
  // The rows join into one card.
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { padding: spacing.lg },
});
