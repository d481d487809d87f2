import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useJourneyPlan, type JourneyRequest } from '@/hooks/journeys/use-journey-plan';
import { useLocale } from '@/hooks/use-locale';
import { getErrorCode, getErrorMessage } from '@/services/api-error';
import { JourneyCard } from './JourneyCard';

export function JourneyOptions(request: JourneyRequest): ReactElement {
  const { t } = useLocale();
  const planQuery = useJourneyPlan(request);

  // Retry cannot help with these, so they are shown as a message under the fields.
  const errorCode = getErrorCode(planQuery.error);
  if (errorCode === 'journey_endpoints_identical' || errorCode === 'journey_outside_city') {
    return <Notice tone="warning" message={getErrorMessage(planQuery.error, t)} />;
  }
  return (
    <QueryView query={planQuery} emptyState={<Notice message={t('journeys.noRoutes')} />}>
      {({ items, metroOpensAt }) => (
        <>
          <SectionTitle title={t('journeys.options')} />
          {metroOpensAt !== null && (
            <Notice icon="schedule" message={t('journeys.metroClosed', { metroOpensAt })} />
          )}
          {items.map((journey, index) => (
            <JourneyCard
              key={index}
              journey={journey}
              isFastest={index === 0 && items.length > 1}
            />
          ))}
        </>
      )}
    </QueryView>
  );
}
