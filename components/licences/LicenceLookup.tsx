import type { ReactElement } from 'react';
import { LookupForm } from '@/components/ui/LookupForm';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLicenceLookup } from '@/hooks/licences/use-licence-lookup';
import { useLocale } from '@/hooks/use-locale';
import { LicenceCard } from './LicenceCard';

export function LicenceLookup(): ReactElement {
  const { t } = useLocale();
  const lookup = useLicenceLookup();
  return (
    <LookupForm
      lookup={lookup}
      label={t('licences.number')}
      formatHint={t('licences.lookup.formatHint')}
      submitLabel={t('licences.lookup.submit')}
      keyboardType="number-pad"
      idleContent={
        <StateMessage
          icon="storefront"
          title={t('licences.lookup.introductionTitle')}
          message={t('licences.lookup.introductionMessage')}
        />
      }
    >
      {(licence) => <LicenceCard licence={licence} />}
    </LookupForm>
  );
}
