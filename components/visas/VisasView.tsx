import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IdentityRecordList } from '@/components/identity/IdentityRecordList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useVisas, type VisaRelation } from '@/hooks/visas/use-visas';
import { VisaCard } from './VisaCard';

const RELATIONS: VisaRelation[] = ['self', 'dependant'];

export function VisasView({ initialRelation }: { initialRelation: VisaRelation }): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [relation, setRelation] = useState(initialRelation);
  const visasQuery = useVisas(relation);

  return (
    <Screen
      title={t(`visas.titles.${relation}`)}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="manage-search"
          label={t('visas.trackApplication')}
          isDisabled={!isOnline}
          onPress={() => router.navigate('/visa-tracking')}
        />
      }
    >
      <SegmentedControl
        label={t('visas.holder')}
        options={RELATIONS.map((value) => ({ value, label: t(`visas.relations.${value}`) }))}
        value={relation}
        onChange={setRelation}
      />
      <IdentityRecordList
        query={visasQuery}
        renderCard={(visa) => <VisaCard visa={visa} />}
        emptyState={
          <StateMessage
            icon="badge"
            title={t(`visas.emptyTitles.${relation}`)}
            message={t('visas.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
