import type { AgencyGateway } from '../../gateway/agency-gateway.js';
import { cancelPayment, chargePayment, type Charge, type ChargeResult } from './gateway.js';

/** Both calls reject with `agency_unavailable` when the result is unknown. */
export interface PaymentGateway {
  isAvailable(): boolean;
  chargePayment(charge: Charge): Promise<ChargeResult>;
  cancelPayment(paymentId: string): Promise<ChargeResult>;
}

export function createHttpPaymentGateway(agencyGateway: AgencyGateway): PaymentGateway {
  return {
    isAvailable: () => !agencyGateway.isCircuitOpen('payments'),
    chargePayment: (charge) => agencyGateway.call(chargePayment, charge),
    cancelPayment: (paymentId) => agencyGateway.call(cancelPayment, { paymentId }),
  };
}
