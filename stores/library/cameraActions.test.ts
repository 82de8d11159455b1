import { selectCameras, selectStickers } from '@/domain/selectors';
import { openLibraryWithSticker } from '@/test/openLibraryWithSticker';
import { openTestLibrary } from '@/test/openTestLibrary';

test('a restart does not add a second default camera', async () => {
  const { storage } = await openTestLibrary();

  const { getLibrary } = await openTestLibrary({ storage });

  expect(selectCameras(getLibrary())).toHaveLength(1);
});

test.each([
  { isPro: false, expectedCount: 3 },
  { isPro: true, expectedCount: 5 },
])(
  'four simultaneous additions give $expectedCount cameras when isPro is $isPro',
  async ({ isPro, expectedCount }) => {
    const { store, getLibrary } = await openTestLibrary({ isPro });

    await Promise.all(Array.from({ length: 4 }, store.addCamera));

    expect(selectCameras(getLibrary())).toHaveLength(expectedCount);
  },
);

test('a new camera does not repeat a name', async () => {
  const { store, getLibrary } = await openTestLibrary();
  await store.renameCamera(selectCameras(getLibrary())[0].id, 'Camera 2');

  expect(await store.addCamera()).toMatchObject({ value: { name: 'Camera 3' } });
});

test('a blank name is rejected', async () => {
  const { store, camera } = await openLibraryWithSticker();

  await expect(store.renameCamera(camera.id, ' ')).rejects.toThrow(RangeError);
});

test('deleting a camera deletes its stickers', async () => {
  const { store, camera, getLibrary } = await openLibraryWithSticker();

  await store.deleteCamera(camera.id);

  expect(selectStickers(getLibrary())).toEqual([]);
});

test('deleting the last camera creates a new one', async () => {
  const { store, camera, getLibrary } = await openLibraryWithSticker();

  await store.deleteCamera(camera.id);

  expect(selectCameras(getLibrary())).toEqual([expect.not.objectContaining({ id: camera.id })]);
});
