import type { ReactElement } from 'react';
import { AddToCalendarButton } from '@/components/device-calendar/AddToCalendarButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormDateField } from '@/components/ui/FormDateField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useGivenDoseForm, useUndoGivenDose } from '@/hooks/vaccinations/use-dose-actions';
import type { AllDayEvent } from '@/services/device-calendar';
import { createLocalizedText } from '@/services/locale';
import type { Schema } from '@/types/api';
import { DoseStatusBadge } from './DoseStatusBadge';

interface DoseDetailProps {
  child: Schema<'Child'>;
  dose: Schema<'Dose'>;
  onMarked: () => void;
}

function createCalendarEvent(name: string, dose: Schema<'Dose'>): AllDayEvent {
  return {
    date: dose.dueDate,
    title: createLocalizedText(({ t, language }) =>
      t('vaccinations.calendarTitle', { name, vaccine: dose.vaccine[language] }),
    ),
  };
}

export function DoseDetail({ child, dose, onMarked }: DoseDetailProps): ReactElement {
  const { t, language, formatDate } = useLocale();
  const today = useToday();
  const { control, markAction } = useGivenDoseForm(dose, onMarked);
  const undoAction = useUndoGivenDose(dose);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="health-and-safety"
          title={t('vaccinations.protectsAgainst')}
          subtitle={dose.protectsAgainst[language]}
        />
        <ListRow
          icon="event"
          title={t('vaccinations.dueDate')}
          subtitle={formatDate(dose.dueDate)}
          trailing={<DoseStatusBadge status={dose.status} />}
        />
        {dose.givenDate !== null && (
          <DetailRow label={t('vaccinations.givenDate')} value={formatDate(dose.givenDate)} />
        )}
      </RowGroup>
      {dose.status === 'given' ? (
        <ActionButton
          variant="secondary"
          icon="undo"
          label={t('vaccinations.undo')}
          action={undoAction}
        />
      ) : (
        <>
          <FormDateField
            control={control}
            name="givenDate"
            label={t('vaccinations.givenDate')}
            minDate={child.birthDate}
            maxDate={today}
          />
          <ActionButton icon="check" label={t('vaccinations.markGiven')} action={markAction} />
          {dose.status !== 'overdue' && (
            <AddToCalendarButton event={createCalendarEvent(child.name, dose)} />
          )}
        </>
      )}
    </>
  );
}
