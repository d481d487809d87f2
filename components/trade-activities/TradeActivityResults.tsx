import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTradeActivities } from '@/hooks/trade-activities/use-trade-activities';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import { TradeActivityRow } from './TradeActivityRow';
import { TradeActivitySheet } from './TradeActivitySheet';

export function TradeActivityResults({ searchText }: { searchText: string }): ReactElement {
  const { t, language } = useLocale();
  const activitiesQuery = useTradeActivities(searchText);
  const detailsSheet = useSheetItem<Schema<'TradeActivity'>>();

  return (
    <>
      <QueryView
        query={activitiesQuery}
        emptyState={
          <StateMessage
            icon="search-off"
            title={t('tradeActivities.emptyTitle')}
            message={t('tradeActivities.emptyMessage')}
          />
        }
      >
        {({ items }) => (
          <RowList
            items={items}
            query={activitiesQuery}
            getKey={(activity) => activity.code}
            getSectionTitle={(activity) => activity.sector[language]}
            renderRow={(activity) => (
              <TradeActivityRow activity={activity} onPress={() => detailsSheet.open(activity)} />
            )}
          />
        )}
      </QueryView>
      {detailsSheet.item && (
        <TradeActivitySheet
          activity={detailsSheet.item}
          isOpen={detailsSheet.isOpen}
          onClose={detailsSheet.close}
        />
      )}
    </>
  );
}
