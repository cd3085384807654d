import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The picker leaves a copy of each original here, location and all, and the manipulator its work. */
const PICKED_PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Removes every picture that the app has shown or picked. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of PICKED_PHOTO_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
