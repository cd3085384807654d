import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock, type Device } from '@/lib/outbox';
import { photoFiles } from '@/lib/photos/files';

/** Where the outbox and the drafts keep their work. */
export const device: Device = { storage: AsyncStorage, photos: photoFiles, clock: systemClock };
