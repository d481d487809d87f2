import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { DOSE_STATUS_STYLES } from '@/constants/dose-status';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function DoseStatusBadge({ status }: { status: Schema<'DoseStatus'> }): ReactElement {
  const { t } = useLocale();
  return (
    <Badge label={t(`vaccinations.statuses.${status}`)} tone={DOSE_STATUS_STYLES[status].tone} />
  );
}
