import type { FastifyPluginAsync } from 'fastify';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';

const UNATTACHED_RETENTION_MS = DAY_MS;
const BATCH_SIZE = 200;

async function deleteUnattachedPhotos({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('photos')
    .where('isAttached', '=', false)
    .where('uploadedAt', '<', addMilliseconds(clock.now(), -UNATTACHED_RETENTION_MS))
    .limit(BATCH_SIZE)
    .execute();
}

const photoJobs: FastifyPluginAsync = async (app) => {
  app.jobs.add({
    name: 'delete-unattached-photos',
    scope: 'cluster',
    intervalMs: MINUTE_MS,
    run: () => deleteUnattachedPhotos(app.dependencies),
  });
};

export default photoJobs;
