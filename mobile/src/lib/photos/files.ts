import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './types';

// The system empties the cache folder, and moves the documents folder when iOS updates the app.
// So photos are kept in documents, and only their names are stored.
const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');
const fileOf = (name: string): File => new File(folder(), name);

export async function keepFile(file: File, name: string): Promise<void> {
  folder().create({ idempotent: true });
  await file.move(fileOf(name));
}

export const photoFiles: PhotoStore = {
  async names() {
    return folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [];
  },
  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
  async uri(name) {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
  },
  async part(name) {
    const uri = await this.uri(name);
    return uri === null
      ? null
      : { uri, name, type: name.endsWith('.webp') ? 'image/webp' : 'image/jpeg' };
  },
};
