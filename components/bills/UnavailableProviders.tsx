import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { AgencyId, Schema } from '@/types/api';

interface UnavailableProvidersProps {
  agencies: AgencyId[];
  bills: Schema<'Bill'>[];
  onRetry: () => void;
}

export function UnavailableProviders({
  agencies,
  bills,
  onRetry,
}: UnavailableProvidersProps): ReactElement[] {
  const { t, formatRecentTime } = useLocale();

  function describeOutage(agency: AgencyId): string {
    const reason = t('states.unavailable');
    const storedBill = bills.find((bill) => bill.provider === agency);
    return storedBill
      ? t('states.lastUpdated', { reason, time: formatRecentTime(storedBill.updatedAt) })
      : reason;
  }

  return agencies.map((agency) => (
    <Card key={agency} className="mb-3 bg-surfaceSunken">
      <ListRow
        icon="cloud-off"
        title={t(`agencies.${agency}`)}
        subtitle={describeOutage(agency)}
        control={<Button variant="link" label={t('common.retry')} onPress={onRetry} />}
      />
    </Card>
  ));
}
