import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useMarkPastDoses } from '@/hooks/vaccinations/use-dose-actions';
import type { Schema } from '@/types/api';
import { countDoses } from '@/utils/doses';

/** Lets the parent of an older child record every past dose at once. */
export function PastDosesPrompt({ child }: { child: Schema<'Child'> }): ReactElement {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const markAction = useMarkPastDoses(child.id, closeSheet);
  const overdueCount = countDoses(child.doses, 'overdue');

  return (
    <>
      {overdueCount > 0 && (
        <>
          <Notice tone="warning" message={t('vaccinations.pastDoses', { count: overdueCount })} />
          <Button
            variant="secondary"
            icon="done-all"
            label={t('vaccinations.markPast')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      <Sheet title={t('vaccinations.markPastTitle')} isOpen={isSheetOpen} onClose={closeSheet}>
        <Typography color="textMuted">{t('vaccinations.markPastMessage')}</Typography>
        <ActionButton label={t('vaccinations.confirmMarkPast')} action={markAction} />
      </Sheet>
    </>
  );
}
