import type { Photo } from '@nature-guide/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { serverUrl } from '@/lib/api/serverUrl';

interface PhotoPreviewProps {
  photo: Photo;
  fit?: 'cover' | 'contain';
  style: ImageProps['style'];
}

/** With no signal, a published photo shows in whichever of its two sizes its card has fetched. */
export function PhotoPreview({ photo, fit = 'cover', style }: PhotoPreviewProps): ReactElement {
  const { thumbUrl, cardUrl } = photo;
  return (
    <Image
      source={thumbUrl ? serverUrl(thumbUrl) : null}
      placeholder={cardUrl === thumbUrl ? null : { uri: serverUrl(cardUrl) }}
      contentFit={fit}
      placeholderContentFit={fit}
      accessibilityLabel=""
      draggable={false}
      style={style}
    />
  );
}
