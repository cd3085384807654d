import { useRecyclingState } from '@shopify/flash-list';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { useIsCutOff } from '@/store/connectivity';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

interface PictureProps extends Omit<ImageProps, 'source' | 'onError'> {
  /** An address, or a bundled picture. */
  source: string | number;
}

/** An image that is asked for again after a failed download, which expo-image never does. */
export function Picture({ source, ...image }: PictureProps): ReactElement {
  const [{ retries, hasFailed }, setState] = useRecyclingState({ retries: 0, hasFailed: false }, [
    source,
  ]);
  const isCutOff = useIsCutOff();
  useEffect(() => {
    if (!hasFailed || isCutOff) return;
    const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** retries);
    const timer = setTimeout(() => setState({ retries: retries + 1, hasFailed: false }), wait);
    return () => clearTimeout(timer);
  }, [hasFailed, isCutOff, retries, source, setState]);
  return (
    <Image
      key={retries}
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel=""
      onError={() => setState({ retries, hasFailed: true })}
      {...image}
    />
  );
}
