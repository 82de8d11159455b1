import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCamera, buildSticker } from '@/test/builders';
import { grantPro } from '@/test/entitlement';
import { pressButton } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

// A gesture calls JavaScript through a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const CAMERAS = ['First', 'Second'].map((name, sortIndex) => buildCamera({ name, sortIndex }));

async function renderShelf(records = {}) {
  const app = await loadTestApp(records);
  return { ...app, ...(await renderScreen(app.services, 'Shelf')) };
}

async function swipePager(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('paging-gesture'), [{ translationX, velocityX: 0 }]),
  );
}

test('a fresh install shows the hint', async () => {
  await renderShelf();

  expect(screen.getByText('Make your first sticker.')).toBeOnTheScreen();
});

test('the sticker counter is that of the current camera', async () => {
  await renderShelf({ cameras: CAMERAS, stickers: [buildSticker({ cameraId: CAMERAS[1].id })] });

  await pressButton('Next camera');

  expect(screen.getByText('1/24 stickers')).toBeOnTheScreen();
});

test('a Pro user sees no limits', async () => {
  const { services } = await renderShelf();

  await grantPro(services);

  expect(screen.queryByText(/\/(3|24) /)).toBeNull();
});

test('a new camera becomes the current page', async () => {
  await renderShelf();

  await pressButton('Add camera');

  expect(screen.getByText('Camera 2')).toBeOnTheScreen();
});

test('a swipe to the left shows the next camera', async () => {
  await renderShelf({ cameras: CAMERAS });

  await swipePager(-120);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a swipe past the first camera stays on it', async () => {
  await renderShelf({ cameras: CAMERAS });

  await swipePager(120);

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a thumbnail in the strip opens its sticker', async () => {
  const sticker = buildSticker({ cameraId: CAMERAS[0].id });
  const { navigationRef } = await renderShelf({ cameras: CAMERAS, stickers: [sticker] });

  await pressButton(/^Sticker from/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'StickerDetail',
    params: { stickerId: sticker.id },
  });
});
