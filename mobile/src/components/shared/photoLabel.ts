import type { ViewablePhoto } from '@/store/screen';

export function photoLabel(photos: ViewablePhoto[], index: number): string {
  const place = `Photo ${index + 1} of ${photos.length}`;
  const description = photos[index]?.description;
  return description ? `${place}: ${description}` : place;
}
