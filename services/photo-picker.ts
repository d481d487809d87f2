import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** Keeps a draft's photo far below the 2 MB that Android's AsyncStorage can read back. */
const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'library';
export type PhotoFailure = 'camera_denied' | 'camera_failed' | 'unreadable';

/** Both properties are absent when the user cancels. */
interface PhotoResult {
  photoBase64?: string;
  failure?: PhotoFailure;
}

async function convertToJpeg(uri: string): Promise<PhotoResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height are 0 when the system does not provide them.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
    const { base64 } = await image.saveAsync(options);
    image.release();
    return { photoBase64: base64 };
  } catch {
    return { failure: 'unreadable' };
  } finally {
    context.release();
  }
}

/** Returns a resized JPEG, whatever the original's format. The system's library needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { failure: 'camera_denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? await convertToJpeg(asset.uri) : {};
  } catch {
    return { failure: source === 'camera' ? 'camera_failed' : 'unreadable' };
  }
}
