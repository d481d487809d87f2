import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { ChildFields } from '@/components/vaccinations/ChildFields';
import { useLocale } from '@/hooks/use-locale';
import { useAddChildForm } from '@/hooks/vaccinations/use-child-forms';

export default function AddChildScreen(): ReactElement {
  const { t } = useLocale();
  const { control, saveAction } = useAddChildForm();
  return (
    <Screen
      title={t('vaccinations.add')}
      footer={<ActionButton label={t('vaccinations.createPlan')} action={saveAction} />}
    >
      <IntroductionCard icon="vaccines" message={t('vaccinations.introduction')} />
      <ChildFields control={control} />
    </Screen>
  );
}
