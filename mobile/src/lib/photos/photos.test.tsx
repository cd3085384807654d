import { Image } from 'expo-image';
import { createClient } from '../api/client';
import { Api } from '../api/endpoints';
import { systemClock } from '../outbox/ports';
import { photoFiles } from './files';
import { photoPicker } from './picker';
import { reduceAndKeep } from './reduce';
import { loadReduced, offer, resetSystem, system, type FakeFile } from './testing/system';

jest.mock('expo-file-system', () => jest.requireActual('./testing/system').fileSystemModule);
jest.mock('expo-image-manipulator', () => jest.requireActual('./testing/system').manipulatorModule);
jest.mock('expo-image-picker', () => jest.requireActual('./testing/system').pickerModule);

const HEIC = '\0\0\0\x18ftypheic';

const uploadPhoto = (client, name) =>
  new Api(client, { photos: photoFiles, clock: systemClock }).uploadPhoto(name);

jest.spyOn(Image, 'loadAsync').mockImplementation(loadReduced);
beforeEach(() => void resetSystem());
afterEach(() => expect(system.unreleased).toBe(0));

async function pick(file: Partial<FakeFile> = {}, name = 'IMG_1.jpg') {
  offer(name, file);
  const [original] = (await photoPicker.open('library', 4))!;
  const photo = await reduceAndKeep(original);
  return { photo, kept: system.files.get((await photoFiles.uri(photo.name))!)! };
}

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [12000, 1000, 2048, 171],
  [150, 103, 150, 103],
])('keeps a photo of %i×%i at %i×%i', async (fromWidth, fromHeight, width, height) => {
  const { photo, kept } = await pick({ picture: { width: fromWidth, height: fromHeight } });
  expect(photo).toMatchObject({ width, height });
  expect(kept.picture).toEqual({ width, height });
});

it('decodes a large photo only at the size needed, and one that is too large not at all', async () => {
  await expect(pick({ picture: { width: 20000, height: 20000 } })).rejects.toThrow('megapixels');
  expect(system.mostPixelsDecoded).toBe(0);
  await pick({ picture: { width: 16320, height: 12240 } });
  expect(system.mostPixelsDecoded).toBe(2048 * 1536);
});

it.each([
  ['2026:05:02 23:59:00', '2026-05-02'],
  ['0000:00:00 00:00:00', undefined],
  ['2026:02:30 10:00:00', undefined],
  [undefined, undefined],
])('reads the capture time %s as the day %s', async (DateTimeOriginal, day) => {
  expect((await pick({ exif: { DateTimeOriginal } })).photo.takenOn).toBe(day);
});

it('takes a JPEG that lacks only its end marker, and not one that is cut off', async () => {
  const head = '\xff\xd8\xff\xe1\0\x04\xff\xd9\xff\xda\0\0';
  await pick({ head });
  const drawsWhatIsAdded = (_quality, bytes) => bytes.length;
  await expect(pick({ head, encodedSize: drawsWhatIsAdded })).rejects.toThrow('is cut off');
});

it('converts HEIC to JPEG', async () => {
  const { kept } = await pick({ head: HEIC }, 'IMG_1.HEIC');
  expect(kept.savedAs?.format).toBe('jpeg');
});

it('keeps the transparency of a PNG, though it is named as a JPEG', async () => {
  const { kept } = await pick({ head: '\x89PNG\r\n\x1a\n' });
  expect(kept.savedAs?.format).toBe('webp');
});

it('lowers the quality until the file is within 5 MB', async () => {
  const { kept } = await pick({ encodedSize: (quality) => quality * 7e6 });
  expect(kept.size).toBeLessThanOrEqual(5 * 1024 * 1024);
});

it.each([
  [{ head: HEIC, picture: undefined }, /“IMG_1.jpg” is a HEIC photo.*Save it as a JPEG/],
  [{ head: 'Dear diary', picture: undefined }, /is not a photo/],
  [{ size: 60e6 }, /too large.*50 MB/],
])('says why it leaves a file out: %j', async (file, message) => {
  await expect(pick(file)).rejects.toThrow(message);
  expect(await photoFiles.names()).toEqual([]);
});

it('says so when the device is full', async () => {
  system.isFull = true;
  await expect(pick()).rejects.toThrow('could not be saved on this device');
});

it('uploads a kept photo after the cache is emptied and the documents folder has moved', async () => {
  const { photo } = await pick();
  const moved = (uri: string) => uri.replace('container-1', 'container-2');
  const documents = [...system.files].filter(([uri]) => !uri.startsWith('file:///cache'));
  system.files = new Map(documents.map(([uri, file]) => [moved(uri), file]));
  system.folders = new Set([...system.folders].map(moved));
  system.documents = moved(system.documents);

  const append = jest.spyOn(FormData.prototype, 'append');
  const client = createClient({ baseUrl: '', token: 'token' });
  client.defaults.adapter = async (config) => ({
    config,
    status: 201,
    statusText: '',
    headers: {},
    data: { urls: ['/media/1.jpg'] },
  });

  expect(await uploadPhoto(client, photo.name)).toBe('/media/1.jpg');
  expect(append).toHaveBeenCalledWith('photos', {
    uri: `file:///container-2/Documents/unsent-photos/${photo.name}`,
    name: photo.name,
    type: 'image/jpeg',
  });
});

it('removes a photo, and then refuses to upload it', async () => {
  const { photo } = await pick();
  expect(await photoFiles.names()).toEqual([photo.name]);
  await photoFiles.remove(photo.name);
  await expect(uploadPhoto(createClient({ baseUrl: '', token: null }), photo.name)).rejects.toThrow(
    'no longer on this device',
  );
});
