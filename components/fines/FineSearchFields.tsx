import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { PlateField } from '@/components/vehicles/PlateField';
import { VehicleSelector } from '@/components/vehicles/VehicleSelector';
import { FINE_SEARCH_MODES, type FineSearch } from '@/hooks/fines/use-fine-search';
import { useLocale } from '@/hooks/use-locale';
import { MAX_LOOKUP_NUMBER_LENGTH } from '@/hooks/use-lookup';

export function FineSearchFields({ search }: { search: FineSearch }): ReactElement {
  const { t } = useLocale();
  const { mode, emirate, lookup } = search;
  const fieldProps = {
    value: lookup.text,
    error: lookup.fieldError,
    onChangeText: lookup.changeText,
    onSubmitEditing: () => lookup.submitNumber(lookup.text),
    returnKeyType: 'search',
  } as const;

  return (
    <>
      <SegmentedControl
        label={t('fines.searchBy')}
        options={FINE_SEARCH_MODES.map((value) => ({ value, label: t(`fines.modes.${value}`) }))}
        value={mode}
        onChange={search.setMode}
      />
      {mode === 'plate' ? (
        <>
          <PlateField {...fieldProps} emirate={emirate} onEmirateChange={search.setEmirate} />
          <VehicleSelector emirate={emirate} plate={lookup.text} onSelect={search.searchVehicle} />
        </>
      ) : (
        <TextField
          {...fieldProps}
          isLeftToRight
          label={t('fines.licenceNumber')}
          hint={t('fines.licenceHint')}
          keyboardType="number-pad"
          autoComplete="off"
          maxLength={MAX_LOOKUP_NUMBER_LENGTH}
        />
      )}
    </>
  );
}
