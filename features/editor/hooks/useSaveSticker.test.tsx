import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCamera, buildStickers } from '@/test/builders';
import { grantPro, purchasePro } from '@/test/entitlement';
import '@/test/mockShelf';
import {
  openNewStickerEditor,
  openSavedStickerEditor,
  PLAIN_SIZE,
  saveToCurrentCamera,
} from '@/test/openEditorScreen';
import { getButton, pressButton, pressControl } from '@/test/pressButton';

jest.useFakeTimers();

const cameras = [buildCamera({ name: 'First' }), buildCamera({ name: 'Second', sortIndex: 1 })];

afterEach(() => jest.restoreAllMocks());

test('a new sticker goes to the chosen camera, which the shelf then shows', async () => {
  const { stores, getDraft, listStickers, waitForRoute } = await openNewStickerEditor(
    {},
    { cameras },
  );

  await pressButton('Save sticker');
  expect(screen.getByRole('radio', { name: /^First/ })).toBeChecked();
  await pressControl('radio', /^Second/);
  await pressButton('Save');

  await waitForRoute('Shelf');
  expect(listStickers()).toMatchObject([{ ...PLAIN_SIZE, cameraId: cameras[1].id, style: null }]);
  expect(stores.preferences.getState().currentCameraId).toBe(cameras[1].id);
  expect(getDraft()).toBeNull();
});

test('two quick taps on each save button make one sticker', async () => {
  const { stores, listStickers, waitForRoute } = await openNewStickerEditor();
  const addSticker = jest.spyOn(stores.library, 'addSticker');

  for (const name of ['Save sticker', 'Save']) {
    const button = await screen.findByRole('button', { name });
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  }

  await waitForRoute('Shelf');
  expect(addSticker).toHaveBeenCalledTimes(1);
  expect(listStickers()).toHaveLength(1);
});

test('a full disk is named, and the edit stays on screen', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, listStickers } = await openNewStickerEditor({ filterId: 'mono' });
  services.storage.failWrites('ENOSPC: No space left on device');

  await saveToCurrentCamera();

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mono' })).toBeChecked();
  expect(listStickers()).toEqual([]);
});

test('a Pro user saves text without the paywall', async () => {
  const { services, listStickers, waitForRoute } = await openNewStickerEditor({ text: 'Hi' });
  await grantPro(services);

  await saveToCurrentCamera();

  await waitForRoute('Shelf');
  expect(listStickers()).toMatchObject([{ style: { text: 'Hi' } }]);
});

describe('for a free user with Pro styling', () => {
  const style = { filterId: 'warm', outlineWidth: 10 };

  test('"Save without Pro edits" keeps only the free filter', async () => {
    const { listStickers, waitForRoute } = await openNewStickerEditor(style);

    await saveToCurrentCamera();
    await pressButton('Save without Pro edits');

    await waitForRoute('Shelf');
    expect(listStickers()).toMatchObject([
      { ...PLAIN_SIZE, style: { filterId: 'warm', outlineWidth: 0 } },
    ]);
  });

  test('buying Pro completes the save with the styling', async () => {
    const { listStickers, waitForRoute } = await openNewStickerEditor(style);

    await saveToCurrentCamera();
    await purchasePro();

    await waitForRoute('Shelf');
    expect(listStickers()).toMatchObject([{ style }]);
  });

  test('closing the paywall keeps the work', async () => {
    const { getDraft, listStickers, navigationRef, waitForRoute } =
      await openNewStickerEditor(style);
    await saveToCurrentCamera();
    await waitForRoute('Paywall');

    await act(async () => navigationRef.goBack());

    await waitForRoute('Editor');
    expect(getDraft().style).toMatchObject(style);
    expect(listStickers()).toEqual([]);
  });
});

test('a full camera offers the camera that has room', async () => {
  const stickers = buildStickers(24, { cameraId: cameras[0].id });
  const { listStickers, waitForRoute } = await openNewStickerEditor({}, { cameras, stickers });

  await saveToCurrentCamera();
  await pressButton('Use another camera');
  await pressButton(/^Second/);

  await waitForRoute('Shelf');
  expect(listStickers().filter(({ cameraId }) => cameraId === cameras[1].id)).toHaveLength(1);
});

test('an edit replaces both files and keeps the date, camera and placement', async () => {
  const { sticker, listStickers, waitForRoute } = await openSavedStickerEditor();
  await pressControl('radio', 'Mono');

  await pressButton('Save sticker');

  await waitForRoute('Shelf');
  const [editedSticker] = listStickers();
  const { id, createdAt, cameraId, placement } = sticker;
  expect(editedSticker).toMatchObject({
    id,
    createdAt,
    cameraId,
    placement,
    style: { filterId: 'mono' },
  });
  expect(editedSticker.pngPath).not.toBe(sticker.pngPath);
  expect(editedSticker.thumbPath).not.toBe(sticker.thumbPath);
});

test('an edit of a sticker that was deleted meanwhile is saved as a new sticker', async () => {
  const { stores, sticker, listStickers, waitForRoute } = await openSavedStickerEditor();
  await pressControl('radio', 'Mono');
  await act(() => stores.library.deleteStickers([sticker.id]));

  await saveToCurrentCamera();

  await waitForRoute('Shelf');
  expect(listStickers()).toMatchObject([
    { id: sticker.id, deleted: true },
    { deleted: false, style: { filterId: 'mono' } },
  ]);
});

test('a save that waits for another transaction already blocks the screen', async () => {
  const { stores } = await openSavedStickerEditor();
  void stores.library.runTransaction(() => new Promise(() => undefined));

  await pressButton('Save sticker');

  expect(getButton('Save sticker')).toBeBusy();
});

describe('a styled sticker after a lapse', () => {
  async function saveWithoutPro() {
    const editor = await openSavedStickerEditor({ outlineWidth: 10 });
    await pressButton('Save sticker');
    await pressButton('Save without Pro edits');
    await screen.findByText('Remove Pro styling?');
    return editor;
  }

  test('is unchanged if the removal of its styling is declined', async () => {
    const { sticker, listStickers, waitForRoute } = await saveWithoutPro();

    await pressButton('Cancel');

    await waitForRoute('Editor');
    expect(listStickers()).toEqual([sticker]);
  });

  test('loses its styling once that is confirmed', async () => {
    const { listStickers, waitForRoute } = await saveWithoutPro();

    await pressButton('Remove and save');

    await waitForRoute('Shelf');
    expect(listStickers()).toMatchObject([{ style: null }]);
  });
});
