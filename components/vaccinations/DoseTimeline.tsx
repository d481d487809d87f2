import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import { groupDosesByAge } from '@/utils/doses';
import { AgeGroupSection } from './AgeGroupSection';
import { DoseDetail } from './DoseDetail';

export function DoseTimeline({ child }: { child: Schema<'Child'> }): ReactElement {
  const { language } = useLocale();
  // The sheet holds the id, so that it shows the dose's current status.
  const doseSheet = useSheetItem<string>();
  const dose = child.doses.find(({ id }) => id === doseSheet.item);

  return (
    <View>
      {groupDosesByAge(child.doses).map((group) => (
        <AgeGroupSection key={group.ageMonths} group={group} onOpenDose={doseSheet.open} />
      ))}
      {dose && (
        <Sheet title={dose.vaccine[language]} isOpen={doseSheet.isOpen} onClose={doseSheet.close}>
          <DoseDetail key={dose.id} child={child} dose={dose} onMarked={doseSheet.close} />
        </Sheet>
      )}
    </View>
  );
}
