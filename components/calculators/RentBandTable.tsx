import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

interface RentBandTableProps {
  bands: Schema<'RentBand'>[];
  applicableBand?: Schema<'RentBand'>;
}

export function RentBandTable({ bands, applicableBand }: RentBandTableProps): ReactElement {
  const { t } = useLocale();

  function describeRange(minPercent: number | undefined, maxPercent: number): string {
    if (minPercent === undefined) {
      return t('calculators.rent.firstBand', { maxPercent });
    }
    return maxPercent === 100
      ? t('calculators.rent.lastBand', { minPercent })
      : t('calculators.rent.middleBand', { minPercent, maxPercent });
  }

  function renderBand(band: Schema<'RentBand'>, index: number): ReactElement {
    const isApplicable = band === applicableBand;
    return (
      <ListRow
        key={band.maxPercentBelowAverage}
        title={describeRange(bands[index - 1]?.maxPercentBelowAverage, band.maxPercentBelowAverage)}
        subtitle={isApplicable ? t('calculators.rent.applicableBand') : null}
        tone={isApplicable ? 'primary' : undefined}
        trailing={
          <Badge
            label={t('calculators.rent.percent', { percent: band.increasePercent })}
            tone={isApplicable ? 'primary' : 'neutral'}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('calculators.rent.bands')} />
      <RowGroup>{bands.map(renderBand)}</RowGroup>
    </>
  );
}
