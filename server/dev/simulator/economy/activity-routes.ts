import { matchesSearchQuery } from '../../../src/input/search-text.js';
import { normalizeCode } from '../../../src/input/identifiers.js';
import { searchTradeActivities } from '../../../src/modules/trade-activities/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { TRADE_ACTIVITIES } from './activity-fixtures.js';

const activityRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(searchTradeActivities, ({ query = '' }) => ({
    items: TRADE_ACTIVITIES.filter(
      ({ code, name, sector }) =>
        code.startsWith(normalizeCode(query)) || matchesSearchQuery(query, [name, sector]),
    ),
  }));
};

export default activityRoutes;
