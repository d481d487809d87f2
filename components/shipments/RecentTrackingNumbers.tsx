import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { recentValuesStore } from '@/stores/recent-values-store';

export function RecentTrackingNumbers({
  onSelect,
}: {
  onSelect: (trackingNumber: string) => void;
}): ReactElement {
  const { t } = useLocale();
  const trackingNumbers = useStore(recentValuesStore, (state) => state.trackingNumbers);
  if (trackingNumbers.length === 0) {
    return (
      <StateMessage
        icon="local-shipping"
        title={t('shipments.introTitle')}
        message={t('shipments.introMessage')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('shipments.recent')} />
      <RowGroup>
        {trackingNumbers.map((number) => (
          <ListRow key={number} icon="history" title={number} onPress={() => onSelect(number)} />
        ))}
      </RowGroup>
    </>
  );
}
