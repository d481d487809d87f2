import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { fillField, pressButton, type SceneContext } from './scene';

/** Fills the open card sheet and presses Pay. */
export async function payByCard(
  { page, t }: SceneContext,
  totalFils: number,
  cardNumber = TEST_CARD_NUMBERS.succeeds,
): Promise<void> {
  await fillField(page, t('payments.card.number'), cardNumber);
  await fillField(page, t('common.expiryDate'), '1239');
  await fillField(page, t('payments.card.cvc'), '123');
  await pressButton(page, t('payments.pay', { totalFils }));
}
