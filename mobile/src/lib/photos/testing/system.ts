// Stand-ins for the Expo modules that need a phone, after their type declarations.

export interface FakeFile {
  head: string;
  exif?: object;
  size: number;
  /** Left out for a file that the system cannot decode. */
  picture?: { width: number; height: number };
  /** The size of its encoding at a quality. */
  encodedSize?: (quality: number, head: string) => number;
  savedAs?: { format: string; compress: number };
}

const fresh = () => ({
  files: new Map<string, FakeFile>(),
  folders: new Set<string>(),
  documents: 'file:///container-1/Documents',
  isFull: false,
  allows: true,
  picked: [] as string[],
  pickedWhileDead: null as string[] | null,
  unreleased: 0,
  mostPixelsDecoded: 0,
});

export const system = fresh();
export const resetSystem = () => Object.assign(system, fresh());

/** Puts a file in the cache folder, as the picker does, and has the next pick return it. */
export function offer(name: string, file: Partial<FakeFile> = {}) {
  const picture = { width: 4032, height: 3024 };
  system.files.set(`file:///cache/${name}`, {
    head: '\xff\xd8\xff\xda\xff\xd9',
    size: 3e6,
    picture,
    ...file,
  });
  system.picked.push(name);
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return system.files.has(this.uri);
  }
  get size() {
    return system.files.get(this.uri)?.size ?? 0;
  }
  async text() {
    return system.files.get(this.uri)!.head;
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    const text = typeof content === 'string' ? content : String.fromCharCode(...content);
    if (append) return void (system.files.get(this.uri)!.head += text);
    system.files.set(this.uri, { head: text, size: text.length });
  }
  async copy({ uri }: File) {
    system.files.set(uri, { ...system.files.get(this.uri)! });
  }
  async arrayBuffer() {
    const { head } = system.files.get(this.uri)!;
    return Uint8Array.from(head, (character) => character.charCodeAt(0)).buffer;
  }
  delete() {
    if (!system.files.delete(this.uri)) throw new Error('No such file');
  }
  async move({ uri }: File) {
    if (system.isFull) throw new Error('No space left');
    if (!system.folders.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
    system.files.set(uri, system.files.get(this.uri)!);
    this.delete();
    this.uri = uri;
  }
}

class Directory extends Entry {
  get exists() {
    return system.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Folder exists');
    system.folders.add(this.uri);
  }
  delete() {
    for (const file of this.list()) file.delete();
    if (!system.folders.delete(this.uri)) throw new Error('No such folder');
  }
  list() {
    return [...system.files.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export const fileSystemModule = {
  File,
  Directory,
  Paths: {
    cache: new Directory('file:///cache'),
    get document() {
      return new Directory(system.documents);
    },
  },
};

function releasable<Parts>(parts: Parts) {
  system.unreleased += 1;
  return { ...parts, release: () => void (system.unreleased -= 1) };
}

/** For expo-image's `Image.loadAsync`. */
export async function loadReduced(uri: string, { maxWidth }: { maxWidth: number }) {
  const { picture, ...file } = system.files.get(uri)!;
  if (!picture) throw new Error('Failed to load an image');
  const scale = Math.min(1, maxWidth / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((edge) => Math.round(edge * scale));
  return releasable({ file: { ...file, picture: { width, height } } });
}

export const manipulatorModule = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(source: string | { file: FakeFile }) {
      const file = typeof source === 'string' ? system.files.get(source)! : source.file;
      let { picture } = file;
      return releasable({
        resize: (size: FakeFile['picture']) => (picture = size),
        async renderAsync() {
          if (!picture) throw new Error('Could not load the image');
          const pixels = picture.width * picture.height;
          system.mostPixelsDecoded = Math.max(system.mostPixelsDecoded, pixels);
          async function saveAsync(savedAs: { format: string; compress: number }) {
            const uri = `file:///cache/ImageManipulator/${system.files.size}-${savedAs.compress}`;
            const size = file.encodedSize?.(savedAs.compress, file.head) ?? 6e5;
            system.files.set(uri, { head: '', size, picture, savedAs });
            return { uri, ...picture };
          }
          return releasable({ ...picture, file, saveAsync });
        },
      });
    },
  },
};

const resultOf = (names: string[]) =>
  names.length === 0
    ? { canceled: true, assets: null }
    : {
        canceled: false,
        assets: names.map((fileName) => {
          const uri = `file:///cache/${fileName}`;
          const { picture, exif } = system.files.get(uri)!;
          return { fileName, uri, width: 0, height: 0, ...picture, exif };
        }),
      };

const ask = async () => ({ granted: system.allows });

export const pickerModule = {
  requestCameraPermissionsAsync: ask,
  requestMediaLibraryPermissionsAsync: ask,
  launchCameraAsync: jest.fn(async () => resultOf(system.picked.splice(0))),
  launchImageLibraryAsync: jest.fn(async () => resultOf(system.picked.splice(0))),
  async getPendingResultAsync() {
    const names = system.pickedWhileDead;
    system.pickedWhileDead = null;
    return names && resultOf(names);
  },
};
