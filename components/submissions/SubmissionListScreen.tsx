import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import type { IconName } from '@/types/icons';
import type { Submission, SubmissionArea, SubmissionHeading } from '@/types/submissions';
import { isolateLeftToRight, joinDetails } from '@/utils/characters';
import { getCityDate } from '@/utils/city-date';
import { SubmissionRow } from './SubmissionRow';

interface SubmissionListScreenProps<Item> {
  area: SubmissionArea;
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  getHeading: (item: Item, t: TFunction) => SubmissionHeading;
  emptyIcon: IconName;
  notice?: ReactElement;
}

export function SubmissionListScreen<Item extends Submission>({
  area,
  query,
  getHeading,
  emptyIcon,
  notice,
}: SubmissionListScreenProps<Item>): ReactElement {
  const { t, formatDate } = useLocale();
  const hasItems = Boolean(query.data?.items.length);

  function renderRow(item: Item): ReactElement {
    const heading = getHeading(item, t);
    const date = formatDate(getCityDate(item.createdAt));
    return (
      <SubmissionRow
        {...heading}
        subtitle={`${joinDetails(heading.subtitle, date)}\n${isolateLeftToRight(item.number)}`}
        status={item.status}
        onPress={() => router.navigate({ pathname: `/${area}/[id]`, params: { id: item.id } })}
      />
    );
  }

  const emptyState = (
    <StateMessage
      icon={emptyIcon}
      title={t(`${area}.emptyTitle`)}
      message={t(`${area}.emptyMessage`)}
    />
  );
  return (
    <Screen
      title={t(`${area}.title`)}
      isScrollable={!hasItems}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="add"
          label={t(`${area}.create`)}
          onPress={() => router.navigate(`/${area}/new`)}
        />
      }
    >
      {!hasItems && notice}
      <QueryView query={query} emptyState={emptyState}>
        {({ items }) => (
          <RowList
            items={items}
            query={query}
            getKey={(item) => item.id}
            getSectionTitle={() => t(`${area}.listTitle`)}
            renderRow={renderRow}
            header={notice}
          />
        )}
      </QueryView>
    </Screen>
  );
}
