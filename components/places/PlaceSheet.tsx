import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useDistanceFormat } from '@/hooks/location/use-distance-format';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';
import type { ListedPlace } from '@/utils/places';

interface PlaceSheetProps extends Omit<SheetProps, 'title'> {
  place: ListedPlace;
}

export function PlaceSheet({ place, ...sheetProps }: PlaceSheetProps): ReactElement {
  const { t, language } = useLocale();
  const { dialNumber, openDirections } = useExternalApps();
  const formatDistance = useDistanceFormat();
  const { name, area, distanceMeters, open24h, phone } = place;
  return (
    <Sheet title={name[language]} {...sheetProps}>
      <RowGroup>
        <DetailRow label={t('common.area')} value={area[language]} />
        {distanceMeters !== null && (
          <DetailRow label={t('places.distance')} value={formatDistance(distanceMeters)} />
        )}
        {open24h && <DetailRow label={t('places.hours')} value={t('places.open24h')} />}
        {phone ? <DetailRow isReference label={t('common.phoneNumber')} value={phone} /> : null}
      </RowGroup>
      {phone ? (
        <Button
          variant="secondary"
          icon="call"
          label={t('common.call')}
          onPress={() => dialNumber(phone)}
        />
      ) : null}
      <Button icon="directions" label={t('common.route')} onPress={() => openDirections(place)} />
    </Sheet>
  );
}
