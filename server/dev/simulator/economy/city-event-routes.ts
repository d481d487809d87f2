import { listCityEvents } from '../../../src/modules/events/gateway.js';
import { addDaysToDate, getMonthOfDate } from '../../../src/utils/city-date.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { EVENT_FIXTURES } from './city-event-fixtures.js';

const cityEventRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listCityEvents, ({ month }) => {
    const events = EVENT_FIXTURES.map(({ daysUntilStart, dayCount, ...event }) => {
      const startDate = addDaysToDate(simulator.getToday(), daysUntilStart);
      return { ...event, startDate, endDate: addDaysToDate(startDate, dayCount - 1) };
    });
    return {
      items: events.filter(
        ({ startDate, endDate }) =>
          getMonthOfDate(startDate) <= month && month <= getMonthOfDate(endDate),
      ),
    };
  });
};

export default cityEventRoutes;
