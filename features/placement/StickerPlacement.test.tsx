import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCamera, buildSticker } from '@/test/builders';
import '@/test/mockShelf';
import { pressButton, pressControl } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

async function renderPlacement(fields = {}) {
  const camera = buildCamera();
  const sticker = buildSticker({ cameraId: camera.id, ...fields });
  const { services, stores, getLibrary } = await loadTestApp({
    cameras: [camera],
    stickers: [sticker],
  });
  const { getRouteName } = await renderScreen(services, 'Placement', { stickerId: sticker.id });
  const getPlacement = () => getLibrary().stickers.get(sticker.id).placement;
  return { sticker, services, stores, getRouteName, getPlacement };
}

test('"Done" saves the face, size and angle of the one-finger controls', async () => {
  const { getPlacement } = await renderPlacement();

  await pressControl('radio', 'Back');
  fireEvent(screen.getByLabelText('Size'), 'valueChange', 150);
  fireEvent(screen.getByLabelText('Angle'), 'valueChange', -45);
  await pressButton('Done');

  expect(getPlacement()).toMatchObject({ face: 'back', scale: 1.5, rotationDeg: -45 });
});

test('"Cancel" leaves the placement unchanged', async () => {
  const { sticker, getPlacement, getRouteName } = await renderPlacement();

  await pressButton('Move up');
  await pressButton('Cancel');

  expect(getPlacement()).toEqual(sticker.placement);
  expect(getRouteName()).toBe('Shelf');
});

test('a sticker without a placement starts in a free slot', async () => {
  const { getPlacement } = await renderPlacement({ placement: null });

  await pressButton('Done');

  expect(getPlacement()).toMatchObject({ face: 'front' });
});

test('a failed save keeps the screen and the edit', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { services } = await renderPlacement();
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('EIO'));

  await pressControl('radio', 'Top');
  await pressButton('Done');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Top' })).toBeChecked();
});

test('the screen closes if the sticker is deleted elsewhere', async () => {
  const { sticker, stores, getRouteName } = await renderPlacement();

  await act(() => stores.library.deleteStickers([sticker.id]));

  expect(getRouteName()).toBe('Shelf');
});
