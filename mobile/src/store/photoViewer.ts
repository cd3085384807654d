import type { Photo } from '@nature-guide/contract';
import { create } from 'zustand';

/** A photo on the server, or one still on the device, which has only the one size. */
export type ViewablePhoto = Pick<Photo, 'url' | 'width' | 'height'> & Partial<Photo>;

export interface Viewing {
  photos: ViewablePhoto[];
  startIndex: number;
}

export const usePhotoViewer = create<{ viewing: Viewing | null }>(() => ({ viewing: null }));

export function viewPhotos(photos: ViewablePhoto[], startIndex: number): void {
  usePhotoViewer.setState({ viewing: { photos, startIndex } });
}

export function closePhotoViewer(): void {
  usePhotoViewer.setState({ viewing: null });
}

export function photoLabel(photos: ViewablePhoto[], index: number): string {
  const place = `Photo ${index + 1} of ${photos.length}`;
  const description = photos[index]?.description;
  return description ? `${place}: ${description}` : place;
}
