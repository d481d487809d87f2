import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ReservationCard } from '@/components/trade-names/ReservationCard';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTradeNameReservations } from '@/hooks/trade-names/use-trade-name-reservations';
import { useLocale } from '@/hooks/use-locale';

export default function TradeNamesScreen(): ReactElement {
  const { t } = useLocale();
  const reservationsQuery = useTradeNameReservations();

  return (
    <Screen
      title={t('tradeNames.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('tradeNames.reserve')}
          onPress={() => router.navigate('/trade-names/new')}
        />
      }
    >
      <QueryView
        query={reservationsQuery}
        emptyState={
          <StateMessage
            icon="drive-file-rename-outline"
            title={t('tradeNames.emptyTitle')}
            message={t('tradeNames.introduction')}
          />
        }
      >
        {({ items }) => (
          <RowList
            hasSeparateCards
            items={items}
            query={reservationsQuery}
            getKey={(reservation) => reservation.id}
            renderRow={(reservation) => <ReservationCard reservation={reservation} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
