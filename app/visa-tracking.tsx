import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LookupForm } from '@/components/ui/LookupForm';
import { Screen } from '@/components/ui/Screen';
import { TrackedApplications } from '@/components/visas/TrackedApplications';
import { VisaApplicationDetails } from '@/components/visas/VisaApplicationDetails';
import { useLocale } from '@/hooks/use-locale';
import { useVisaApplicationLookup } from '@/hooks/visas/use-visa-tracking';

export default function VisaTrackingScreen(): ReactElement {
  const { t } = useLocale();
  const lookup = useVisaApplicationLookup(useLocalSearchParams().number);
  return (
    <Screen title={t('visas.trackApplication')}>
      <LookupForm
        lookup={lookup}
        label={t('visas.fileNumber')}
        formatHint={t('visas.tracking.formatHint')}
        submitLabel={t('common.track')}
        keyboardType="numbers-and-punctuation"
        idleContent={<TrackedApplications onSelect={lookup.submitNumber} />}
      >
        {(application) => <VisaApplicationDetails application={application} />}
      </LookupForm>
    </Screen>
  );
}
