import { fillField, pressButton, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'start', route: '/shipments' },
  { name: 'timeline', route: '/shipments?number=RB123456785GB' },
  { name: 'check-digit', route: '/shipments?number=RB123456786US' },
  {
    name: 'rates',
    route: '/shipping-rates',
    async interact({ page, t }) {
      await page.getByLabel(t('shipments.origin'), { exact: true }).selectOption('AE-DU');
      await page.getByLabel(t('shipments.destination'), { exact: true }).selectOption('IN');
      await fillField(page, t('shipments.weight'), '1.5');
      await pressButton(page, t('shipments.showPrices'));
      await page.getByText(t('shipments.prices'), { exact: true }).waitFor();
    },
  },
];

export default scenes;
