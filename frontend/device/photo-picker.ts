import { LIMITS } from '@shared-recipe-shopping/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { JpegOnWhiteModule } from '@/modules/jpeg-on-white';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export class CameraDenied extends Error {}

/** Most browsers, and Android before 9, cannot open the format that iPhones take photos in. */
export const isHeic = ({ mimeType, fileName, uri }: ImagePickerAsset) =>
  [mimeType, fileName, uri].some((name) => /[./]hei[cf]$/i.test(name ?? ''));

/** An upright JPEG within the size limit, in base64. */
export async function toJpeg({ uri, mimeType }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a sideways photo's size as stored; the rendered one is upright.
  let image = await context.renderAsync();
  async function renderAgain() {
    image.release();
    image = await context.renderAsync();
  }
  if (Math.max(image.width, image.height) > LIMITS.photoLongEdge) {
    context.resize({ [image.width >= image.height ? 'width' : 'height']: LIMITS.photoLongEdge });
    await renderAgain();
  }
  // JPEG has no transparency, and browsers and Android would fill it with black. Only the web has `extent`.
  if (Platform.OS === 'web') {
    context.extent({ width: image.width, height: image.height, backgroundColor: 'white' });
    await renderAgain();
  }
  const base64 =
    JpegOnWhiteModule && mimeType !== 'image/jpeg'
      ? await JpegOnWhiteModule.encode(image, JPEG_QUALITY * 100)
      : (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })).base64;
  image.release();
  context.release();
  return base64;
}

/** The picture on the device, or nothing if the user cancels. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource) {
  // A browser asks by itself, and opens its picker only straight from the tap.
  if (source === 'camera' && Platform.OS !== 'web' && !(await requestCameraPermissionsAsync()).granted)
    throw new CameraDenied();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' }).catch((error) => {
    // Before Android 10 the camera also asks for storage as it opens.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraDenied() : error;
  });
  return assets?.[0];
}
