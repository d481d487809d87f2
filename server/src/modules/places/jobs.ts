import type { FastifyPluginAsync } from 'fastify';
import type { Dependencies } from '../../dependencies.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { DAY_MS } from '../../utils/time.js';
import { listCityPlaces } from './gateway.js';
import { replacePlaces } from './repository.js';
import { PLACE_TYPES, type PlaceType } from './schemas.js';

/** A type whose list fails or is empty keeps its rows and fails the job, which is then retried. */
async function syncPlaces(
  { agencyGateway, database }: Dependencies,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const failedTypes: PlaceType[] = [];
  for (const type of PLACE_TYPES) {
    if (shutdownSignal.aborted) {
      return;
    }
    const response = await catchUnavailable(agencyGateway.call(listCityPlaces, { type }));
    if (response && response.items.length > 0) {
      await replacePlaces(database, type, response.items);
    } else {
      failedTypes.push(type);
    }
  }
  if (failedTypes.length > 0) {
    throw new Error(`The gateway returned no places of type ${failedTypes.join(', ')}`);
  }
}

const placeJobs: FastifyPluginAsync = async (app) => {
  app.jobs.add({
    name: 'sync-places',
    scope: 'cluster',
    intervalMs: DAY_MS,
    run: (shutdownSignal) => syncPlaces(app.dependencies, shutdownSignal),
  });
};

export default placeJobs;
