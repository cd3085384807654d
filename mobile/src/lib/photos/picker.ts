import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { keepFile } from './files';
import type { Original, PhotoPicker, Picture, Size } from './types';

export const photoPicker: PhotoPicker = {
  async access(source) {
    const { granted, canAskAgain } = await (source === 'camera'
      ? getCameraPermissionsAsync()
      : getMediaLibraryPermissionsAsync());
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async open(source, limit) {
    const { granted } = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    if (!granted) return null;
    // At full quality the picker copies the file as it is, so that it is compressed only once.
    const options = { mediaTypes: ['images' as const], quality: 1 };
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

function toOriginal({ uri, fileName }: ImagePickerAsset): Original {
  const file = new File(uri);
  return {
    fileName: fileName ?? null,
    byteCount: file.size,
    async readHead(length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    // The system's decoder reads HEIC, and turns the picture upright.
    decode: async () => toPicture(await render(uri)),
  };
}

async function render(source: string | ImageRef, size?: Size): Promise<ImageRef> {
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
