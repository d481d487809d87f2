import { createVehicleOwner } from '../../backend/vehicles';
import { payByCard } from '../payment-steps';
import { fillField, pressButton, RESIDENT, type Scene, type SceneContext } from '../scene';

const ONE_HOUR_FILS = 500;

async function openPrices({ page, t }: SceneContext, zone: string): Promise<void> {
  await page.getByRole('radio').first().click();
  await fillField(page, t('parking.zoneCode'), zone);
  await pressButton(page, t('parking.chooseDuration'));
  await page.getByRole('button', { name: t('common.close') }).waitFor();
}

const scenes: Scene[] = [
  {
    name: 'prices',
    route: '/parking',
    user: RESIDENT,
    interact: (context) => openPrices(context, '373B'),
  },
  {
    name: 'active',
    route: '/parking',
    user: createVehicleOwner,
    async interact(context) {
      const { page, t } = context;
      await openPrices(context, '118MS');
      await pressButton(page, t('parking.checkout', { amountFils: ONE_HOUR_FILS }));
      await payByCard(context, ONE_HOUR_FILS);
      await page.getByRole('button', { name: t('common.done'), exact: true }).click();
      await page.getByRole('timer').waitFor();
    },
  },
];

export default scenes;
