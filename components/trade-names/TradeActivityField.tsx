import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TradeActivityRow } from '@/components/trade-activities/TradeActivityRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useTradeActivities } from '@/hooks/trade-activities/use-trade-activities';
import type { TradeNameValues } from '@/hooks/trade-names/use-trade-name-form';
import { useLocale } from '@/hooks/use-locale';

const MAX_SUGGESTION_COUNT = 4;

/** A search with suggestions, which the chosen activity replaces. */
export function TradeActivityField({
  control,
}: {
  control: Control<TradeNameValues>;
}): ReactElement {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    control,
    name: 'activityCode',
    rules: { required: t('tradeNames.activityRequired') },
  });
  const [searchText, setSearchText] = useState(field.value);
  const activitiesQuery = useTradeActivities(searchText);
  const selectedActivity = activitiesQuery.data?.items.find(({ code }) => code === field.value);

  function changeSearchText(text: string): void {
    setSearchText(text);
    field.onChange('');
  }

  // Searching for the code keeps the activity among the results.
  function selectActivity(code: string): void {
    setSearchText(code);
    field.onChange(code);
  }

  if (selectedActivity) {
    const changeButton = (
      <Button
        variant="link"
        label={t('tradeNames.changeActivity')}
        onPress={() => changeSearchText('')}
      />
    );
    return (
      <Card>
        <TradeActivityRow activity={selectedActivity} control={changeButton} />
      </Card>
    );
  }
  return (
    <>
      <SearchField
        label={t('tradeActivities.search')}
        error={fieldState.error?.message}
        value={searchText}
        onChangeText={changeSearchText}
      />
      {searchText.trim() !== '' && (
        <QueryView
          query={activitiesQuery}
          emptyState={
            <Notice tone="neutral" icon="search-off" message={t('tradeActivities.emptyTitle')} />
          }
        >
          {({ items }) => (
            <RowGroup>
              {items.slice(0, MAX_SUGGESTION_COUNT).map((activity) => (
                <TradeActivityRow
                  key={activity.code}
                  activity={activity}
                  onPress={() => selectActivity(activity.code)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
    </>
  );
}
