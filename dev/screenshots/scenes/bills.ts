import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { addDaysToDate, getCityDate } from '@/utils/city-date';
import type { BackendUser, TemporaryBackend } from '../../backend/temporary-backend';
import { payByCard } from '../payment-steps';
import {
  disconnectNetwork,
  fillField,
  pressButton,
  RESIDENT,
  type Scene,
  type SceneContext,
} from '../scene';

const TOTAL_FILS = 71_240;

async function createUserWithBills(backend: TemporaryBackend): Promise<BackendUser> {
  const user = await backend.signIn();
  const dueDate = addDaysToDate(getCityDate(Date.now()), 12);
  await backend.linkNewAccount(user, 'electricity_water', [{ amountDueFils: 61_240, dueDate }]);
  await backend.linkNewAccount(user, 'federal_utility', [{ amountDueFils: 30_000, dueDate }]);
  return user;
}

async function selectBills({ page, t }: SceneContext): Promise<void> {
  await page.getByRole('checkbox', { name: t('agencies.electricity_water') }).click();
  await page.getByRole('checkbox', { name: t('agencies.federal_utility') }).click();
  await fillField(page, t('bills.amountToPay'), '100.00');
}

function createPaymentScene(
  name: string,
  cardNumber: string,
  getExpectedText: (context: SceneContext) => string,
): Scene {
  return {
    name,
    route: '/bills',
    user: createUserWithBills,
    async interact(context) {
      await selectBills(context);
      await pressButton(context.page, context.t('bills.pay', { count: 2, totalFils: TOTAL_FILS }));
      await payByCard(context, TOTAL_FILS, cardNumber);
      await context.page.getByText(getExpectedText(context)).waitFor();
    },
  };
}

const scenes: Scene[] = [
  { name: 'selected', route: '/bills', user: RESIDENT, interact: selectBills },
  { name: 'empty', route: '/bills', user: (backend) => backend.signIn() },
  {
    name: 'offline',
    route: '/bills/municipality',
    user: RESIDENT,
    interact: ({ page }) => disconnectNetwork(page),
  },
  {
    name: 'outage',
    route: '/bills',
    async user(backend) {
      const user = await createUserWithBills(backend);
      await backend.setFault('federal_utility', 'unavailable');
      return user;
    },
  },
  createPaymentScene('declined', TEST_CARD_NUMBERS.declined, ({ t }) =>
    t('payments.failures.card_declined'),
  ),
  createPaymentScene('receipt', TEST_CARD_NUMBERS.succeeds, ({ t }) =>
    t('payments.receipt.number'),
  ),
];

export default scenes;
