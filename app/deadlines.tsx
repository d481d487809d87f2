import type { ReactElement } from 'react';
import { DeadlineRow } from '@/components/deadlines/DeadlineRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDeadlines } from '@/hooks/deadlines/use-deadlines';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { openLinkAccountForm } from '@/services/navigation';
import { getDeadlineGroup } from '@/utils/deadlines';

export default function DeadlinesScreen(): ReactElement {
  const { t } = useLocale();
  const deadlinesQuery = useDeadlines();
  const today = useToday();

  return (
    <Screen title={t('deadlines.title')} isScrollable={false}>
      <QueryView
        query={deadlinesQuery}
        emptyState={
          <StateMessage
            icon="event-available"
            title={t('deadlines.emptyTitle')}
            message={t('deadlines.emptyMessage')}
            button={{ label: t('linkedAccounts.link'), onPress: openLinkAccountForm }}
          />
        }
      >
        {({ items }) => (
          <RowList
            items={items}
            query={deadlinesQuery}
            getKey={(deadline) => deadline.recordId}
            getSectionTitle={({ dueDate }) =>
              t(`deadlines.groups.${getDeadlineGroup(dueDate, today)}`)
            }
            renderRow={(deadline) => <DeadlineRow deadline={deadline} today={today} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
