import { screen } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { createEditDraft, createSourceDraft } from '@/services/photos/draftFiles';
import { buildPhotoFile } from '@/test/photoFixtures';
import { getButton, pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { loadAppWithSticker } from '@/test/savedSticker';
import { useLaunchRecovery } from './hooks/useLaunchRecovery';
import { useStartSticker } from './hooks/useStartSticker';

function MockShelf() {
  useLaunchRecovery();
  return <Button label="Add sticker" onPress={useStartSticker()} />;
}

jest.mock('@/features/shelf/CameraShelf', () => ({ CameraShelf: () => <MockShelf /> }));
jest.mock('@/features/cutout/CutoutWorkspace', () => ({ CutoutWorkspace: () => null }));
jest.mock('@/features/editor/StickerEditor', () => ({ StickerEditor: () => null }));

jest.useFakeTimers();

let app;
let photos;

const getDraft = () => app.stores.draft.getState().draft;

async function launchApp() {
  const { navigationRef } = await renderScreen(app.services, 'Shelf');
  return { listScreens: () => navigationRef.getRootState().routes.map(({ name }) => name) };
}

async function choosePhoto(sourceName) {
  await pressButton('Add sticker');
  await pressButton(sourceName);
}

async function storeDraft(kind, fields = {}) {
  const { services, sticker, sourcePhoto, stores } = app;
  const draft = await (kind === 'edit'
    ? createEditDraft(services, sticker, sourcePhoto)
    : createSourceDraft(services, sourcePhoto));
  await stores.draft.startDraft({ ...draft, ...fields });
  return getDraft();
}

beforeEach(async () => {
  app = await loadAppWithSticker();
  photos = app.services.photos;
});

describe('the Source Picker', () => {
  test.each([
    [/Take photo/, 'camera'],
    [/Choose from library/, 'library'],
  ])('%s imports a photo of origin %s and opens Cutout', async (sourceName, origin) => {
    photos.pickResult = {
      status: 'picked',
      photo: await photos.createPickedPhoto(buildPhotoFile()),
    };
    const { listScreens } = await launchApp();

    await choosePhoto(sourceName);

    expect(photos.pickPhoto).toHaveBeenCalledWith(origin);
    expect(getDraft().workingSize).toEqual({ width: 120, height: 80 });
    expect(listScreens()).toEqual(['Shelf', 'Cutout']);
  });

  test('progress is shown until the picker answers', async () => {
    photos.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await launchApp();

    await choosePhoto(/Choose from library/);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a cancelled picker leaves no dialog and no draft', async () => {
    await launchApp();

    await choosePhoto(/Choose from library/);

    expect(getButton('Add sticker')).toBeOnTheScreen();
    expect(getDraft()).toBeNull();
  });

  test('a denied camera permission offers the settings', async () => {
    photos.pickResult = { status: 'cameraDenied' };
    await launchApp();

    await choosePhoto(/Take photo/);
    await pressButton('Open Settings');

    expect(photos.openSettings).toHaveBeenCalled();
  });

  test('without a camera, the library is offered', async () => {
    photos.pickPhoto.mockResolvedValueOnce({ status: 'cameraUnavailable' });
    await launchApp();

    await choosePhoto(/Take photo/);
    await pressButton('Choose from library');

    expect(photos.pickPhoto).toHaveBeenLastCalledWith('library');
  });

  test('a rejected photo gets a message that names the cause', async () => {
    const size = { width: 20000, height: 20000 };
    const photo = await photos.createPickedPhoto(buildPhotoFile(), size);
    photos.pickResult = { status: 'picked', photo };
    await launchApp();

    await choosePhoto(/Choose from library/);

    expect(screen.getByText(/more than 200 megapixels/)).toBeOnTheScreen();
  });

  test('a draft whose offer was dismissed is offered again before a new import', async () => {
    const draft = await storeDraft('new');
    await launchApp();
    await pressButton('Close');

    await pressButton('Add sticker');

    expect(getButton('Continue')).toBeOnTheScreen();
    expect(getDraft()).toBe(draft);
  });
});

describe('at launch', () => {
  test.each([
    ['new', 'cutout', ['Shelf', 'Cutout']],
    ['new', 'editor', ['Shelf', 'Cutout', 'Editor']],
    ['edit', 'editor', ['Shelf', 'StickerDetail', 'Editor']],
    ['edit', 'cutout', ['Shelf', 'StickerDetail', 'Editor', 'Cutout']],
  ])('a draft of kind "%s" continues at its %s step', async (kind, step, expectedScreens) => {
    const { style } = await storeDraft(kind, { step });
    await app.stores.draft.updateDraft({ style: { ...style, outlineWidth: 4 } });
    const { listScreens } = await launchApp();

    await pressButton('Continue');

    expect(listScreens()).toEqual(expectedScreens);
  });

  test('discarding removes the draft and its files', async () => {
    await storeDraft('new');
    await launchApp();

    await pressButton('Discard');

    expect(getDraft()).toBeNull();
    expect(await app.services.documentFiles.listFiles('drafts')).toEqual([]);
  });

  test('a draft whose new sticker is already saved is dropped', async () => {
    await storeDraft('new', { id: app.sticker.id });

    await launchApp();

    expect(getDraft()).toBeNull();
  });

  test('an edit that equals the saved sticker is dropped', async () => {
    await storeDraft('edit');

    await launchApp();

    expect(getDraft()).toBeNull();
  });

  test('an edit of a deleted sticker is dropped', async () => {
    await storeDraft('edit', { step: 'cutout' });
    await app.stores.library.deleteStickers([app.sticker.id]);

    await launchApp();

    expect(getDraft()).toBeNull();
  });

  test('a draft that has lost its photo is dropped', async () => {
    const { workingPath } = await storeDraft('new');
    await app.services.documentFiles.removeFile(workingPath);

    await launchApp();

    expect(getDraft()).toBeNull();
  });

  test('Android’s pending photo opens in Cutout', async () => {
    photos.pendingPhoto = await photos.createPickedPhoto(buildPhotoFile());

    const { listScreens } = await launchApp();

    expect(listScreens()).toEqual(['Shelf', 'Cutout']);
  });

  test('a pending photo does not replace a draft that is continued', async () => {
    const draft = await storeDraft('new');
    photos.pendingPhoto = await photos.createPickedPhoto(buildPhotoFile());
    await launchApp();

    await pressButton('Continue');

    expect(getDraft()).toBe(draft);
  });
});
