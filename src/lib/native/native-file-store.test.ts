// jest-expo backs expo-file-system with the in-memory mock that the library ships.
import { nativeFileStore as store } from './native-file-store';

const readText = async (path) => String.fromCharCode(...(await store.readBytes(path)));

beforeEach(async () => {
  await store.deleteDirectory('documents/test');
  await store.writeText('cache/source.txt', 'source');
});

describe('nativeFileStore', () => {
  it.each([
    ['documents/media/a.jpg', 'file:///mock/document/media/a.jpg'],
    ['cache/thumbnails/a.jpg', 'file:///mock/cache/thumbnails/a.jpg'],
    ['cache/Backup [old]/a.jpg', 'file:///mock/cache/Backup%20%5Bold%5D/a.jpg'],
    ['cache/^6|100%/a.jpg', 'file:///mock/cache/%5E6%7C100%25/a.jpg'],
  ])('resolves %s', (path, expected) => {
    expect(store.resolveUri(path)).toBe(expected);
  });

  it.each([
    ['cache/source.txt', 6],
    ['cache/missing.txt', null],
  ])('returns the size of %s', async (path, expected) => {
    expect(await store.getFileSize(path)).toBe(expected);
  });

  it.each(['copyFile', 'moveFile'])('%s creates parent directories', async (method) => {
    await store[method](store.resolveUri('cache/source.txt'), 'documents/test/nested/a.txt');

    expect(await readText('documents/test/nested/a.txt')).toBe('source');
  });

  it.each(['copyFile', 'moveFile'])('%s replaces an existing file', async (method) => {
    await store.writeText('documents/test/a.txt', 'previous');

    await store[method](store.resolveUri('cache/source.txt'), 'documents/test/a.txt');

    expect(await readText('documents/test/a.txt')).toBe('source');
  });

  it.each([
    ['copyFile', 6],
    ['moveFile', null],
  ])('%s leaves a source of size %s', async (method, expected) => {
    await store[method](store.resolveUri('cache/source.txt'), 'documents/test/a.txt');

    expect(await store.getFileSize('cache/source.txt')).toBe(expected);
  });

  it('lists files and omits directories', async () => {
    await store.writeText('documents/test/a.txt', 'abc');
    await store.createDirectory('documents/test/nested');

    expect(await store.listFiles('documents/test')).toEqual([{ name: 'a.txt', sizeBytes: 3 }]);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await store.listFiles('documents/missing')).toEqual([]);
  });

  it('deletes a temporary file by URI', async () => {
    await store.deleteTemporaryFile(store.resolveUri('cache/source.txt'));

    expect(await store.getFileSize('cache/source.txt')).toBeNull();
  });

  it.each([
    ['deleteFile', 'documents/missing.txt'],
    ['deleteDirectory', 'documents/missing'],
    ['deleteTemporaryFile', 'file:///mock/cache/missing.txt'],
  ])('%s succeeds for the missing entry %s', async (method, location) => {
    await expect(store[method](location)).resolves.toBeUndefined();
  });
});
