import {
  cancelPayment,
  chargePayment,
  type ChargeResult,
} from '../../../src/modules/payments/gateway.js';
import { TEST_CARD_NUMBERS } from '../../test-cards.js';
import { NO_RESPONSE } from '../faults.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { processCharge } from './process-charge.js';

export interface CardCharge {
  paymentId: string;
  totalFils: number;
  status: ChargeResult['status'];
}

const CANCELLED_RESULT: ChargeResult = {
  status: 'cancelled',
  failureCode: 'not_processed',
  processorRef: null,
  creditResults: [],
};

const paymentRoutes: SimulatorRoutes = async (server, { simulator }) => {
  const results = simulator.getTable<ChargeResult>('payment_results');
  const cardCharges = simulator.getTable<CardCharge>('card_charges');

  simulator.implementOperation(chargePayment, (charge) => {
    const { paymentId, card, credits } = charge;
    const existingResult = results.get(paymentId);
    if (existingResult) {
      return existingResult;
    }
    const result = processCharge(simulator, charge);
    results.set(paymentId, result);
    if (result.processorRef) {
      const totalFils = credits.reduce((sum, credit) => sum + credit.amountFils, 0);
      cardCharges.set(result.processorRef, { paymentId, totalFils, status: result.status });
    }
    return card.number === TEST_CARD_NUMBERS.responseTimesOut ? NO_RESPONSE : result;
  });

  simulator.implementOperation(cancelPayment, ({ paymentId }) => {
    const result = results.get(paymentId) ?? CANCELLED_RESULT;
    results.set(paymentId, result);
    return result;
  });

  server.get('/control/charges', async () => ({ items: cardCharges.listRows() }));
};

export default paymentRoutes;
