import { useState, type ReactElement } from 'react';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { useFineSearch } from '@/hooks/fines/use-fine-search';
import { useLocale } from '@/hooks/use-locale';
import type { EmiratePlate } from '@/utils/plates';
import { FineCard } from './FineCard';
import { FineSearchFields } from './FineSearchFields';
import { FineSearchStatus } from './FineSearchStatus';
import { FinesFooter } from './FinesFooter';

export function FinesView({ initialPlate }: { initialPlate: EmiratePlate }): ReactElement {
  const { t } = useLocale();
  const search = useFineSearch(initialPlate);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { query } = search.lookup;
  const fines = query?.data?.items ?? [];
  const selectedFines = fines.filter(
    ({ id, status }) => status === 'open' && selectedIds.includes(id),
  );

  function toggleFine(id: string): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    );
  }

  return (
    <Screen
      title={t('fines.title')}
      isScrollable={false}
      footer={<FinesFooter lookup={search.lookup} selectedFines={selectedFines} />}
    >
      <RowList
        hasSeparateCards
        items={fines}
        // On Android, adding or removing pull to refresh remounts the header and its focused field.
        query={{ refetch: async () => query?.refetch() }}
        getKey={(fine) => fine.id}
        getSectionTitle={(fine) => t(`fines.sections.${fine.status}`)}
        renderRow={(fine) => (
          <FineCard fine={fine} isSelected={selectedFines.includes(fine)} onToggle={toggleFine} />
        )}
        header={
          <>
            <FineSearchFields search={search} />
            <FineSearchStatus search={search} />
          </>
        }
      />
    </Screen>
  );
}
