import { Directory, Paths } from 'expo-file-system';
import { createId } from '@/domain/ids';
import { createDeviceFileStorage } from './deviceFileStorage';

const BYTES = Uint8Array.of(1, 2, 3);

const createFiles = () => createDeviceFileStorage(new Directory(Paths.document, createId()));

test('a write creates the parent directories', async () => {
  const files = createFiles();

  await files.writeBytes('drafts/a/photo.jpg', BYTES);

  expect(await files.readBytes('drafts/a/photo.jpg')).toEqual(BYTES);
});

test('a copy replaces an existing file', async () => {
  const files = createFiles();
  await files.writeBytes('drafts/source.jpg', BYTES);
  await files.writeBytes('photos/copy.jpg', Uint8Array.of(9));

  await files.copyFromUri(files.getUri('drafts/source.jpg'), 'photos/copy.jpg');

  expect(await files.readBytes('photos/copy.jpg')).toEqual(BYTES);
});

test('a move leaves only the destination', async () => {
  const files = createFiles();
  await files.writeBytes('root/downloads/a.png', BYTES);

  await files.moveFile('root/downloads/a.png', 'root/stickers/a.png');

  expect(await files.listFiles('root')).toEqual(['root/stickers/a.png']);
});

test('removing a missing file succeeds', async () => {
  await expect(createFiles().removeFile('stickers/missing.png')).resolves.toBeUndefined();
});

test('a missing directory has no files', async () => {
  expect(await createFiles().listFiles('stickers')).toEqual([]);
});

test('the size of a directory includes nested files', async () => {
  const files = createFiles();
  await files.writeBytes('drafts/a/photo.jpg', BYTES);
  await files.writeBytes('drafts/b/photo.jpg', BYTES);

  expect(await files.getDirectorySize('drafts')).toBe(6);
});
