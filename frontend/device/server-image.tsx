import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { serverOrigin } from './server-address';

export interface ServerImageProps {
  /** From the server's root. */
  path: string;
  token: string;
}

/** Fills its parent with a picture that needs the session. It stays on disk for use offline. */
export function ServerImage({ path, token }: ServerImageProps) {
  const source = { uri: serverOrigin() + path, headers: { authorization: `Bearer ${token}` } };
  return <Image source={source} recyclingKey={path} style={StyleSheet.absoluteFill} />;
}

export const forgetServerImages = () => Image.clearDiskCache();
