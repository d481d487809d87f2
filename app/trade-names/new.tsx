import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReservationTerms } from '@/components/trade-names/ReservationTerms';
import { TradeNameFields } from '@/components/trade-names/TradeNameFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { useTradeNameForm } from '@/hooks/trade-names/use-trade-name-form';
import { useLocale } from '@/hooks/use-locale';

const ACTIVITY_CODE_PATTERN = /^[\w.-]{1,64}$/;

export default function ReserveTradeNameScreen(): ReactElement {
  const { t } = useLocale();
  const activityCode = String(useLocalSearchParams().activityCode ?? '');
  const { control, acceptedName, submitAction } = useTradeNameForm(
    ACTIVITY_CODE_PATTERN.test(activityCode) ? activityCode : '',
  );
  const submitLabel = acceptedName
    ? t('tradeNames.checkout', { amountFils: acceptedName.feeFils })
    : t('tradeNames.check');

  return (
    <Screen
      title={t('tradeNames.reserve')}
      footer={<ActionButton label={submitLabel} action={submitAction} />}
    >
      <TradeNameFields control={control} />
      {acceptedName ? (
        <ReservationTerms acceptedName={acceptedName} />
      ) : (
        <IntroductionCard icon="fact-check" message={t('tradeNames.introduction')} />
      )}
    </Screen>
  );
}
