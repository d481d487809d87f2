import type { ReactElement } from 'react';
import { InboxActions } from '@/components/notifications/InboxActions';
import { NoNotifications } from '@/components/notifications/NoNotifications';
import { InboxRow } from '@/components/notifications/InboxRow';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { useHome } from '@/hooks/home/use-home';
import { useNotifications } from '@/hooks/notifications/use-inbox';
import { useDayTitle } from '@/hooks/use-day-title';
import { useLocale } from '@/hooks/use-locale';

export default function InboxScreen(): ReactElement {
  const { t } = useLocale();
  const getDayTitle = useDayTitle();
  const homeQuery = useHome();
  const inboxQuery = useNotifications();
  const hasUnreadRow = inboxQuery.data?.items.some(({ readAt }) => readAt === null);

  function refetchListAndBadge(): Promise<unknown> {
    return Promise.all([inboxQuery.refetch(), homeQuery.refetch()]);
  }

  return (
    <Screen
      title={t('common.tabs.inbox')}
      isScrollable={false}
      headerTrailing={
        <InboxActions hasUnread={Boolean(hasUnreadRow || homeQuery.data?.unreadCount)} />
      }
    >
      <QueryView query={inboxQuery} emptyState={<NoNotifications />}>
        {({ items }) => (
          <RowList
            items={items}
            query={{ ...inboxQuery, refetch: refetchListAndBadge }}
            getKey={({ id }) => id}
            getSectionTitle={({ createdAt }) => getDayTitle(createdAt)}
            renderRow={(notification) => <InboxRow notification={notification} />}
            header={<PushPermissionNotice isHiddenAfterRefusal />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
