import { ImageFormat } from '@shopify/react-native-skia';
import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { NativeModules } from 'react-native';
import { createId } from '@/domain/ids';
import { getBillingModule } from '@/modules/billing';
import { getCloudKitModule, getDriveAuthorizationModule } from '@/modules/cloud-storage';
import { getColorSpaceModule } from '@/modules/color-space';
import { getSegmentationModule } from '@/modules/segmentation';
import { createDeviceServices } from '@/services/createDeviceServices';
import { buildDiscFile, buildPhotoFile, readImageFile } from '@/test/photoFixtures';
import { pressButton } from '@/test/pressButton';
import { App } from './App';

// The real NetInfo runs, because its JavaScript is what sends reachability requests.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);
jest.mock('@/modules/billing');
jest.mock('@/modules/cloud-storage');
jest.mock('@/modules/color-space');
jest.mock('@/modules/segmentation');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PHOTO_SIZE = { width: 128, height: 128 };

function writePhotoFile() {
  const file = new File(Paths.cache, `${createId()}.jpg`);
  file.write(buildPhotoFile(PHOTO_SIZE, ImageFormat.JPEG));
  return { uri: file.uri, ...PHOTO_SIZE };
}

function mockNativeModules() {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const release = () => undefined;
  const image = { ...PHOTO_SIZE, release, saveAsync: async () => writePhotoFile() };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [writePhotoFile()] });
  ImageManipulator.manipulate.mockReturnValue({
    release,
    resize: jest.fn(),
    renderAsync: async () => image,
  });
  getColorSpaceModule.mockReturnValue({ renderSrgbImage: async () => image });
  getBillingModule.mockReturnValue({
    queryProducts: async () => [],
    queryTransactions: async () => [],
    addListener: () => ({ remove: release }),
  });
  getSegmentationModule.mockReturnValue({
    prepareModel: async () => undefined,
    async segmentSubject(_photoUri, _x, _y, maskUri) {
      new File(maskUri).create({ intermediates: true });
      new File(maskUri).write(buildDiscFile(PHOTO_SIZE.width));
      return 'mask';
    },
  });
}

/** Makes a sticker, shares it, and visits the grid and Settings. */
async function runSession() {
  render(<App services={createDeviceServices()} />);
  await pressButton('Add sticker');
  await pressButton(/^Choose from library/);
  await pressButton('Select the main subject');
  await pressButton('Next');
  await pressButton('Save sticker');
  await pressButton('Save');
  await pressButton(/^Sticker from/);
  await pressButton('Share');
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  for (const name of ['Back', 'Collection', 'Back', 'Settings']) await pressButton(name);
  await screen.findByRole('switch');
  screen.unmount();
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
let networkEntryPoints;

beforeAll(async () => {
  for (const name of NETWORK_GLOBALS) globalThis[name] = jest.fn(() => new Promise(() => {}));
  networkEntryPoints = [
    ...NETWORK_GLOBALS.map((name) => globalThis[name]),
    jest.spyOn(File, 'downloadFileAsync'),
    jest.spyOn(File.prototype, 'upload'),
    getCloudKitModule,
    getDriveAuthorizationModule,
  ];
  mockNativeModules();
  await runSession();
}, 180_000);

test('the device services take a picked photo to a shared transparent PNG', async () => {
  const [sharedUri] = Sharing.shareAsync.mock.lastCall;

  const { size, getPixel } = readImageFile(await new File(sharedUri).bytes());

  expect([getPixel(0, 0)[3], getPixel(size.width / 2, size.height / 2)[3]]).toEqual([0, 255]);
});

test('a session with sync off makes no network request', () => {
  const calls = networkEntryPoints.flatMap((entryPoint) => entryPoint.mock.calls);

  expect(calls.map(([url]) => String(url))).toEqual([]);
});
