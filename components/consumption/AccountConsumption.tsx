import { useState, type ReactElement } from 'react';
import { ChartCard } from '@/components/ui/ChartCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { useConsumption } from '@/hooks/consumption/use-consumption';
import { useLocale } from '@/hooks/use-locale';
import { formatChartPeriod } from '@/services/chart-text';
import type { IconName } from '@/types/icons';
import { joinDetails } from '@/utils/characters';
import {
  convertToCubicMetres,
  listMonthlyUsage,
  UTILITIES,
  type Usage,
  type Utility,
} from '@/utils/consumption';
import { formatNumber } from '@/utils/format-number';

const UTILITY_ICONS: Record<Utility, IconName> = { electricity: 'bolt', water: 'water-drop' };

export function AccountConsumption({ accountId }: { accountId: string }): ReactElement {
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const consumptionQuery = useConsumption(accountId);
  const [utility, setUtility] = useState<Utility>('electricity');
  const points = listMonthlyUsage(consumptionQuery.data?.items ?? [], utility).map(
    ({ month, usage }) => ({
      ...formatChartPeriod(month, 'monthly', locale),
      value: usage?.quantity ?? null,
      usage,
    }),
  );

  function formatQuantity(quantity: number): string {
    return t(`consumption.quantities.${utility}`, { quantity });
  }

  function describeUsage({ quantity }: Usage): string {
    const cubicMetres = formatNumber(convertToCubicMetres(quantity), 1);
    return joinDetails(
      formatQuantity(quantity),
      utility === 'water' && t('consumption.cubicMetres', { quantity: cubicMetres }),
    );
  }

  const header = (
    <>
      <SegmentedControl
        label={t('consumption.utility')}
        options={UTILITIES.map((value) => ({
          value,
          label: t(`consumption.utilities.${value}`),
          icon: UTILITY_ICONS[value],
        }))}
        value={utility}
        onChange={setUtility}
      />
      <ChartCard
        points={points}
        formatValue={formatQuantity}
        changeTones={{ increase: 'warning', decrease: 'success' }}
      />
      <SectionTitle title={t('consumption.byMonth')} />
    </>
  );

  return (
    <QueryView
      query={consumptionQuery}
      emptyState={
        <StateMessage
          icon="bar-chart"
          title={t('consumption.emptyTitle')}
          message={t('consumption.emptyMessage')}
        />
      }
    >
      {() => (
        <RowList
          header={header}
          items={[...points].reverse()}
          query={consumptionQuery}
          getKey={(point) => point.title}
          renderRow={({ title, usage }) => (
            <ListRow
              icon={UTILITY_ICONS[utility]}
              title={title}
              subtitle={usage ? describeUsage(usage) : t('charts.noReading')}
              trailing={
                usage && <Typography weight="semibold">{formatAmount(usage.costFils)}</Typography>
              }
            />
          )}
        />
      )}
    </QueryView>
  );
}
