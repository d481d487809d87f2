import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { useTrackedVisaApplications } from '@/hooks/visas/use-visa-tracking';
import { isolateLeftToRight } from '@/utils/characters';

export function TrackedApplications({
  onSelect,
}: {
  onSelect: (number: string) => void;
}): ReactElement {
  const { t } = useLocale();
  const applications = useTrackedVisaApplications();

  if (applications.length === 0) {
    return (
      <StateMessage
        icon="manage-search"
        title={t('visas.tracking.emptyTitle')}
        message={t('visas.tracking.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('visas.tracking.recent')} />
      <RowGroup>
        {applications.map(({ number }) => (
          <ListRow
            key={number}
            title={isolateLeftToRight(number)}
            onPress={() => onSelect(number)}
          />
        ))}
      </RowGroup>
    </>
  );
}
