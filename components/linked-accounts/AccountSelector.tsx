import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

interface AccountSelectorProps {
  accounts: Pick<Schema<'LinkedAccount'>, 'id' | 'provider' | 'accountNumber' | 'nickname'>[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** Renders nothing for a single account. */
export function AccountSelector({
  accounts,
  selectedId,
  onSelect,
}: AccountSelectorProps): ReactElement | null {
  const { t } = useLocale();
  if (accounts.length < 2) {
    return null;
  }
  const options = accounts.map(({ id, provider, accountNumber, nickname }) => ({
    value: id,
    label: joinDetails(nickname || t(`agencies.${provider}`), accountNumber),
  }));
  return (
    <SelectField
      isLabelHidden
      label={t('linkedAccounts.title')}
      options={options}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
