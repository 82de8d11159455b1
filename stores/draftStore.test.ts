import { getDraftDirectory } from '@/domain/draft';
import { createId } from '@/domain/ids';
import { DEFAULT_STYLE } from '@/domain/style';
import { buildSourcePhoto } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDraftStore } from './draftStore';

async function startDraft(storage = createMemoryStorage()) {
  const store = createDraftStore(storage);
  const id = createId();
  const photoPath = `${getDraftDirectory(id)}/photo.jpg`;
  await storage.documentFiles.writeBytes(photoPath, Uint8Array.of(1));
  await store.startDraft({
    id,
    stickerId: null,
    sourcePhoto: buildSourcePhoto(),
    sourcePath: photoPath,
    workingPath: photoPath,
    workingSize: { width: 4, height: 3 },
    initialMaskPath: null,
    maskPath: null,
    style: DEFAULT_STYLE,
    step: 'cutout',
  });
  return { store, storage, photoPath };
}

async function loadDraftAfterRestart(storage) {
  const store = createDraftStore(storage);
  await store.loadDraft();
  return store.getState().draft;
}

test('an updated draft is there after a restart', async () => {
  const { store, storage } = await startDraft();

  await store.updateDraft({ step: 'editor' });

  expect(await loadDraftAfterRestart(storage)).toMatchObject({ step: 'editor' });
});

test('an update after a discard does not restore the draft', async () => {
  const { store, storage } = await startDraft();

  await Promise.all([store.discardDraft(), store.updateDraft({ step: 'editor' })]);

  expect(await loadDraftAfterRestart(storage)).toBeNull();
});

test('a discard removes the files of the draft', async () => {
  const { store, storage } = await startDraft();

  await store.discardDraft();

  expect(await storage.documentFiles.listFiles('drafts')).toEqual([]);
});

test('a new draft removes the files of the previous one', async () => {
  const { storage } = await startDraft();

  const { photoPath } = await startDraft(storage);

  expect(await storage.documentFiles.listFiles('drafts')).toEqual([photoPath]);
});

test('a draft that cannot be stored leaves no files', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  await expect(startDraft(storage)).rejects.toThrow('disk is full');

  expect(await storage.documentFiles.listFiles('drafts')).toEqual([]);
});
