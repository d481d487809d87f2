import { fillField, NATIONAL, pressButton, RESIDENT, type Scene } from '../scene';

const scenes: Scene[] = [
  { name: 'unverified', route: '/categories/housing', user: (backend) => backend.signIn() },
  { name: 'tenancy', route: '/tenancy', user: RESIDENT },
  { name: 'applications', route: '/housing-applications', user: NATIONAL },
  {
    name: 'rent-calculator',
    route: '/rent-calculator?rentFils=7000000',
    async interact({ page, t }) {
      await fillField(page, t('calculators.rent.averageRent'), '100,000');
      await pressButton(page, t('calculators.calculate'));
    },
  },
  {
    name: 'rent-errors',
    route: '/rent-calculator',
    interact: ({ page, t }) => pressButton(page, t('calculators.calculate')),
  },
  {
    name: 'loan-calculator',
    route: '/loan-calculator',
    user: NATIONAL,
    async interact({ page, t }) {
      await fillField(page, t('calculators.loan.principal'), '1,000,000');
      await pressButton(page, t('calculators.calculate'));
    },
  },
];

export default scenes;
