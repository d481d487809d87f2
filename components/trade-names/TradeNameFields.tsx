import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { TradeNameValues } from '@/hooks/trade-names/use-trade-name-form';
import { useLocale } from '@/hooks/use-locale';
import { TradeActivityField } from './TradeActivityField';

const MAX_NAME_LENGTH = 80;

export function TradeNameFields({ control }: { control: Control<TradeNameValues> }): ReactElement {
  const { t } = useLocale();
  const nameProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    maxLength: MAX_NAME_LENGTH,
  } as const;

  return (
    <>
      <SectionTitle title={t('tradeNames.activity')} />
      <TradeActivityField control={control} />
      <SectionTitle title={t('tradeNames.name')} />
      <FormTextField
        {...nameProps}
        name="nameAr"
        rules={{ required: t('tradeNames.nameArRequired') }}
        label={t('tradeNames.nameAr')}
        style={{ writingDirection: 'rtl', textAlign: 'right' }}
      />
      <FormTextField
        {...nameProps}
        name="nameEn"
        rules={{ required: t('tradeNames.nameEnRequired') }}
        label={t('tradeNames.nameEn')}
        autoCapitalize="words"
        style={{ writingDirection: 'ltr', textAlign: 'left' }}
      />
    </>
  );
}
