import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { findNextDose } from '@/utils/doses';
import { DoseStatusBadge } from './DoseStatusBadge';
import { PlanProgress } from './PlanProgress';

export function ChildCard({ child }: { child: Schema<'Child'> }): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  const nextDose = findNextDose(child.doses);

  return (
    <Touchable onPress={() => router.navigate(`/vaccinations/${child.id}`)}>
      <Card>
        <ListRow
          icon="child-care"
          title={child.name}
          subtitle={t('vaccinations.bornOn', { date: child.birthDate })}
          control={<Icon name="chevron-right" color="textMuted" />}
        />
        <View style={tw('px-3.5 pb-3.5', nextDose && 'border-b border-border')}>
          <PlanProgress doses={child.doses} />
        </View>
        {nextDose && (
          <ListRow
            title={nextDose.vaccine[language]}
            subtitle={t('vaccinations.nextDoseOn', { date: nextDose.dueDate })}
            trailing={<DoseStatusBadge status={nextDose.status} />}
          />
        )}
      </Card>
    </Touchable>
  );
}
