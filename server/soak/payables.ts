import { TRADE_ACTIVITIES } from '../dev/simulator/economy/activity-fixtures.js';
import { createLicence } from '../dev/simulator/economy/licences.js';
import { issueFine } from '../dev/simulator/police/fines.js';
import { createProviderAccount } from '../dev/simulator/providers/accounts.js';
import { createRandomDigits, getSeededInteger, getSeededItem } from '../dev/simulator/random.js';
import type { Simulator } from '../dev/simulator/simulator.js';
import { registerVehicle } from '../dev/simulator/transport/vehicles.js';
import type { Bill, BillList } from '../src/modules/bills/schemas.js';
import { FOUNDATION_IDS } from '../src/modules/donations/gateway.js';
import type { RequestedItem } from '../src/modules/payments/schemas.js';
import type { Quote } from '../src/modules/quotes/schemas.js';
import { BILL_PROVIDERS, TOP_UP_PROVIDERS, type Provider } from '../src/schemas/agencies.js';
import type { SoakUser } from './soak-user.js';

/** A zone without free hours, so that a run can pay for parking at any time. */
const PARKING_ZONE = '118MS';

/** Something that an agency takes payments for. */
export interface Payable {
  /** How many payments settle it, or null when it is not a debt. */
  maxChargeCount: number | null;
  /** Makes the requests that the app makes before its Payment screen. */
  prepareItem(user: SoakUser): Promise<RequestedItem>;
}

type PayableFactory = (simulator: Simulator, seed: string) => Payable;

interface CreatedRecord {
  id: string;
}

function createQuoteItem({ kind, id, amountFils }: Quote): RequestedItem {
  return { kind, refId: id, amountFils };
}

function createQuotedPayable(requestQuote: (user: SoakUser) => Promise<Quote>): Payable {
  return { maxChargeCount: 1, prepareItem: (user) => requestQuote(user).then(createQuoteItem) };
}

function createBill(
  simulator: Simulator,
  seed: string,
  provider: Provider,
  partCount: number,
): Payable {
  const amountFils = getSeededInteger(`${seed}:amount`, 100, 100_000);
  const bill = { amountDueFils: partCount * amountFils, dueDate: simulator.getToday() };
  const accountNumber = createProviderAccount(simulator, provider, [bill]);
  return {
    maxChargeCount: partCount,
    async prepareItem(user) {
      await user.callApi('/linked-accounts', { provider, accountNumber });
      const { items } = await user.callApi<BillList>('/bills');
      const { id } = items.find((item) => item.accountNumber === accountNumber) as Bill;
      return { kind: 'bill', refId: id, amountFils };
    },
  };
}

export const PAYABLE_FACTORIES = {
  bill: (simulator, seed) => createBill(simulator, seed, getSeededItem(seed, BILL_PROVIDERS), 1),

  partial_bill: (simulator, seed) => createBill(simulator, seed, 'federal_utility', 2),

  fine(simulator, seed): Payable {
    const amountFils = 10_000 * getSeededInteger(seed, 1, 30);
    const { plate } = issueFine(simulator, registerVehicle(simulator), amountFils);
    return {
      maxChargeCount: 1,
      async prepareItem(user) {
        const { items } = await user.callApi<{ items: [CreatedRecord] }>(`/fines?plate=${plate}`);
        return { kind: 'fine', refId: items[0].id, amountFils };
      },
    };
  },

  topup(simulator, seed): Payable {
    const provider = getSeededItem(seed, TOP_UP_PROVIDERS);
    const account = { provider, accountNumber: createProviderAccount(simulator, provider, []) };
    return {
      maxChargeCount: null,
      async prepareItem(user) {
        const { id } = await user.callApi<CreatedRecord>('/linked-accounts', account);
        return { kind: 'topup', refId: id, amountFils: 40_000 };
      },
    };
  },

  donation: (_simulator, seed) => ({
    maxChargeCount: null,
    prepareItem: async () => ({
      kind: 'donation',
      refId: getSeededItem(seed, FOUNDATION_IDS),
      amountFils: getSeededInteger(`${seed}:amount`, 100, 100_000),
    }),
  }),

  parking(simulator): Payable {
    const request = { plate: registerVehicle(simulator).plate, zone: PARKING_ZONE, minutes: 60 };
    return createQuotedPayable((user) => user.callApi('/parking/quotes', request));
  },

  vehicle_renewal(simulator): Payable {
    const vehicle = registerVehicle(simulator);
    return createQuotedPayable(async (user) => {
      const { id } = await user.callApi<CreatedRecord>('/vehicles', vehicle);
      return user.callApi(`/vehicles/${id}/renewal-quotes`, {});
    });
  },

  licence_renewal(simulator): Payable {
    const { number } = createLicence(simulator);
    return createQuotedPayable((user) => user.callApi('/licences/renewal-quotes', { number }));
  },

  trade_name(_simulator, seed): Payable {
    const suffix = createRandomDigits(16);
    const activityCode = getSeededItem(seed, TRADE_ACTIVITIES).code;
    const request = { nameAr: `نجمة ${suffix}`, nameEn: `Najma ${suffix}`, activityCode };
    return createQuotedPayable(
      async (user) => (await user.callApi<{ quote: Quote }>('/trade-names/checks', request)).quote,
    );
  },
} satisfies Record<string, PayableFactory>;

export type PayableType = keyof typeof PAYABLE_FACTORIES;

export const PAYABLE_TYPES = Object.keys(PAYABLE_FACTORIES) as PayableType[];
