import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { payThroughApi } from '../../backend/payments';
import type { BackendUser, TemporaryBackend } from '../../backend/temporary-backend';
import { payByCard } from '../payment-steps';
import { fillField, pressButton, RESIDENT, type Scene, type SceneContext } from '../scene';
import { PREVIEW_API_URL } from '../scene-page';

async function createUserWithFareCards(backend: TemporaryBackend): Promise<BackendUser> {
  const user = await backend.signIn();
  await backend.linkNewAccount(user, 'fare_card');
  await backend.linkNewAccount(user, 'fare_card');
  return user;
}

async function createUserWithPayments(backend: TemporaryBackend): Promise<BackendUser> {
  const user = await backend.signIn();
  const account = await backend.linkNewAccount(user, 'toll');
  const topUp = { kind: 'topup', refId: account.id, amountFils: 20_000 } as const;
  const donation = { kind: 'donation', refId: 'charity_b', amountFils: 2500 } as const;
  await payThroughApi(backend, user, { items: [topUp, donation] });
  await payThroughApi(backend, user, { items: [donation], cardNumber: TEST_CARD_NUMBERS.declined });
  await payThroughApi(backend, user, { items: [donation] });
  await backend.setFault('toll', 'reject_credit');
  await payThroughApi(backend, user, { items: [topUp] });
  await backend.clearFaults();
  return user;
}

async function payDonation(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await fillField(page, t('common.amount'), '25');
  await pressButton(page, t('donations.donate'));
  await payByCard(context, 2500);
}

const scenes: Scene[] = [
  {
    name: 'top-up',
    route: '/top-ups/fare_card',
    user: RESIDENT,
    interact: ({ page }) => page.getByRole('radio').nth(1).click(),
  },
  {
    name: 'top-up-invalid',
    route: '/top-ups/toll',
    user: RESIDENT,
    async interact({ page, t }) {
      await fillField(page, t('common.amount'), '75');
      await pressButton(page, t('topUps.topUp'));
    },
  },
  {
    name: 'top-up-receipt',
    route: '/top-ups/fare_card',
    user: createUserWithFareCards,
    async interact(context) {
      const { page, t } = context;
      await fillField(page, t('common.amount'), '35');
      await pressButton(page, t('topUps.topUp'));
      await payByCard(context, 3500);
      await page.getByText(t('payments.receipt.number')).waitFor();
    },
  },
  { name: 'donation', route: '/donations/charity_a', user: RESIDENT },
  {
    name: 'confirming',
    route: '/donations/charity_a',
    user: RESIDENT,
    prepare: ({ page }) => page.route(`${PREVIEW_API_URL}/payments{,/*}`, (route) => route.abort()),
    async interact(context) {
      await payDonation(context);
      await context.page.getByText(context.t('payments.connectionLost')).waitFor();
    },
  },
  {
    name: 'not-received',
    route: '/donations/charity_a',
    user: RESIDENT,
    prepare: ({ page }) => page.route(`${PREVIEW_API_URL}/payments`, (route) => route.abort()),
    async interact(context) {
      await payDonation(context);
      await context.page.getByText(context.t('payments.notReceived')).waitFor();
    },
  },
  {
    name: 'refunded',
    route: '/payments',
    user: createUserWithPayments,
    interact: ({ page, t }) => pressButton(page, t('payments.history.statuses.refunded')),
  },
  { name: 'history', route: '/payments', user: createUserWithPayments },
];

export default scenes;
