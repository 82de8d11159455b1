import { listReferencedPaths } from '@/domain/deletion';
import { selectCameras, selectStickers } from '@/domain/selectors';
import { buildNewSticker, buildStickerContent } from '@/test/builders';
import { openLibraryWithSticker } from '@/test/openLibraryWithSticker';
import { openTestLibrary } from '@/test/openTestLibrary';

const OPERATIONS = {
  save: ({ store, storage, camera }) =>
    store.addSticker(buildNewSticker(storage, { cameraId: camera.id })),
  edit: ({ store, sticker }) => store.editSticker(sticker.id, buildStickerContent()),
  move: ({ store, sticker, getLibrary }) =>
    store.moveStickers([sticker.id], selectCameras(getLibrary())[1].id),
  'sticker deletion': ({ store, sticker }) => store.deleteStickers([sticker.id]),
  'camera deletion': ({ store, camera }) => store.deleteCamera(camera.id),
};

/** Runs `operation` in a process that ends after `allowedWriteCount` writes, then restarts. */
async function interruptOperation(operation, allowedWriteCount) {
  const context = await openLibraryWithSticker();
  await context.store.addCamera();
  const { storage, getLibrary } = context;
  let attemptedWriteCount = 0;
  storage.onWrite = () => {
    if (attemptedWriteCount++ >= allowedWriteCount) throw new Error('The process has ended.');
  };
  await operation(context).catch(() => undefined);
  storage.onWrite = () => undefined;
  const restarted = await openTestLibrary({ storage });
  return {
    storage,
    publishedLibrary: getLibrary(),
    restartedLibrary: restarted.getLibrary(),
    wasInterrupted: attemptedWriteCount > allowedWriteCount,
  };
}

async function interruptAtEveryWrite(operation) {
  const outcomes = [];
  do outcomes.push(await interruptOperation(operation, outcomes.length));
  while (outcomes.at(-1).wasInterrupted);
  return outcomes;
}

describe.each(Object.entries(OPERATIONS))(
  'when the process ends during a %s',
  (_name, operation) => {
    test('the restart shows the last complete state', async () => {
      for (const { publishedLibrary, restartedLibrary } of await interruptAtEveryWrite(operation)) {
        expect(restartedLibrary).toEqual(publishedLibrary);
      }
    });

    test('every live sticker has its files', async () => {
      for (const { storage, restartedLibrary } of await interruptAtEveryWrite(operation)) {
        const paths = [...listReferencedPaths(restartedLibrary, selectStickers(restartedLibrary))];
        expect(await Promise.all(paths.map(storage.documentFiles.hasFile))).not.toContain(false);
      }
    });
  },
);
