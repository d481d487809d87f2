import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableList } from '@/components/ui/SwipeableList';
import { AGENCY_ICONS } from '@/constants/agencies';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import type { Schema } from '@/types/api';
import { isolateLeftToRight, joinDetails } from '@/utils/characters';
import { UnlinkAccountSheet } from './UnlinkAccountSheet';

type LinkedAccount = Schema<'LinkedAccount'>;

interface LinkedAccountListProps {
  accounts: LinkedAccount[];
  onRefresh: () => Promise<unknown>;
}

export function LinkedAccountList({ accounts, onRefresh }: LinkedAccountListProps): ReactElement {
  const { t } = useLocale();
  const unlinkSheet = useSheetItem<LinkedAccount>();

  function renderAccount(account: LinkedAccount): ReactElement {
    const providerName = t(`agencies.${account.provider}`);
    return (
      <ListRow
        icon={AGENCY_ICONS[account.provider]}
        title={providerName}
        subtitle={joinDetails(account.nickname, isolateLeftToRight(account.accountNumber))}
        control={
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('linkedAccounts.deleteAccount', { name: account.nickname || providerName })}
            onPress={() => unlinkSheet.open(account)}
          />
        }
      />
    );
  }

  return (
    <>
      <SwipeableList
        items={accounts}
        renderRow={renderAccount}
        onDelete={unlinkSheet.open}
        onRefresh={onRefresh}
      />
      {unlinkSheet.item && (
        <UnlinkAccountSheet
          key={unlinkSheet.item.id}
          account={unlinkSheet.item}
          isOpen={unlinkSheet.isOpen}
          onClose={unlinkSheet.close}
        />
      )}
    </>
  );
}
