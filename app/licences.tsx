import { useState, type ReactElement } from 'react';
import { LicenceLookup } from '@/components/licences/LicenceLookup';
import { OwnLicences } from '@/components/licences/OwnLicences';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/use-locale';

const VIEWS = ['own', 'lookup'] as const;

export default function LicencesScreen(): ReactElement {
  const { t } = useLocale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('own');
  return (
    <Screen title={t('licences.title')} isScrollable={view === 'lookup'}>
      <SegmentedControl
        label={t('licences.title')}
        options={VIEWS.map((value) => ({ value, label: t(`licences.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'own' ? <OwnLicences onOpenLookup={() => setView('lookup')} /> : <LicenceLookup />}
    </Screen>
  );
}
