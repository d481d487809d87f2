import type { ReactElement } from 'react';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { Card } from '@/components/ui/Card';
import { RowList } from '@/components/ui/RowList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccidentSubscription } from '@/hooks/roads/use-accident-subscription';
import { useDayTitle } from '@/hooks/use-day-title';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { AccidentAlertsRow } from './AccidentAlertsRow';
import { AccidentMap } from './AccidentMap';
import { AccidentRow } from './AccidentRow';

interface AccidentListProps {
  accidents: Schema<'Accident'>[];
  onRefresh: () => Promise<unknown>;
}

export function AccidentList({ accidents, onRefresh }: AccidentListProps): ReactElement {
  const { t } = useLocale();
  const getDayTitle = useDayTitle();
  const { isSubscribed } = useAccidentSubscription();

  return (
    <RowList
      items={accidents}
      query={{ refetch: onRefresh }}
      getKey={({ id }) => id}
      getSectionTitle={({ reportedAt }) => getDayTitle(reportedAt)}
      renderRow={(accident) => <AccidentRow accident={accident} />}
      header={
        <>
          <Card>
            <AccidentAlertsRow />
          </Card>
          {isSubscribed && <PushPermissionNotice />}
          {accidents.length > 0 ? (
            <AccidentMap accidents={accidents} />
          ) : (
            <StateMessage icon="check-circle" tone="success" title={t('roads.noAccidents')} />
          )}
        </>
      }
    />
  );
}
