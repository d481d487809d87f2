import type { ReactElement } from 'react';
import { PersonalDataRows } from '@/components/account/PersonalDataRows';
import { ActionButton } from '@/components/ui/ActionButton';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDataExport } from '@/hooks/account/use-data-export';
import { useLocale } from '@/hooks/use-locale';

export default function DataExportScreen(): ReactElement {
  const { t } = useLocale();
  const exportAction = useDataExport();
  return (
    <Screen
      title={t('dataExport.title')}
      footer={
        <ActionButton icon="ios-share" label={t('dataExport.submit')} action={exportAction} />
      }
    >
      <IntroductionCard icon="file-download" message={t('dataExport.introduction')} />
      <PersonalDataRows title={t('dataExport.included')} />
      <Notice tone="warning" message={t('dataExport.warning')} />
    </Screen>
  );
}
