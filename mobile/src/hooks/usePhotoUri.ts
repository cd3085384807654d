import { useEffect, useState } from 'react';
import { photoFiles } from '@/lib/photos/files';

/** Addresses for showing photos from the device's photo store: null until found, or when gone. */
export function usePhotoUris(names: string[]): (string | null)[] {
  const [found, setFound] = useState<Record<string, string | null>>({});
  const wanted = names.join();
  useEffect(() => {
    for (const name of wanted.split(',').filter(Boolean)) {
      void photoFiles
        .uri(name)
        .catch(() => null)
        .then((uri) => setFound((before) => ({ ...before, [name]: uri })));
    }
  }, [wanted]);
  return names.map((name) => found[name] ?? null);
}

export function usePhotoUri(name: string | null): string | null {
  return usePhotoUris(name ? [name] : [])[0] ?? null;
}
