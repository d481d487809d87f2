import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconBubble } from '@/components/ui/IconBubble';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { DOSE_STATUS_STYLES } from '@/constants/dose-status';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Locale } from '@/services/locale';
import { findNextDose, type AgeGroup } from '@/utils/doses';
import { DoseStatusBadge } from './DoseStatusBadge';

interface AgeGroupSectionProps {
  group: AgeGroup;
  onOpenDose: (doseId: string) => void;
}

/** Clinics count in months until the second birthday. */
function formatAge(ageMonths: number, t: Locale['t']): string {
  if (ageMonths === 0) {
    return t('vaccinations.atBirth');
  }
  return ageMonths >= 24 && ageMonths % 12 === 0
    ? t('vaccinations.ageYears', { count: ageMonths / 12 })
    : t('vaccinations.ageMonths', { count: ageMonths });
}

/** One step of the timeline. A completed step starts collapsed, so the next doses are in view. */
export function AgeGroupSection({ group, onOpenDose }: AgeGroupSectionProps): ReactElement {
  const { tw } = useTheme();
  const { t, language, formatDate } = useLocale();
  const status = findNextDose(group.doses)?.status ?? 'given';
  const isComplete = status === 'given';
  const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
  const isExpanded = chosenExpansion ?? !isComplete;
  const { icon, tone } = DOSE_STATUS_STYLES[status];

  function openDose(doseId: string): void {
    // Marking the step's last dose must not hide the row that the user just changed.
    setChosenExpansion(true);
    onOpenDose(doseId);
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setChosenExpansion(!isExpanded)}
        className="flex-row items-center gap-3 pe-3"
      >
        <IconBubble name={icon} tone={tone} />
        <View style={tw('flex-1')}>
          <Typography weight="bold">{formatAge(group.ageMonths, t)}</Typography>
          <Typography variant="caption" color="textMuted">
            {isComplete
              ? t('vaccinations.allGiven')
              : formatDate(group.dueDate, 'EEEE d MMMM yyyy')}
          </Typography>
        </View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textMuted" />
      </Touchable>
      <View style={tw('min-h-3 flex-row')}>
        <View style={tw('w-10 items-center')}>
          <View style={tw('w-0.5 flex-1 rounded-full bg-border')} />
        </View>
        {isExpanded && (
          <View style={tw('flex-1 pb-3 pt-2')}>
            <RowGroup>
              {group.doses.map((dose) => (
                <ListRow
                  key={dose.id}
                  title={dose.vaccine[language]}
                  subtitle={dose.givenDate && formatDate(dose.givenDate)}
                  trailing={<DoseStatusBadge status={dose.status} />}
                  onPress={() => openDose(dose.id)}
                />
              ))}
            </RowGroup>
          </View>
        )}
      </View>
    </View>
  );
}
