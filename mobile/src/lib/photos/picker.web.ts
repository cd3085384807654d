import { keepBlob } from './files.web';
import type { Original, PhotoPicker, Picture } from './types';

// In a browser, expo-image-picker judges files by name, and fails them all when one is no image.
export const photoPicker: PhotoPicker = {
  access: async () => 'granted',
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

function toOriginal(file: File): Original {
  return {
    fileName: file.name,
    byteCount: file.size,
    readHead: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    decode: () =>
      new Promise((resolve, reject) => {
        const image = new Image();
        image.onload = () => resolve(toPicture(image));
        image.onerror = () => {
          URL.revokeObjectURL(image.src);
          reject(new Error('The browser cannot decode this file.'));
        };
        // A slice has no type, so the browser goes by the bytes.
        image.src = URL.createObjectURL(file.slice());
      }),
  };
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
