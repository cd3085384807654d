import type { Original } from '@/lib/photos/types';

/** Only a browser has files to paste or drop. */
export function usePhotoDrop(_onPhotos: (originals: Original[]) => void): void {}
