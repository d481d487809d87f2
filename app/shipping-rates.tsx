import type { ReactElement } from 'react';
import { RateFields } from '@/components/shipments/RateFields';
import { RateList } from '@/components/shipments/RateList';
import { ActionButton } from '@/components/ui/ActionButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRateForm } from '@/hooks/shipments/use-rate-form';
import { useShippingOptions } from '@/hooks/shipments/use-shipping-options';
import { useLocale } from '@/hooks/use-locale';

export default function ShippingRatesScreen(): ReactElement {
  const { t } = useLocale();
  const optionsQuery = useShippingOptions();
  const { control, rateAction, rates } = useRateForm();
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
      {rates && <RateList rates={rates} />}
    </Screen>
  );
}
