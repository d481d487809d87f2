import type { ReactElement } from 'react';
import { AccidentList } from '@/components/roads/AccidentList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAccidents } from '@/hooks/roads/use-accidents';
import { useLocale } from '@/hooks/use-locale';

export default function AccidentsScreen(): ReactElement {
  const { t } = useLocale();
  const accidentsQuery = useAccidents();
  return (
    <Screen title={t('roads.accidents')} isScrollable={false}>
      <QueryView query={accidentsQuery}>
        {({ items }) => <AccidentList accidents={items} onRefresh={accidentsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
