import type { Shipment } from '../../../src/modules/shipments/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { addDaysToDate, getCityInstant } from '../../../src/utils/city-date.js';

const DUBAI = { ar: 'دبي', en: 'Dubai' };

const STEPS = {
  accepted: { ar: 'استُلمت من المرسل', en: 'Received from the sender' },
  dispatched: { ar: 'غادرت مركز الفرز', en: 'Left the sorting centre' },
  arrived: { ar: 'وصلت إلى مركز الفرز', en: 'Arrived at the sorting centre' },
  inspected: { ar: 'بانتظار التفتيش الجمركي', en: 'Waiting for customs inspection' },
  cleared: { ar: 'اكتمل التخليص الجمركي', en: 'Cleared by customs' },
  loaded: { ar: 'مع مندوب التوصيل', en: 'With the courier' },
  delivered: { ar: 'سُلّمت إلى المستلم', en: 'Handed to the recipient' },
};
type Step = keyof typeof STEPS;

const ORIGIN_STEPS: Step[] = ['accepted', 'dispatched'];
const STEP_TIMES = ['11:20', '19:05', '06:40', '13:15', '08:30', '10:55'];

interface ShipmentFixture {
  status: Shipment['status'];
  origin: LocalizedText;
  /** The steps after ORIGIN_STEPS, oldest first. */
  destinationSteps: Step[];
}

const FIXTURE_BY_TRACKING_NUMBER: Record<string, ShipmentFixture> = {
  RB123456785GB: {
    status: 'out_for_delivery',
    origin: { ar: 'لندن', en: 'London' },
    destinationSteps: ['arrived', 'cleared', 'loaded'],
  },
  EE473124829AE: {
    status: 'delivered',
    origin: { ar: 'أبوظبي', en: 'Abu Dhabi' },
    destinationSteps: ['arrived', 'loaded', 'delivered'],
  },
  CP876543216IN: {
    status: 'held_at_customs',
    origin: { ar: 'مومباي', en: 'Mumbai' },
    destinationSteps: ['arrived', 'inspected'],
  },
  RR200000006EG: {
    status: 'in_transit',
    origin: { ar: 'القاهرة', en: 'Cairo' },
    destinationSteps: [],
  },
};

/** A fixture has one event a day, and the last was the day before `today`. */
export function findShipmentFixture(trackingNumber: string, today: string): Shipment | null {
  const fixture = FIXTURE_BY_TRACKING_NUMBER[trackingNumber];
  if (!fixture) {
    return null;
  }
  const { status, origin, destinationSteps } = fixture;
  const steps = [...ORIGIN_STEPS, ...destinationSteps];
  const events = steps.map((step, index) => {
    const date = addDaysToDate(today, index - steps.length);
    return {
      occurredAt: getCityInstant(date, STEP_TIMES[index]).toISOString(),
      description: STEPS[step],
      location: ORIGIN_STEPS.includes(step) ? origin : DUBAI,
    };
  });
  return { trackingNumber, status, origin, destination: DUBAI, events: events.toReversed() };
}
