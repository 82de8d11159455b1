import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { findAlphaBounds } from '@/imaging/alpha';
import { encodePng } from '@/imaging/images';
import { drawRectImage, getAlphaAt, importTestPhoto, segmentSquares } from '@/test/cutoutFixtures';
import { brushStage, brushTouches, holdStage } from '@/test/cutoutGestures';
import '@/test/mockShelf';
import { openCutoutScreen } from '@/test/openCutoutScreen';
import { getButton, pressButton } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.mock('@/features/editor/StickerEditor', () => ({ StickerEditor: () => null }));

// The 200 × 100 px photo is shown at twice its size, 100 pt below the top of the stage.
const STAGE_CENTER = { x: 200, y: 200 };
const PHOTO_CENTER = { x: 100, y: 50 };
const transparentPhoto = encodePng(drawRectImage({ x: 80, y: 30, width: 40, height: 40 }));

async function liftSubject() {
  await holdStage(STAGE_CENTER);
  await screen.findByText('Subject lifted');
}

async function selectExactBrush(name) {
  await pressButton(name);
  fireEvent.press(screen.getByRole('switch', { name: 'Snap to edges', checked: true }));
}

describe('selecting', () => {
  test('"Next" passes the held subject to the Editor', async () => {
    const { finishCutout, getDraft, getRouteName } = await openCutoutScreen();
    await liftSubject();

    const mask = await finishCutout();

    expect(findAlphaBounds(mask)).toEqual({ x: 50, y: 25, width: 100, height: 50 });
    expect([getRouteName(), getDraft().step]).toEqual(['Editor', 'editor']);
  });

  test('a hold plays a haptic', async () => {
    const { services } = await openCutoutScreen();

    await liftSubject();

    expect(services.haptics.playHaptic).toHaveBeenCalledWith('impact');
  });

  test('a hold shows progress until the subject is found', async () => {
    const { services } = await openCutoutScreen();
    services.segmentation.segmentSubject = () => new Promise(() => undefined);

    await holdStage(STAGE_CENTER);

    expect(screen.getByText('Finding your subject…')).toBeOnTheScreen();
  });

  test('a hold on no subject shows a toast', async () => {
    const { services } = await openCutoutScreen();
    services.segmentation.hasSubject = false;

    await holdStage(STAGE_CENTER);

    expect(await screen.findByText('No subject found here — try another spot.')).toBeOnTheScreen();
  });

  test.each([
    ['beside the photo', [{ x: 200, y: 20 }]],
    ['with two fingers', [STAGE_CENTER, STAGE_CENTER]],
  ])('a hold %s does nothing', async (_description, fingers) => {
    const { services } = await openCutoutScreen();
    const segmentSubject = jest.spyOn(services.segmentation, 'segmentSubject');

    await holdStage(...fingers);

    expect(segmentSubject).not.toHaveBeenCalled();
  });

  test('"Select the main subject" looks beside an empty center', async () => {
    const { services } = await openCutoutScreen();
    jest.spyOn(services.segmentation, 'segmentSubject').mockResolvedValueOnce(null);

    await pressButton('Select the main subject');

    expect(await screen.findByText('Subject lifted')).toBeOnTheScreen();
  });

  test('a second subject can be removed again', async () => {
    const { services, finishCutout } = await openCutoutScreen();
    segmentSquares(services);
    await liftSubject();
    await holdStage({ x: 60, y: 200 });

    await pressButton('Remove subject 2');

    expect(findAlphaBounds(await finishCutout())).toEqual({ x: 80, y: 30, width: 40, height: 40 });
  });

  test('a transparent photo starts with its own shape', async () => {
    const { finishCutout } = await openCutoutScreen(transparentPhoto);

    expect(screen.getByText('This photo is already cut out')).toBeOnTheScreen();
    expect(findAlphaBounds(await finishCutout())).toEqual({ x: 80, y: 30, width: 40, height: 40 });
  });

  test('the shape of a transparent photo can be removed', async () => {
    await openCutoutScreen(transparentPhoto);

    await pressButton('Remove subject 1');

    expect(await screen.findByText('Press and hold your subject')).toBeOnTheScreen();
  });
});

describe('refining', () => {
  test('Keep makes a cutout with no subject selected', async () => {
    const { finishCutout } = await openCutoutScreen();
    await selectExactBrush('Keep');
    fireEvent(screen.getByLabelText('Size'), 'valueChange', 20);

    await brushStage(STAGE_CENTER, { x: 300, y: 200 });

    expect(findAlphaBounds(await finishCutout())).toEqual({ x: 95, y: 45, width: 60, height: 10 });
  });

  test('with everything erased, "Next" is disabled and the screen says why', async () => {
    await openCutoutScreen(transparentPhoto);
    await selectExactBrush('Erase');
    fireEvent(screen.getByLabelText('Size'), 'valueChange', 80);

    await brushStage({ x: 100, y: 180 }, { x: 300, y: 180 });
    await brushStage({ x: 100, y: 220 }, { x: 300, y: 220 });

    expect(await screen.findByText(/^Everything is erased/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a second finger just after the first leaves the undo history empty', async () => {
    await openCutoutScreen(transparentPhoto);
    await pressButton('Erase');

    await brushTouches.pressFingers(STAGE_CENTER);
    await brushTouches.pressFingers(STAGE_CENTER, { x: 240, y: 200 });
    await brushTouches.moveFingers({ x: 100, y: 200 }, { x: 340, y: 200 });
    await brushTouches.releaseFingers();

    expect(getButton('Undo')).toBeDisabled();
  });

  test('a second finger after a long stroke keeps that stroke', async () => {
    const { finishCutout } = await openCutoutScreen();
    await selectExactBrush('Keep');
    await brushTouches.pressFingers({ x: 50, y: 200 });
    await brushTouches.moveFingers(STAGE_CENTER);
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

    await brushTouches.pressFingers(STAGE_CENTER, { x: 240, y: 200 });
    getTime.mockRestore();

    expect(getAlphaAt(await finishCutout(), PHOTO_CENTER)).toBe(255);
  });

  test('a stroke that the system cancels adds no step', async () => {
    await openCutoutScreen();
    await pressButton('Keep');

    await brushTouches.pressFingers(STAGE_CENTER);
    await brushTouches.releaseFingers(State.CANCELLED);

    expect(getButton('Undo')).toBeDisabled();
  });

  test('on a full disk the stroke stays and a toast names the cause', async () => {
    const { services } = await openCutoutScreen();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await selectExactBrush('Keep');
    services.storage.failWrites('ENOSPC');

    await brushStage(STAGE_CENTER);

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeEnabled();
    warn.mockRestore();
  });
});

describe('leaving a new sticker', () => {
  test('closing with no edits discards the draft without a question', async () => {
    const { getDraft, getRouteName } = await openCutoutScreen();

    await pressButton('Close');

    await waitFor(() => expect([getRouteName(), getDraft()]).toEqual(['Shelf', null]));
  });

  test('closing works on a full disk', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { services, getDraft, getRouteName } = await openCutoutScreen();
    services.storage.failWrites('ENOSPC');

    await pressButton('Close');

    await waitFor(() => expect([getRouteName(), getDraft()]).toEqual(['Shelf', null]));
    warn.mockRestore();
  });

  test('closing with a selection asks first', async () => {
    const { getRouteName } = await openCutoutScreen();
    await liftSubject();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(getRouteName()).toBe('Cutout');
  });

  test.each([
    { choice: 'Discard', hasDraft: false },
    { choice: 'Finish later', hasDraft: true },
  ])('"$choice" leaves the screen with hasDraft $hasDraft', async ({ choice, hasDraft }) => {
    const { getRouteName, getDraft } = await openCutoutScreen();
    await liftSubject();
    await pressButton('Close');

    await pressButton(choice);

    await waitFor(() => expect(getRouteName()).toBe('Shelf'));
    expect(getDraft() !== null).toBe(hasDraft);
  });
});

describe('refining a saved sticker', () => {
  async function eraseCenterOfSavedSticker() {
    const cutout = await openCutoutScreen(transparentPhoto, (draft) => ({
      ...draft,
      stickerId: draft.id,
      maskPath: draft.initialMaskPath,
    }));
    await selectExactBrush('Erase');
    await brushStage(STAGE_CENTER);
    return cutout;
  }

  test('"Next" goes back with the new mask', async () => {
    const { finishCutout } = await eraseCenterOfSavedSticker();

    expect(getAlphaAt(await finishCutout(), PHOTO_CENTER)).toBe(0);
  });

  test('discarding the edits goes back with the draft and its mask unchanged', async () => {
    const { draft, getDraft, getRouteName } = await eraseCenterOfSavedSticker();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(getRouteName()).not.toBe('Cutout'));
    expect(getDraft()).toEqual({ ...draft, step: 'editor' });
  });
});

async function openUnreadablePhoto() {
  const { services, stores } = await loadTestApp();
  await stores.draft.startDraft(await importTestPhoto(services));
  jest.spyOn(services.documentFiles, 'readBytes').mockRejectedValueOnce(new Error('Read failed.'));
  await renderScreen(services, 'Cutout');
  await screen.findByText('Couldn’t open this photo');
}

test('a photo that could not be read opens after "Try again"', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await openUnreadablePhoto();

  await pressButton('Try again');

  expect(await screen.findByText('Press and hold your subject')).toBeOnTheScreen();
  warn.mockRestore();
});

test('closing a photo that could not be read asks before it discards the draft', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await openUnreadablePhoto();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  warn.mockRestore();
});
