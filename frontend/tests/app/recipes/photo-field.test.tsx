import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { PhotoField } from '@/features/photos/PhotoField';
import { SignedInContext } from '@/sync/hooks';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('@/modules/jpeg-on-white', () => ({
  JpegOnWhiteModule: jest.requireActual('react-native').Platform.select({
    android: { encode: async ({ width }, quality) => `on white ${width} at ${quality}` },
  }),
}));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('@/device/server-address', () => ({ serverOrigin: () => 'https://home.example' }));

/** Like the real one, it keeps the proportions and also enlarges. Its "bytes" say what was saved. */
function pictureOf(width, height) {
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    release() {},
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return {
        ...size,
        release() {},
        saveAsync: async ({ format }) => ({ base64: `${format} ${size.width}x${size.height}` }),
      };
    },
  });
}

const [onChange, onBusy] = [jest.fn(), jest.fn()];
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const show = (photo = {}) =>
  renderAsync(
    <SignedInContext value={{ token: 'secret' }}>
      <PhotoField photo={photo} onChange={onChange} onBusy={onBusy} />
    </SignedInContext>,
  );

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // The picker's own idea of the size is not to be trusted.
  for (const launch of [launchCameraAsync, launchImageLibraryAsync])
    launch.mockResolvedValue({
      assets: [{ uri: 'file:///picked.jpg', mimeType: 'image/jpeg', width: 0, height: 0 }],
    });
  pictureOf(4032, 3024);
});

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [1601, 1601, '1600x1600'],
  [1600, 900, '1600x900'],
  [640, 480, '640x480'],
])(
  'a library photo of %d by %d becomes a JPEG of %s, with no permission asked',
  async (width, height, size) => {
    pictureOf(width, height);
    await show();
    await press('Choose photo');
    expect(onChange.mock.calls).toEqual([[{ jpeg: `jpeg ${size}` }]]);
    expect(onBusy.mock.calls).toEqual([[true], [false]]);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('a denied camera is explained, leads to the settings, and works once it is allowed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await show();
  await press('Take photo');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/not allowed to use the camera/)).toBeTruthy();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Take photo');
  expect(onChange.mock.calls).toEqual([[{ jpeg: 'jpeg 1600x1200' }]]);
  expect(screen.queryByText(/not allowed to use the camera/)).toBeNull();
});

test('storage denied as the camera opens is explained in the same way', async () => {
  launchCameraAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  await show();
  await press('Take photo');
  expect(screen.getByText(/not allowed to use the camera/)).toBeTruthy();
});

test('cancelling changes nothing, and neither does a picture that cannot be read', async () => {
  await show({ jpeg: 'old' });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose photo');
  expect(screen.queryByText(/could not be opened/)).toBeNull();
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Not an image')),
  });
  await press('Choose photo');
  expect(screen.getByText(/could not be opened/)).toBeTruthy();
  expect(onChange).not.toHaveBeenCalled();
  expect(onBusy).toHaveBeenLastCalledWith(false);
});

test("the server's picture is read with the token in a header", async () => {
  await show({ url: '/api/recipes/cake/photo/abc' });
  expect(screen.UNSAFE_getByType('ExpoImage').props.source).toEqual({
    uri: 'https://home.example/api/recipes/cake/photo/abc?size=full',
    headers: { authorization: 'Bearer secret' },
  });
});

test('a picture that cannot be read is named as HEIC when it is one', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'blob:1', fileName: 'IMG_0001.HEIC' }] });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Not an image')),
  });
  await show();
  await press('Choose photo');
  expect(screen.getByText(/in the HEIC format/)).toBeTruthy();
});

test('a picture that may be transparent is laid on white by Android, where it would turn black', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///picked.png', mimeType: 'image/png' }],
  });
  await show();
  await press('Choose photo');
  const jpeg = Platform.OS === 'android' ? 'on white 1600 at 80' : 'jpeg 1600x1200';
  expect(onChange.mock.calls).toEqual([[{ jpeg }]]);
});

test('a picture that failed to load is asked for again, less and less often', async () => {
  await show({ url: '/api/recipes/cake/photo/abc' });
  jest.useFakeTimers();
  const image = () => screen.UNSAFE_getByType('ExpoImage');
  for (const wait of [1000, 2000, 4000]) {
    const failed = image();
    act(() => failed.props.onError());
    act(() => jest.advanceTimersByTime(wait - 1));
    expect(image() === failed).toBe(true);
    act(() => jest.advanceTimersByTime(1));
    expect(image() === failed).toBe(false);
  }
  jest.useRealTimers();
});
