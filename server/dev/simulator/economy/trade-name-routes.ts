import {
  quoteTradeName,
  tradeNameStatusChanged,
} from '../../../src/modules/trade-names/gateway.js';
import { getTradeNameKey } from '../../../src/modules/trade-names/normalize-request.js';
import { TRADE_NAME_SERVICE } from '../../../src/modules/trade-names/schemas.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import { registerQuotedService } from '../payments/quotes.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { TRADE_ACTIVITIES } from './activity-fixtures.js';
import {
  findWordRejection,
  HOLD_DAY_COUNT,
  NAME_TAKEN_REASON,
  REGISTERED_NAMES,
  RESERVATION_FEE_FILS,
} from './trade-name-rules.js';

const FIRST_RESERVATION_NUMBER = 604_101;
const NAME_FIELDS = ['nameAr', 'nameEn'] as const;
const REGISTERED_NAME_KEYS = new Set(REGISTERED_NAMES.map(getTradeNameKey));

interface Reservation {
  nameKeys: string[];
  expiry: string;
  isRejected: boolean;
}

const tradeNameRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const reservations = simulator.getTable<Reservation>('trade_name_reservations');

  function isNameTaken(name: string): boolean {
    const nameKey = getTradeNameKey(name);
    const today = simulator.getToday();
    const isReserved = reservations
      .listRows()
      .some((row) => !row.isRejected && row.expiry >= today && row.nameKeys.includes(nameKey));
    return isReserved || REGISTERED_NAME_KEYS.has(nameKey);
  }

  const issueQuote = registerQuotedService<string[]>(simulator, {
    ...TRADE_NAME_SERVICE,
    findFailure: (names) => (names.some(isNameTaken) ? 'item_unavailable' : null),
    applyCredit(names) {
      const number = `TN-${FIRST_RESERVATION_NUMBER + reservations.size}`;
      const expiry = addDaysToDate(simulator.getToday(), HOLD_DAY_COUNT);
      reservations.set(number, { nameKeys: names.map(getTradeNameKey), expiry, isRejected: false });
      return { confirmationNumber: number, expiryDate: expiry };
    },
  });

  simulator.implementOperation(quoteTradeName, (request) => {
    const activity = TRADE_ACTIVITIES.find(({ code }) => code === request.activityCode);
    if (!activity) {
      return { activity: null, rejections: [], quote: null, holdDayCount: HOLD_DAY_COUNT };
    }
    const rejections = NAME_FIELDS.flatMap((field) => {
      const name = request[field];
      const reason = isNameTaken(name) ? NAME_TAKEN_REASON : findWordRejection(name, activity);
      return reason ? { field, reason } : [];
    });
    const names = [request.nameAr, request.nameEn];
    const quote = rejections.length === 0 ? issueQuote(names, RESERVATION_FEE_FILS) : null;
    return { activity, rejections, quote, holdDayCount: HOLD_DAY_COUNT };
  });

  simulator.events.onPublish(tradeNameStatusChanged, ({ number, status }) => {
    const reservation = reservations.get(number);
    if (reservation) {
      reservations.set(number, { ...reservation, isRejected: status === 'rejected' });
    }
  });
};

export default tradeNameRoutes;
