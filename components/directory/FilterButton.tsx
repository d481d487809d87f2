import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/use-locale';
import type { DirectoryControl } from '@/types/directory';

interface FilterButtonProps {
  filters: DirectoryControl[];
  resultCount: number | undefined;
  onClear: () => void;
}

/** Opens the filter sheet. A choice applies at once, so the sheet shows how many results it leaves. */
export function FilterButton({ filters, resultCount, onClear }: FilterButtonProps): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const anyOption = { value: '', label: t('directory.any') };

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="tune"
        label={t('directory.filters')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('directory.filters')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {filters.map((filter) => (
          <SelectField key={filter.label} {...filter} options={[anyOption, ...filter.options]} />
        ))}
        <Button
          label={
            resultCount === undefined
              ? t('common.done')
              : t('directory.showResults', { count: resultCount })
          }
          onPress={() => setIsOpen(false)}
        />
        <Button
          variant="link"
          label={t('directory.clearFilters')}
          isDisabled={filters.every((filter) => filter.value === '')}
          onPress={onClear}
        />
      </Sheet>
    </>
  );
}
