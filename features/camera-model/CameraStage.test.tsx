import { Canvas } from '@react-three/fiber';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCamera, buildSticker } from '@/test/builders';
import { getButton } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

const CAMERA = buildCamera({ name: 'Trips' });
const STICKER = buildSticker({ cameraId: CAMERA.id });

async function renderShelf(params) {
  const { services } = await loadTestApp({ cameras: [CAMERA], stickers: [STICKER] });
  return renderScreen(services, 'Shelf', params);
}

test('a screen reader turns the camera and hears the face', async () => {
  await renderShelf();
  const model = screen.getByRole('adjustable', { name: 'Trips, 3D camera' });

  fireEvent(model, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(model).toHaveAccessibilityValue({ text: 'Right' });
});

describe('when GL fails to start', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    Canvas.mockImplementation(() => {
      throw new Error('Error creating WebGL context.');
    });
  });

  afterEach(() => {
    console.error.mockRestore();
    Canvas.mockImplementation(() => null);
  });

  test('the shelf says so and still lists the stickers', async () => {
    await renderShelf();

    expect(screen.getByText(/3D view isn’t available/)).toBeOnTheScreen();
    expect(getButton(/^Sticker from/)).toBeOnTheScreen();
  });

  test('the save animation ends', async () => {
    const { navigationRef } = await renderShelf({ landingStickerId: STICKER.id });

    expect(navigationRef.getCurrentRoute().params.landingStickerId).toBeUndefined();
  });
});
