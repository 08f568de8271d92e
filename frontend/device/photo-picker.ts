import { LIMITS } from '@shared-recipe-shopping/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export class CameraDenied extends Error {}

async function toJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a sideways photo's size as stored; the rendered one is upright.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LIMITS.photoLongEdge) {
    context.resize({ [image.width >= image.height ? 'width' : 'height']: LIMITS.photoLongEdge });
    image.release();
    image = await context.renderAsync();
  }
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  image.release();
  context.release();
  return base64;
}

/** A JPEG in base64, or nothing if the user cancels. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource) {
  // A browser asks by itself, and opens its picker only straight from the tap.
  if (source === 'camera' && Platform.OS !== 'web' && !(await requestCameraPermissionsAsync()).granted)
    throw new CameraDenied();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
  return asset && toJpeg(asset.uri);
}
