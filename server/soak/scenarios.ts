import { randomUUID } from 'node:crypto';

/** A user who is ready to pay the scenario's payables. */
export interface Payer {
  /** Uses a seeded test card, and a new id unless `id` is given. */
  pay(id?: string): Promise<void>;
  refreshBills(): Promise<void>;
}

export interface Scenario {
  name: string;
  /** How many items each of its payments has. */
  payableCount: number;
  /** Each call of `createPayer` gives another user for the same payables. */
  run(createPayer: () => Promise<Payer>): Promise<unknown>;
}

async function raceTwoUsers(createPayer: () => Promise<Payer>): Promise<void> {
  const payers = [await createPayer(), await createPayer()];
  await Promise.all(payers.map((payer) => payer.pay()));
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'one id, sent in parallel and again later',
    payableCount: 1,
    async run(createPayer) {
      const payer = await createPayer();
      const id = randomUUID();
      await Promise.all([payer.pay(id), payer.pay(id)]);
      await payer.pay(id);
    },
  },
  {
    name: 'different ids, in parallel',
    payableCount: 1,
    async run(createPayer) {
      const payer = await createPayer();
      await Promise.all([payer.pay(), payer.pay(), payer.pay()]);
    },
  },
  {
    name: 'different ids, in sequence, each racing a bill refresh',
    payableCount: 1,
    async run(createPayer) {
      const payer = await createPayer();
      for (let paymentIndex = 0; paymentIndex < 3; paymentIndex++) {
        await Promise.all([payer.pay(), payer.refreshBills().then(payer.refreshBills)]);
      }
    },
  },
  { name: 'two users', payableCount: 1, run: raceTwoUsers },
  { name: 'two users, with two items in opposite orders', payableCount: 2, run: raceTwoUsers },
];
