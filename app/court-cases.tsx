import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtCaseCard } from '@/components/court-cases/CourtCaseCard';
import { LookupForm } from '@/components/ui/LookupForm';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCourtCaseLookup } from '@/hooks/court-cases/use-court-case-lookup';
import { useLocale } from '@/hooks/use-locale';

export default function CourtCasesScreen(): ReactElement {
  const { t } = useLocale();
  const lookup = useCourtCaseLookup(useLocalSearchParams().number);
  return (
    <Screen title={t('courtCases.title')}>
      <LookupForm
        lookup={lookup}
        label={t('courtCases.number')}
        formatHint={t('courtCases.formatHint')}
        submitLabel={t('courtCases.find')}
        keyboardType="numbers-and-punctuation"
        idleContent={
          <StateMessage
            icon="gavel"
            title={t('courtCases.introductionTitle')}
            message={t('courtCases.introductionMessage')}
          />
        }
      >
        {({ items }) =>
          items.map((courtCase) => <CourtCaseCard key={courtCase.court.en} courtCase={courtCase} />)
        }
      </LookupForm>
    </Screen>
  );
}
