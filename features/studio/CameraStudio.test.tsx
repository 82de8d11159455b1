import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildCamera, buildStickers } from '@/test/builders';
import '@/test/mockShelf';
import { pressButton, pressElement } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

async function renderStudio({ stickerCount = 0, ...fields } = {}) {
  const camera = buildCamera({ name: 'Trips', ...fields });
  const stickers = buildStickers(stickerCount, { cameraId: camera.id });
  const { services, getLibrary } = await loadTestApp({ cameras: [camera], stickers });
  const { getRouteName } = await renderScreen(services, 'Studio', { cameraId: camera.id });
  return { getRouteName, getCamera: () => getLibrary().cameras.get(camera.id) };
}

const pressSwatch = (group, name) =>
  pressElement(within(screen.getByLabelText(group)).getByRole('radio', { name }));

async function submitName(name) {
  await pressButton('Rename Trips');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

test.each([
  ['Body color', 'Blue', { bodyColor: '#8FB8DE' }],
  ['Accent color', 'Red', { accentColor: '#D9564A' }],
  ['Material', 'Metal', { material: 'metal' }],
])('choosing a %s saves it', async (group, name, expected) => {
  const { getCamera } = await renderStudio();

  await pressSwatch(group, name);

  expect(getCamera()).toMatchObject(expected);
});

test('a custom color is saved when its slider is released', async () => {
  const { getCamera } = await renderStudio({ bodyColor: '#FF0000' });
  await pressSwatch('Body color', 'Custom color');

  await act(async () => fireEvent(screen.getByLabelText('Hue'), 'slidingComplete', 240));

  expect(getCamera().bodyColor).toBe('#0000FF');
});

test('a custom color keeps its hue while its lightness is 0', async () => {
  const { getCamera } = await renderStudio({ bodyColor: '#00FF00' });
  await pressSwatch('Body color', 'Custom color');

  fireEvent(screen.getByLabelText('Lightness'), 'valueChange', 0);
  fireEvent(screen.getByLabelText('Lightness'), 'valueChange', 20);
  await pressButton('Done');

  expect(getCamera().bodyColor).toBe('#006600');
});

test('a new name is trimmed', async () => {
  const { getCamera } = await renderStudio();

  await submitName('  Summer  ');

  expect(getCamera().name).toBe('Summer');
});

test('a name of 31 characters shows an error and is not saved', async () => {
  const { getCamera } = await renderStudio();

  await submitName('x'.repeat(31));

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
  expect(getCamera().name).toBe('Trips');
});

test('the delete confirmation counts the stickers that go with the camera', async () => {
  await renderStudio({ stickerCount: 5 });

  await pressButton('Delete camera');

  expect(screen.getByText(/Its 5 stickers will be deleted/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the camera', async () => {
  const { getCamera } = await renderStudio();
  await pressButton('Delete camera');

  await pressButton('Cancel');

  expect(getCamera().deleted).toBe(false);
});

test('confirming deletes the camera and returns to the shelf', async () => {
  const { getCamera, getRouteName } = await renderStudio();
  await pressButton('Delete camera');

  await pressButton('Delete camera');

  expect(getCamera().deleted).toBe(true);
  expect(getRouteName()).toBe('Shelf');
});
