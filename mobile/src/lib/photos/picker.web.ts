import { keepBlob } from './files.web';
import type { Original, PhotoPicker, Picture } from './types';

const loadExifReader = (): Promise<Pick<typeof import('exifr'), 'parse'>> =>
  import('exifr/dist/lite.esm.js');

// In a browser, expo-image-picker judges files by name, and fails them all when one is no image.
export const photoPicker: PhotoPicker = {
  prefetch: () => void loadExifReader().catch(() => undefined),
  recover: async () => [],

  open(source, limit) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    else input.multiple = limit > 1;
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], toOriginal));
        input.remove();
      };
      input.click();
    });
  },
};

export function toOriginal(file: File): Original {
  return {
    fileName: file.name,
    byteCount: file.size,
    read: () => file.arrayBuffer(),
    async measure() {
      const { width, height, release } = await load(file);
      release();
      return { width, height };
    },
    async captureTime() {
      const { parse } = await loadExifReader();
      const options = { gps: false, reviveValues: false };
      return (await parse(await file.arrayBuffer(), options))?.DateTimeOriginal;
    },
    withEnding: async (bytes) => toOriginal(new File([file, bytes], file.name)),
    decode: () => load(file),
  };
}

/** A browser reads only the header here, and decodes the pixels when they are drawn. */
function load(file: File): Promise<Picture> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(toPicture(image));
    image.onerror = () => {
      URL.revokeObjectURL(image.src);
      reject(new Error('The browser cannot decode this file.'));
    };
    // A slice has no type, so the browser goes by the bytes.
    image.src = URL.createObjectURL(file.slice());
  });
}

/** Drawing turns the picture upright and converts it to sRGB. */
function toPicture(image: HTMLImageElement): Picture {
  return {
    width: image.naturalWidth,
    height: image.naturalHeight,
    async encode({ width, height }, quality) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      if (!pen) throw new Error('The browser has no memory for a canvas.');
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(image, 0, 0, width, height);
      const blob = await new Promise<Blob | null>((resolve) =>
        canvas.toBlob(resolve, 'image/jpeg', quality),
      );
      if (!blob) throw new Error('The browser could not encode the picture.');
      return { byteCount: blob.size, extension: 'jpg', keepAs: (name) => keepBlob(blob, name) };
    },
    release: () => URL.revokeObjectURL(image.src),
  };
}
