import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

type RenewalBlocker = Schema<'VehicleRenewalBlocker'>;

const BLOCKER_ICONS: Record<RenewalBlocker, IconName> = {
  too_early: 'event',
  open_fines: 'receipt-long',
  test_required: 'car-repair',
  insurance_required: 'gpp-maybe',
};

interface RenewalBlockersProps {
  terms: Schema<'VehicleRenewalTerms'>;
  onOpenFines: () => void;
}

/** Lists why a vehicle cannot be renewed. A row opens the fix where the app has one. */
export function RenewalBlockers({ terms, onOpenFines }: RenewalBlockersProps): ReactElement {
  const { t } = useLocale();
  const { blockers, earliestDate } = terms;
  const pressHandlers: Partial<Record<RenewalBlocker, () => void>> = {
    open_fines: onOpenFines,
    test_required: () => router.navigate('/places/testing_centre'),
  };

  return (
    <>
      <SectionTitle title={t('vehicles.blockersTitle')} />
      <RowGroup>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker}
            icon={BLOCKER_ICONS[blocker]}
            tone={blocker === 'too_early' ? 'info' : 'danger'}
            title={t(`vehicles.blockers.${blocker}.title`)}
            subtitle={t(`vehicles.blockers.${blocker}.message`, { earliestDate })}
            onPress={pressHandlers[blocker]}
          />
        ))}
      </RowGroup>
    </>
  );
}
