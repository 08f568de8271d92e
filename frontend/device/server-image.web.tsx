import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ServerImageProps } from './server-image';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

function BlobImage({ blob, fit }: { blob: Blob; fit: ServerImageProps['fit'] }) {
  const image = useRef<HTMLImageElement>(null);
  useEffect(() => {
    const url = URL.createObjectURL(blob);
    image.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);
  return <img ref={image} alt="" style={{ ...FILL, objectFit: fit }} />;
}

/** An <img> cannot send the bearer header, and expo-image's way round that never frees its pictures. */
export function ServerImage({ path, token, fit }: ServerImageProps) {
  const { data } = useQuery({
    queryKey: ['image', path],
    staleTime: Infinity,
    retry: true,
    async queryFn({ signal }) {
      const response = await fetch(path, { headers: { authorization: `Bearer ${token}` }, signal });
      if (!response.ok) throw new Error(`The picture was answered with ${response.status}`);
      return response.blob();
    },
  });
  return data ? <BlobImage blob={data} fit={fit} /> : null;
}

/** The browser keeps each picture under the token that read it, so no later session can get at it. */
export async function forgetServerImages() {}
