import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_STYLE } from '@/domain/style';
import '@/test/mockShelf';
import { readImageFile } from '@/test/photoFixtures';
import { getButton, pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { loadAppWithSticker } from '@/test/savedSticker';

jest.mock('@/features/cutout/CutoutWorkspace', () => ({ CutoutWorkspace: () => null }));
jest.mock('@/features/editor/StickerEditor', () => ({ StickerEditor: () => null }));
jest.mock('@/features/placement/StickerPlacement', () => ({ StickerPlacement: () => null }));

jest.useFakeTimers();

const CREATED_AT = new Date(2027, 0, 8, 14, 3, 22).getTime();

async function renderDetail({ stickerFields = {}, photoFields = {}, hasOriginal = true } = {}) {
  const app = await loadAppWithSticker({ createdAt: CREATED_AT, ...stickerFields }, photoFields);
  if (!hasOriginal) await app.services.documentFiles.removeFile(app.sourcePhoto.localPath);
  const navigation = await renderScreen(app.services, 'StickerDetail', {
    stickerId: app.sticker.id,
  });
  return { ...app, ...navigation, sharing: app.services.sharing };
}

test('the screen shows the camera and the date of creation', async () => {
  await renderDetail();

  expect(screen.getByText('Test camera')).toBeOnTheScreen();
  expect(screen.getByText('Created Jan 8, 2027, 2:03 PM')).toBeOnTheScreen();
});

describe('sharing', () => {
  test('Share sends the saved PNG, named after its date', async () => {
    const { sharing, services, sticker } = await renderDetail();

    await pressButton('Share');

    const bytes = await services.documentFiles.readBytes(sticker.pngPath);
    expect(sharing.sharedFiles).toEqual([{ fileName: 'Peelcam 2027-01-08 14.03.22.png', bytes }]);
  });

  test('a sticker with text is named after it', async () => {
    const style = { ...DEFAULT_STYLE, text: 'Good boy' };
    const { sharing } = await renderDetail({ stickerFields: { style } });

    await pressButton('Share');

    expect(sharing.sharedFiles[0].fileName).toBe('Good boy.png');
  });

  test('a missing PNG is reported instead of shared', async () => {
    const { services, sticker } = await renderDetail();
    await services.documentFiles.removeFile(sticker.pngPath);

    await pressButton('Share');

    expect(screen.getByText(/image isn’t on this device/)).toBeOnTheScreen();
  });

  test('Copy puts the PNG on the clipboard and says so', async () => {
    const { sharing } = await renderDetail();

    await pressButton('Copy');

    expect(sharing.copiedFiles).toHaveLength(1);
    expect(screen.getByText(/^Copied/)).toBeOnTheScreen();
  });

  test.each([
    [/Full size/, 128],
    [/Telegram and Signal/, 512],
    [/Discord/, 320],
  ])('exporting %s to Photos saves a PNG of %i px', async (sizeName, side) => {
    const { sharing } = await renderDetail();

    await pressButton('Export');
    fireEvent.press(screen.getByRole('radio', { name: sizeName }));
    await pressButton('Save to Photos');

    expect(readImageFile(sharing.savedFiles[0].bytes).size).toEqual({ width: side, height: side });
  });

  test('exporting to Files opens the share sheet', async () => {
    const { sharing } = await renderDetail();

    await pressButton('Export');
    await pressButton('Save to Files');

    expect([sharing.sharedFiles.length, sharing.savedFiles.length]).toEqual([1, 0]);
  });

  test('a denied Photos permission offers the settings', async () => {
    const { sharing, services } = await renderDetail();
    sharing.photosAccess = 'denied';

    await pressButton('Export');
    await pressButton('Save to Photos');
    await pressButton('Open Settings');

    expect(services.photos.openSettings).toHaveBeenCalled();
  });
});

describe('editing', () => {
  test('Edit opens Editor with the sticker’s photo, mask and style', async () => {
    const style = { ...DEFAULT_STYLE, outlineWidth: 8 };
    const { stores, services, sticker, sourcePhoto, getRouteName } = await renderDetail({
      stickerFields: { style },
    });

    await pressButton('Edit');

    const { draft } = stores.draft.getState();
    const { readBytes } = services.documentFiles;
    expect(getRouteName()).toBe('Editor');
    expect(draft).toMatchObject({ stickerId: sticker.id, sourcePhoto, style, step: 'editor' });
    expect(await readBytes(draft.maskPath)).toEqual(await readBytes(sticker.maskPath));
    expect(await readBytes(draft.workingPath)).toEqual(await readBytes(sourcePhoto.localPath));
  });

  test('without the original, Edit says why and starts no draft', async () => {
    const { stores } = await renderDetail({ hasOriginal: false });

    await pressButton('Edit');

    expect(screen.getByText('Can’t edit this sticker')).toBeOnTheScreen();
    expect(stores.draft.getState().draft).toBeNull();
  });

  test('Place on camera opens Placement for the sticker', async () => {
    const { navigationRef, sticker } = await renderDetail();

    await pressButton('Place on camera');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Placement',
      params: { stickerId: sticker.id },
    });
  });
});

describe('the original photo', () => {
  test('it is shown with the date taken', async () => {
    await renderDetail({ photoFields: { takenAt: new Date(2022, 1, 16, 12, 55).getTime() } });

    await pressButton('View original');

    expect(screen.getByText('Taken Feb 16, 2022, 12:55 PM')).toBeOnTheScreen();
  });

  test('if it is missing, its button is disabled with a note', async () => {
    await renderDetail({ hasOriginal: false });

    expect(getButton('View original')).toBeDisabled();
    expect(screen.getByText('Original unavailable')).toBeOnTheScreen();
  });

  test('another sticker starts from the same photo record, without a mask', async () => {
    const { stores, sourcePhoto, getRouteName } = await renderDetail();

    await pressButton('View original');
    await pressButton('Make another sticker');

    expect(getRouteName()).toBe('Cutout');
    expect(stores.draft.getState().draft).toMatchObject({
      sourcePhoto,
      stickerId: null,
      initialMaskPath: null,
    });
  });
});

describe('deleting', () => {
  test('a confirmed deletion removes the sticker and leaves the screen', async () => {
    const { getLibrary, sticker, getRouteName } = await renderDetail();

    await pressButton('Delete sticker');
    await pressButton('Delete');

    expect(getLibrary().stickers.get(sticker.id).deleted).toBe(true);
    expect(getRouteName()).toBe('Shelf');
  });

  test('a deletion elsewhere closes both the original photo and the screen below it', async () => {
    const { stores, sticker, getRouteName } = await renderDetail();
    await pressButton('View original');

    await act(() => stores.library.deleteStickers([sticker.id]));

    expect(getRouteName()).toBe('Shelf');
  });

  test('a cancelled deletion keeps the sticker', async () => {
    const { getLibrary, sticker } = await renderDetail();

    await pressButton('Delete sticker');
    await pressButton('Cancel');

    expect(getLibrary().stickers.get(sticker.id).deleted).toBe(false);
  });
});
