import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { normalizeAccountNumber } from '../../input/identifiers.js';
import { deleteUnlinkedBills, storeBills } from '../bills/repository.js';
import { lockUser } from '../profile/repository.js';
import { findAccount } from './gateway.js';
import { listLinkedAccounts } from './repository.js';
import type { LinkedAccount, LinkedAccountRequest } from './schemas.js';

const MAX_LINKED_ACCOUNTS = 50;

function assertLinkable(existingAccounts: LinkedAccount[], account: LinkedAccount): void {
  const isLinked = existingAccounts.some(
    ({ provider, accountNumber }) =>
      provider === account.provider && accountNumber === account.accountNumber,
  );
  if (isLinked) {
    throw new ApiError('account_already_linked', 'The user has already linked this accountNumber');
  }
  if (existingAccounts.length >= MAX_LINKED_ACCOUNTS) {
    throw new ApiError('limit_reached', `A user can link ${MAX_LINKED_ACCOUNTS} accounts`, {
      params: { limit: MAX_LINKED_ACCOUNTS },
    });
  }
}

export async function linkAccount(
  { database, agencyGateway, clock }: Dependencies,
  userId: string,
  request: LinkedAccountRequest,
): Promise<LinkedAccount> {
  const { provider } = request;
  const accountNumber = normalizeAccountNumber(provider, request.accountNumber);
  const { account } = await agencyGateway.call(findAccount, { provider, accountNumber });
  if (!account) {
    throw new ApiError('account_not_found', `provider ${provider} does not know accountNumber`);
  }

  const columns = {
    id: createUuid(),
    provider,
    accountNumber,
    nickname: request.nickname?.trim() ?? '',
    allowsPartial: account.allowsPartial,
  };
  const linkedAccount = { ...columns, verified: true };
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    assertLinkable(await listLinkedAccounts(transaction, userId), linkedAccount);
    await transaction
      .insertInto('linkedAccounts')
      .values({ ...columns, userId })
      .execute();
    await storeBills(transaction, account.bills, clock.now());
  });
  return linkedAccount;
}

export async function unlinkAccount(database: Database, userId: string, id: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const accounts = await listLinkedAccounts(transaction, userId);
    const account = accounts.find((candidate) => candidate.id === id);
    if (!account) {
      throw new ApiError('not_found', `The user has no linked account ${id}`);
    }
    await transaction
      .deleteFrom('linkedAccounts')
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
    await deleteUnlinkedBills(transaction, [account]);
  });
}
