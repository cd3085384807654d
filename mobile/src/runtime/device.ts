import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_ORIGIN } from '@/lib/api/origin';
import { notifier } from '@/lib/notifications/notifier';
import type { Notifier } from '@/lib/notifications/types';
import { systemClock, type Device } from '@/lib/outbox';
import { photoFiles } from '@/lib/photos/files';
import type { PhotoStore } from '@/lib/photos/types';
import { clearImageCache } from '@/lib/storage/imageCache';
import { largeStorage } from '@/lib/storage/largeStorage';
import type { CopyStores } from '@/lib/storage/savedCopies';

/** All that an account needs of the phone or the browser. Tests pass one that lives in memory. */
export interface AppDevice extends Device, CopyStores {
  serverOrigin: string;
  photos: PhotoStore;
  notifier: Notifier | null;
  clearImageCache(): Promise<void>;
}

export const device: AppDevice = {
  serverOrigin: API_ORIGIN,
  storage: AsyncStorage,
  largeStorage,
  photos: photoFiles,
  clock: systemClock,
  notifier,
  clearImageCache,
};
