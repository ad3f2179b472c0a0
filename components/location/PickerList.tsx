import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { IconName } from '@/components/primitives/Icon';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

interface PickerListProps<Item> {
  query: UseQueryResult<Item[]>;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  skeleton: ReactElement;
  emptyIcon: IconName;
  emptyTitle: string;
  errorTitle: string;
}

/** The loading, failed, empty and loaded states that the two pickers share. */
export function PickerList<Item>(props: PickerListProps<Item>): ReactElement {
  const { query } = props;
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  // A background refetch must not show the refresh indicator, so `isFetching` is not used.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderContent(): ReactNode {
    if (query.isPending) return props.skeleton;
    if (query.data?.length) return query.data.map(props.renderItem);
    return (
      <>
        <StatusMessage
          icon={query.isError ? 'wifi-off' : props.emptyIcon}
          title={query.isError ? props.errorTitle : props.emptyTitle}
          body={t(query.isError ? 'common.checkConnection' : 'common.contactOrganizer')}
        />
        <Button
          label={t(query.isError ? 'common.tryAgain' : 'common.checkAgain')}
          variant="secondary"
          icon="refresh"
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </>
    );
  }

  return (
    <ScrollContent
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {props.header}
      {renderContent()}
    </ScrollContent>
  );
}
