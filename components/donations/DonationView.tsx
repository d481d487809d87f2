import type { ReactElement } from 'react';
import { AmountChooser } from '@/components/payments/AmountChooser';
import { ChosenAmountButton } from '@/components/payments/ChosenAmountButton';
import { Icon } from '@/components/ui/Icon';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { AGENCY_ICONS } from '@/constants/agencies';
import { useFoundation } from '@/hooks/donations/use-foundation';
import { useChosenAmount } from '@/hooks/payments/use-chosen-amount';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function DonationView({
  foundationId,
}: {
  foundationId: Schema<'FoundationId'>;
}): ReactElement {
  const { t, language } = useLocale();
  const foundationQuery = useFoundation(foundationId);
  const amount = useChosenAmount(foundationQuery.data?.amountOptions);

  return (
    <Screen
      title={t(`agencies.${foundationId}`)}
      onRefresh={foundationQuery.refetch}
      footer={
        foundationQuery.data && (
          <ChosenAmountButton
            label={t('donations.donate')}
            amount={amount}
            item={{ kind: 'donation', refId: foundationId, agency: foundationId, subject: null }}
          />
        )
      }
    >
      <QueryView query={foundationQuery}>
        {({ mission, programmes, amountOptions }) => (
          <>
            <IntroductionCard icon={AGENCY_ICONS[foundationId]} message={mission[language]} />
            <SectionTitle title={t('donations.chooseAmount')} />
            <AmountChooser options={amountOptions} amount={amount} />
            <SectionTitle title={t('donations.programmes')} />
            <RowGroup>
              {programmes.map(({ name, summary }) => (
                <ListRow
                  key={name.en}
                  leading={<Icon name="check-circle-outline" color="link" />}
                  title={name[language]}
                  subtitle={summary[language]}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
