import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { DoseTimeline } from './DoseTimeline';
import { PastDosesPrompt } from './PastDosesPrompt';
import { PlanProgress } from './PlanProgress';

export function VaccinationPlan({ child }: { child: Schema<'Child'> }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Card className="rounded-header p-4">
        <Typography variant="caption" color="textMuted">
          {t('vaccinations.bornOn', { date: child.birthDate })}
        </Typography>
        <PlanProgress isProminent doses={child.doses} />
      </Card>
      <PastDosesPrompt child={child} />
      <SectionTitle title={t('vaccinations.byAge')} />
      <DoseTimeline child={child} />
      <Typography variant="caption" color="textMuted">
        {t('vaccinations.disclaimer')}
      </Typography>
    </>
  );
}
