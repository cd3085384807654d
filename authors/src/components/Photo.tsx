import { useQuery } from '@tanstack/react-query';
import { Mountain } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { photoFiles } from '@/lib/photos/files.web';
import { isUploaded } from '../lib/draft';

interface PhotoProps {
  /** An upload's URL, or its name on this device. Empty leaves a blank in its place. */
  picture: string;
  links: Record<string, string>;
  alt: string;
  className?: string;
}

export function Photo({ picture, links, alt, className = '' }: PhotoProps): ReactElement {
  const { data: onDevice } = useQuery({
    queryKey: ['photo', picture],
    queryFn: () => photoFiles.uri(picture),
    enabled: picture !== '' && !isUploaded(picture),
  });
  // Every save brings new links. Keeping the one that worked spares a download and a flicker.
  const [loaded, setLoaded] = useState<{ picture: string; source: string }>();
  const newest = links[picture] ?? onDevice;
  const source = loaded?.picture === picture || !newest ? loaded?.source : newest;
  return (
    <div className={`photo ${className}`}>
      {!picture && <Mountain />}
      {picture && source && (
        <img src={source} alt={alt} onLoad={() => setLoaded({ picture, source })} />
      )}
    </div>
  );
}
