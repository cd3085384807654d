import { Image } from 'expo-image';
import { resetSystem, system } from '../photos/testing/system';
import { clearImageCache } from './imageCache';
import { largeStorage } from './largeStorage';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../photos/testing/system').fileSystemModule,
);
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const KEY = 'saved/everyone/query-["everyone","catalog","species"]';

beforeEach(() => void resetSystem());

it('keeps a large copy in documents, under a name that is safe in a URI', async () => {
  expect([await largeStorage.getAllKeys(), await largeStorage.getItem(KEY)]).toEqual([[], null]);
  await largeStorage.setItem(KEY, 'first');
  await largeStorage.setItem(KEY, 'second');
  expect(await largeStorage.getAllKeys()).toEqual([KEY]);
  expect(await largeStorage.getItem(KEY)).toBe('second');
  expect([...system.files.keys()].join()).toMatch(/Documents\/saved-copies\/[\w~-]+$/);

  await largeStorage.removeItem(KEY);
  await largeStorage.removeItem(KEY);
  expect(system.files.size).toBe(0);
});

it("clears the pictures that were shown, and the picker's copies of originals", async () => {
  system.folders.add('file:///cache/ImagePicker');
  system.files.set('file:///cache/ImagePicker/home.jpg', { head: '', size: 1 });
  system.files.set('file:///cache/font.ttf', { head: '', size: 1 });
  await clearImageCache();
  expect([...system.files.keys()]).toEqual(['file:///cache/font.ttf']);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
