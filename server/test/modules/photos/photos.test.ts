import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_PHOTOS_PER_USER } from '../../../src/modules/photos/repository.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { createFeedbackInput, createImage, uploadPhoto } from '../../support/submissions.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.signIn();
});

function downloadPhoto(id: string, { token } = user) {
  return server.app.inject({ url: `/photos/${id}`, headers: { authorization: `Bearer ${token}` } });
}

async function readStoredMetadata(image: sharp.Sharp) {
  const { id } = (await uploadPhoto(server, user, await image.toBuffer())).body;
  return sharp((await downloadPhoto(id)).rawPayload).metadata();
}

describe('POST /photos', () => {
  it('applies the EXIF rotation', async () => {
    const metadata = await readStoredMetadata(createImage(40, 20).withMetadata({ orientation: 6 }));

    expect([metadata.width, metadata.height, metadata.orientation]).toEqual([20, 40, undefined]);
  });

  it('strips GPS tags', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: '25/1 11/1 50/1' } });

    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  it('reduces a large photo to 1600 pixels', async () => {
    const metadata = await readStoredMetadata(createImage(3200, 800));

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 400 });
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a HEIF image', () => createImage().heif({ compression: 'av1' }).toBuffer()],
    ['a truncated JPEG', async () => (await createImage(800, 800).toBuffer()).subarray(0, 1000)],
  ])('rejects %s sent as image/jpeg', async (_description, createPayload) => {
    const response = await uploadPhoto(server, user, await createPayload());

    expect(response.body).toMatchObject({ status: 422, code: 'photo_invalid' });
  });

  it('rejects a request without a body', async () => {
    expect((await user.post('/photos')).body.code).toBe('photo_invalid');
  });

  it('rejects another media type', async () => {
    expect((await user.post('/photos', { uri: 'photo.jpg' })).status).toBe(415);
  });

  it('rejects a body above 10 MB', async () => {
    expect((await uploadPhoto(server, user, Buffer.alloc(10 * 1024 * 1024 + 1))).status).toBe(413);
  });

  it('rejects an image above 50 megapixels', async () => {
    const response = await uploadPhoto(server, user, await createImage(10_000, 5001).toBuffer());

    expect(response.body).toMatchObject({ status: 413, code: 'photo_too_large' });
  });

  it('gives parallel uploads of one image the same id', async () => {
    const [first, second] = await Promise.all([1, 2].map(() => uploadPhoto(server, user)));

    expect(second).toEqual({ status: 201, body: { id: first.body.id } });
  });

  it('refuses a photo above the limit per user', async () => {
    const rows = Array.from({ length: MAX_PHOTOS_PER_USER }, () => ({
      id: randomUUID(),
      userId: user.id,
      content: Buffer.alloc(1),
      isAttached: true,
      uploadedAt: server.clock.now(),
    }));
    await server.database.insertInto('photos').values(rows).execute();

    expect((await uploadPhoto(server, user)).body.code).toBe('photo_limit_reached');
  });
});

describe('GET /photos/{id}', () => {
  it("answers 404 for another user's photo", async () => {
    const { id } = (await uploadPhoto(server, user)).body;

    expect((await downloadPhoto(id, await server.signIn())).statusCode).toBe(404);
  });
});

describe('photoId of a submission', () => {
  it('attaches a photo of the largest stored size', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 } as const;
    const noise = sharp(randomBytes(1600 * 1600 * 3), { raw }).jpeg();
    const photoId = (await uploadPhoto(server, user, await noise.toBuffer())).body.id;

    const response = await user.post('/feedback', createFeedbackInput({ photoId }));

    expect(response).toMatchObject({ status: 201, body: { photoId } });
  });

  it("answers 404 for another user's photo", async () => {
    const photoId = (await uploadPhoto(server, await server.signIn())).body.id;

    expect((await user.post('/feedback', createFeedbackInput({ photoId }))).status).toBe(404);
  });
});

describe('delete-expired-rows', () => {
  it.each([
    [DAY_MS, 200],
    [DAY_MS + 1, 404],
  ])('leaves an unattached photo aged %i ms with status %i', async (ageMs, expectedStatus) => {
    const { id } = (await uploadPhoto(server, user)).body;
    server.clock.advance(ageMs);

    await server.app.jobs.runOnce('delete-expired-rows');

    expect((await downloadPhoto(id)).statusCode).toBe(expectedStatus);
  });

  it('keeps an attached photo', async () => {
    const photoId = (await uploadPhoto(server, user)).body.id;
    await user.post('/feedback', createFeedbackInput({ photoId }));
    server.clock.advance(2 * DAY_MS);

    await server.app.jobs.runOnce('delete-expired-rows');

    expect((await downloadPhoto(photoId)).statusCode).toBe(200);
  });
});
