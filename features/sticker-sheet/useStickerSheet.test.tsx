import { screen, waitFor } from '@testing-library/react-native';
import { encodePng, renderImage } from '@/imaging/images';
import { buildCamera, buildCollection, buildCollectionItems, buildStickers } from '@/test/builders';
import '@/test/mockFlashList';
import '@/test/mockShelf';
import { pressButton } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

/** Opens the sheet of a collection that needs two pages. */
async function openSheet({ hasFiles = true } = {}) {
  const camera = buildCamera();
  const collection = buildCollection({ name: 'Pets' });
  const stickers = buildStickers(21, { cameraId: camera.id });
  const { services } = await loadTestApp({
    cameras: [camera],
    stickers,
    collections: [collection],
    collectionItems: buildCollectionItems(collection, stickers),
  });
  const pngBytes = encodePng(renderImage({ width: 3, height: 2 }, () => undefined));
  for (const { pngPath } of hasFiles ? stickers : []) {
    await services.documentFiles.writeBytes(pngPath, pngBytes);
  }
  await renderScreen(services, 'CollectionDetail', { collectionId: collection.id });
  await pressButton('Share sticker sheet');
  return { sharedFiles: services.sharing.sharedFiles, files: services.documentFiles };
}

const RENDER_TIMEOUT = { timeout: 30_000 };

test('shares the page on display under its number', async () => {
  const { sharedFiles } = await openSheet();
  await pressButton('Next page');
  await pressButton('Share page 2');
  await waitFor(() => expect(sharedFiles).toHaveLength(1), RENDER_TIMEOUT);
  expect(sharedFiles[0].fileName).toBe('Pets 2.png');
});

test('shares nothing after Cancel', async () => {
  const { sharedFiles, files } = await openSheet();
  let finishFirstRead = (_bytes: Uint8Array) => {};
  const firstRead = new Promise<Uint8Array>((resolve) => (finishFirstRead = resolve));
  jest.spyOn(files, 'readBytes').mockReturnValueOnce(firstRead);
  await pressButton('Share page 1');
  await pressButton('Cancel');
  finishFirstRead(new Uint8Array());
  await screen.findByRole('button', { name: 'Share page 1', busy: false }, RENDER_TIMEOUT);
  expect(sharedFiles).toHaveLength(0);
});

test('reports a page without any image and does not share it', async () => {
  const { sharedFiles } = await openSheet({ hasFiles: false });
  await pressButton('Next page');
  await pressButton('Share page 2');
  await screen.findByText(/1 sticker was left out/, {}, RENDER_TIMEOUT);
  expect(sharedFiles).toHaveLength(0);
});
