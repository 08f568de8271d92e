import { SECOND } from '@shared-recipe-shopping/core';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { serverOrigin } from './server-address';

const LONGEST_WAIT = 30 * SECOND;

export interface ServerImageProps {
  /** From the server's root. */
  path: string;
  token: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent with a picture that needs the session. It is tried until it loads, and then stays on disk. */
export function ServerImage({ path, token, fit }: ServerImageProps) {
  const [{ attempt, hasFailed }, setLoad] = useState({ attempt: 0, hasFailed: false });
  useEffect(() => {
    if (!hasFailed) return;
    const wait = Math.min(2 ** attempt * SECOND, LONGEST_WAIT);
    const retry = setTimeout(() => setLoad({ attempt: attempt + 1, hasFailed: false }), wait);
    return () => clearTimeout(retry);
  }, [attempt, hasFailed]);

  const source = { uri: serverOrigin() + path, headers: { authorization: `Bearer ${token}` } };
  return (
    <Image
      key={attempt}
      source={source}
      contentFit={fit}
      onError={() => setLoad({ attempt, hasFailed: true })}
      recyclingKey={path}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const forgetServerImages = () => Image.clearDiskCache();
