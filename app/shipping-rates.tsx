import type { ReactElement } from 'react';
import { RateFields } from '@/components/shipments/RateFields';
import { RateList } from '@/components/shipments/RateList';
import { ActionButton } from '@/components/ui/ActionButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useRateForm } from '@/hooks/shipments/use-rate-form';
import { useShippingOptions } from '@/hooks/shipments/use-shipping-options';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';

export default function ShippingRatesScreen(): ReactElement {
  const { t } = useLocale();
  const optionsQuery = useShippingOptions();
  const rateSheet = useSheetItem<Schema<'ShippingRate'>[]>();
  const { control, rateAction } = useRateForm(rateSheet.open);
  return (
    <Screen
      title={t('shipments.ratesTitle')}
      footer={
        optionsQuery.data && <ActionButton label={t('shipments.showPrices')} action={rateAction} />
      }
    >
      <QueryView query={optionsQuery}>
        {(options) => <RateFields control={control} options={options} />}
      </QueryView>
      <Sheet title={t('shipments.prices')} isOpen={rateSheet.isOpen} onClose={rateSheet.close}>
        {rateSheet.item && <RateList rates={rateSheet.item} />}
      </Sheet>
    </Screen>
  );
}
