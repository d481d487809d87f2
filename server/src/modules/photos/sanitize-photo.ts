import { bulkhead } from 'cockatiel';
import sharp from 'sharp';
import { ApiError } from '../../errors/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;
/** A progressive JPEG cannot be decoded in strips, and takes up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 4_000_000;
const MAX_STORED_EDGE_PIXELS = 1600;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

// One decoder bounds memory, and leaves libuv's other threads to DNS look-ups.
const decoderLimit = bulkhead(1, Infinity);

function rejectInvalidPhoto(): never {
  throw new ApiError('photo_invalid', 'The body is not a complete JPEG image');
}

/** Re-encodes `upload` upright, at a bounded size and without metadata. */
export async function sanitizePhoto(upload: Buffer | undefined): Promise<Buffer> {
  // The signature keeps uploads away from sharp's other decoders, such as those of SVG and HEIF.
  if (!upload?.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectInvalidPhoto();
  }
  // Some cameras write harmless irregularities, which the default `failOn` level rejects.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });

  // This reads the header alone, so an oversized image is never decoded.
  const { width, height, isProgressive } = await image.metadata().catch(rejectInvalidPhoto);
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    throw new ApiError('photo_too_large', `${width}x${height} exceeds ${maxPixelCount} pixels`);
  }
  const pipeline = image
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg();
  return decoderLimit.execute(() => pipeline.toBuffer()).catch(rejectInvalidPhoto);
}
