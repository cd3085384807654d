import type { Photo } from '@nature-guide/contract';
import { useEffect, useState } from 'react';
import { photoNames, type AttachedPhoto } from '@/lib/outbox';
import { photoFiles } from '@/lib/photos/files';

/** A draft's or a queued item's photos. One on the device has empty addresses until it is found. */
export function useShownPhotos(photos: AttachedPhoto[] = []): Photo[] {
  const [found, setFound] = useState<Record<string, string | null>>({});
  const wanted = photoNames(photos).join();
  useEffect(() => {
    for (const name of wanted.split(',').filter(Boolean)) {
      void photoFiles
        .uri(name)
        .catch(() => null)
        .then((uri) => setFound((before) => ({ ...before, [name]: uri })));
    }
  }, [wanted]);
  return photos.map(({ name, width, height, description, published }) => {
    const url = found[name] ?? '';
    const onDevice = { url, cardUrl: url, thumbUrl: url, width, height, color: 'transparent' };
    return { ...(published ?? onDevice), description };
  });
}
