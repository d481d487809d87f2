import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { CitySnapshot } from './city-snapshot.js';
import { Home } from './schemas.js';
import { getUserSummary, GUEST_SUMMARY } from './user-summary.js';

const homeRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { agencyGateway, clock, config } = app.dependencies;
  const snapshot = new CitySnapshot(app.dependencies);

  app.jobs.add({
    name: 'refresh-home-prayer-times',
    scope: 'replica',
    intervalMs: HOUR_MS,
    run: () => snapshot.refreshPrayerDays(),
  });
  app.jobs.add({
    name: 'refresh-home-weather',
    scope: 'replica',
    intervalMs: 10 * MINUTE_MS,
    run: () => snapshot.refreshWeather(),
  });

  app.get(
    '/home',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'getHome',
        tags: ['home'],
        summary: 'Get everything that Home shows, without calling an agency',
        response: { 200: Home },
      },
    },
    async ({ session }) => {
      const now = clock.now();
      return {
        ...(session ? await getUserSummary(app.dependencies, session.userId) : GUEST_SUMMARY),
        prayerDays: snapshot.listPrayerDays(now),
        weather: snapshot.getWeather(now),
        unavailableAgencies: agencyGateway.listUnavailableAgencies(),
        minimumAppVersion: config.MINIMUM_APP_VERSION,
      };
    },
  );
};

export default homeRoutes;
