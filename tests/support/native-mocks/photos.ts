/** An orange square of 8 pixels. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAB//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALwAHkJ//9k=';

const INITIAL_STATE = {
  isCameraGranted: true,
  /** The result of converting the picked file. With null, the file cannot be decoded. */
  convertedBase64: JPEG_BASE64 as string | null,
};

export const mockPhotos = {
  ...INITIAL_STATE,
  resize: jest.fn(),
  saveAsync: jest.fn(async () => ({ base64: mockPhotos.convertedBase64 })),
};

jest.mock('expo-image-picker', () => {
  const asset = { uri: 'file:///IMG_1.jpg', mimeType: 'image/heic', width: 0, height: 0 };
  const launchPicker = async () => ({ canceled: false, assets: [asset] });
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockPhotos.isCameraGranted }),
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
  };
});

jest.mock('expo-image-manipulator', () => {
  async function renderAsync() {
    if (mockPhotos.convertedBase64 === null) {
      throw new Error('Could not load the image');
    }
    return { width: 3024, height: 4032, saveAsync: mockPhotos.saveAsync, release: jest.fn() };
  }
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => ({ resize: mockPhotos.resize, renderAsync, release: jest.fn() }),
    },
  };
});

beforeEach(() => {
  Object.assign(mockPhotos, INITIAL_STATE);
});
