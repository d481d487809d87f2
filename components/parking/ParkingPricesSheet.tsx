import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { ParkingDurations } from './ParkingDurations';

interface ParkingPricesSheetProps extends Omit<SheetProps, 'title'> {
  prices: Schema<'ParkingPrices'>;
  onQuoted: (canRemind: boolean) => void;
}

export function ParkingPricesSheet({
  prices,
  onQuoted,
  ...sheetProps
}: ParkingPricesSheetProps): ReactElement {
  const { t, language, formatRecentTime } = useLocale();
  const { plate, zone, zoneName, paidUntil, freeUntil } = prices;
  const [shortestOption] = prices.options;

  return (
    <Sheet {...sheetProps} title={zoneName[language]}>
      <Typography color="textMuted" className="-mt-3">
        {t('parking.plateAndZone', { plate, zone })}
      </Typography>
      {freeUntil !== null && (
        <Notice
          tone="success"
          message={t(paidUntil ? 'parking.freeAfterSession' : 'parking.freeNow', {
            time: formatRecentTime(freeUntil),
          })}
        />
      )}
      {shortestOption ? (
        <ParkingDurations prices={prices} defaultOption={shortestOption} onQuoted={onQuoted} />
      ) : (
        <Button label={t('common.done')} onPress={sheetProps.onClose} />
      )}
    </Sheet>
  );
}
