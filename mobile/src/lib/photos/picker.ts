import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { newKey } from '../outbox/records';
import { keepFile } from './files';
import type { Original, PhotoPicker, Picture, Size } from './types';

export const photoPicker: PhotoPicker = {
  prefetch: () => undefined,

  async open(source, limit) {
    const { granted } = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    if (!granted) return null;
    // At full quality the picker copies the file as it is, so that it is compressed only once.
    const options = { mediaTypes: ['images' as const], quality: 1, exif: true };
    const { assets } = await (source === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: limit > 1,
          orderedSelection: true,
          selectionLimit: limit,
        }));
    return assets?.map(toOriginal) ?? [];
  },

  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.map(toOriginal) ?? []) : [];
  },
};

function toOriginal(asset: ImagePickerAsset): Original {
  const { uri, fileName, width, height, exif } = asset;
  const file = new File(uri);
  return {
    fileName: fileName ?? null,
    byteCount: file.size,
    read: () => file.arrayBuffer(),
    measure: async () => ({ width, height }),
    captureTime: async () => exif?.DateTimeOriginal,
    async withEnding(bytes) {
      const copy = new File(Paths.cache, `${newKey()}.jpg`);
      await file.copy(copy);
      copy.write(bytes, { append: true });
      return toOriginal({ ...asset, uri: copy.uri });
    },
    // The system's decoder reads HEIC, and turns the picture upright.
    async decode(edge) {
      if (edge === null) return toPicture(await render(uri));
      // The manipulator decodes a file whole, which takes 800 MB for 200 megapixels.
      const reduced = await Image.loadAsync(uri, { maxWidth: edge, maxHeight: edge });
      return toPicture(await render(reduced).finally(() => reduced.release()));
    },
  };
}

async function render(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  size?: Size,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function toPicture(image: ImageRef): Picture {
  return {
    width: image.width,
    height: image.height,
    async encode(size, compress, mayBeTransparent) {
      const resized = await render(image, size);
      // JPEG would turn transparency black. WebP keeps it, for the server to lay on white.
      const format = mayBeTransparent ? SaveFormat.WEBP : SaveFormat.JPEG;
      const { uri } = await resized
        .saveAsync({ format, compress })
        .finally(() => resized.release());
      const file = new File(uri);
      return {
        byteCount: file.size,
        extension: mayBeTransparent ? 'webp' : 'jpg',
        keepAs: (name) => keepFile(file, name),
      };
    },
    release: () => image.release(),
  };
}
