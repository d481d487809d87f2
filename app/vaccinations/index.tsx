import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { ChildCard } from '@/components/vaccinations/ChildCard';
import { useLocale } from '@/hooks/use-locale';
import { useChildren } from '@/hooks/vaccinations/use-children';

export default function ChildrenScreen(): ReactElement {
  const { t } = useLocale();
  const childrenQuery = useChildren();
  const hasChildren = Boolean(childrenQuery.data?.items.length);
  const addButton: ButtonProps = {
    icon: 'add',
    label: t('vaccinations.add'),
    onPress: () => router.navigate('/vaccinations/new'),
  };

  return (
    <Screen
      title={t('vaccinations.title')}
      onRefresh={childrenQuery.refetch}
      footer={hasChildren && <Button {...addButton} />}
    >
      <QueryView
        query={childrenQuery}
        emptyState={
          <StateMessage
            icon="vaccines"
            title={t('vaccinations.emptyTitle')}
            message={t('vaccinations.emptyMessage')}
            button={addButton}
          />
        }
      >
        {({ items }) => items.map((child) => <ChildCard key={child.id} child={child} />)}
      </QueryView>
    </Screen>
  );
}
