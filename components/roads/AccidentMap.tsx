import type { ReactElement } from 'react';
import { MapCard } from '@/components/map/MapCard';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import { createMapRegion } from '@/utils/coordinates';
import { AccidentRow } from './AccidentRow';

export function AccidentMap({ accidents }: { accidents: Schema<'Accident'>[] }): ReactElement {
  const { t, language } = useLocale();
  const sheet = useSheetItem<Schema<'Accident'>>();
  return (
    <>
      <MapCard
        region={createMapRegion(accidents)}
        pins={accidents.map((accident) => ({
          ...accident,
          label: accident.location[language],
          icon: 'car-crash',
          isSelected: sheet.isOpen && accident.id === sheet.item?.id,
          onPress: () => sheet.open(accident),
        }))}
      />
      {sheet.item && (
        <Sheet title={t('roads.accident')} isOpen={sheet.isOpen} onClose={sheet.close}>
          <Card>
            <AccidentRow accident={sheet.item} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
