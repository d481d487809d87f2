import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeadlineRow } from '@/components/deadlines/DeadlineRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import type { Schema } from '@/types/api';

interface UrgentDeadlinesProps {
  deadlines: Schema<'Deadline'>[];
}

export function UrgentDeadlines({ deadlines }: UrgentDeadlinesProps): ReactElement | null {
  const { t } = useLocale();
  const today = useToday();

  if (deadlines.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={t('deadlines.title')}
        trailing={
          <Button
            variant="link"
            label={t('deadlines.seeAll')}
            onPress={() => router.navigate('/deadlines')}
          />
        }
      />
      <RowGroup>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.recordId} deadline={deadline} today={today} />
        ))}
      </RowGroup>
    </View>
  );
}
