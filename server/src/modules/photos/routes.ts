import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { createServiceUnavailableError } from '../../errors/unavailable.js';
import { getSession } from '../../plugins/authentication.js';
import { IdParams, Uuid } from '../../schemas/common.js';
import { RequestBudget } from '../../utils/request-budget.js';
import { getPhotoContent, storePhoto } from './repository.js';
import { sanitizePhoto } from './sanitize-photo.js';

const JPEG_MEDIA_TYPE = 'image/jpeg';
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_BUFFERED_UPLOAD_BYTES = 12 * 1024 * 1024;

/** It is undefined for a request without a body, for which Fastify runs no parser. */
const JpegBytes = Type.Unsafe<Buffer | undefined>({ contentMediaType: JPEG_MEDIA_TYPE });

const photoRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const uploadBudget = new RequestBudget(MAX_BUFFERED_UPLOAD_BYTES);

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(JPEG_MEDIA_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/photos',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      async onRequest({ headers }, reply) {
        const declaredBytes = Number(headers['content-length'] ?? MAX_UPLOAD_BYTES);
        if (!uploadBudget.tryReserve(reply.raw, Math.min(declaredBytes, MAX_UPLOAD_BYTES))) {
          throw createServiceUnavailableError(
            `Uploads in progress would exceed ${MAX_BUFFERED_UPLOAD_BYTES} bytes`,
          );
        }
      },
      config: {
        rateLimit: 'submission',
        errorCodes: ['photo_invalid', 'photo_too_large', 'photo_limit_reached'],
      },
      schema: {
        operationId: 'uploadPhoto',
        tags: ['photos'],
        summary: 'Upload a JPEG of up to 10 MB and 50 megapixels, or 4 if it is progressive',
        description:
          'The same image gets the same id. ' +
          'A photo that no submission attaches within a day is removed.',
        consumes: [JPEG_MEDIA_TYPE],
        body: JpegBytes,
        response: { 201: Type.Object({ id: Uuid }, { title: 'Photo' }) },
      },
    },
    async (request, reply) => {
      const content = await sanitizePhoto(request.body);
      const id = await storePhoto(app.dependencies, getSession(request).userId, content);
      return reply.code(201).send({ id });
    },
  );

  app.get(
    '/photos/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'getPhoto',
        tags: ['photos'],
        summary: "Get one of the user's photos",
        params: IdParams,
        response: { 200: { content: { [JPEG_MEDIA_TYPE]: { schema: JpegBytes } } } },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const id = request.params.id.toLowerCase();
      const content = await getPhotoContent(app.dependencies.database, userId, id);
      return reply.type(JPEG_MEDIA_TYPE).send(content);
    },
  );
};

export default photoRoutes;
