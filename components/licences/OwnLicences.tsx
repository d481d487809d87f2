import type { ReactElement } from 'react';
import { IdentityRecordList } from '@/components/identity/IdentityRecordList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLicences } from '@/hooks/licences/use-licences';
import { useLocale } from '@/hooks/use-locale';
import { LicenceCard } from './LicenceCard';

export function OwnLicences({ onOpenLookup }: { onOpenLookup: () => void }): ReactElement {
  const { t } = useLocale();
  const licencesQuery = useLicences();
  return (
    <IdentityRecordList
      query={licencesQuery}
      renderCard={(licence) => <LicenceCard licence={licence} />}
      emptyState={
        <StateMessage
          icon="storefront"
          title={t('licences.emptyTitle')}
          message={t('licences.emptyMessage')}
          button={{ label: t('licences.views.lookup'), onPress: onOpenLookup }}
        />
      }
    />
  );
}
