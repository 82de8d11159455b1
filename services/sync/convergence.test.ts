import fc from 'fast-check';
import { listReferencedPaths } from '@/domain/deletion';
import { listRecords } from '@/domain/merge';
import { LIBRARY_DIRECTORIES, listStickerPaths } from '@/domain/paths';
import { selectCameras, selectStickers } from '@/domain/selectors';
import { createSimulatedWorld, openSimulatedDevice } from '@/test/sync/simulation';
import { openSyncDevice } from '@/test/sync/syncDevice';
import { parseFileName } from './engine/cloudFormat';

const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;
const SETTLING_ROUND_COUNT = 4;
const DAY_MS = 86_400_000;

const STEP_WEIGHTS = {
  addSticker: 5,
  reusePhoto: 2,
  editSticker: 12,
  placeSticker: 12,
  moveSticker: 4,
  deleteSticker: 2,
  toggleCollectionItem: 3,
  addCamera: 3,
  renameCamera: 3,
  deleteCamera: 2,
  advanceSync: 20,
  finishSync: 20,
  syncManyRenames: 2,
  failCall: 5,
  restartApp: 5,
  removeUnreferencedFiles: 2,
  setOffline: 3,
  setQuotaFull: 3,
  eraseCloud: 1,
};

const scenarioArbitrary = fc.record({
  idSeed: fc.integer({ min: 1, max: 2 ** 31 - 2 }),
  // Conflicts need stickers that the devices share.
  sharedStickerCount: fc.nat(3),
  clockSkews: fc.array(fc.constantFrom(0, 5, -DAY_MS, DAY_MS), { minLength: 3, maxLength: 3 }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      name: fc.oneof(
        ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
          arbitrary: fc.constant(name),
          weight,
        })),
      ),
      argument: fc.nat(255),
    }),
    { maxLength: 60, size: 'max' },
  ),
});

const originalRandom = Math.random;
afterAll(() => (Math.random = originalRandom));

/** Record IDs come from `Math.random` and break ties, so a failure repeats only if it is seeded. */
function seedRandom(seed) {
  let state = seed;
  Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** An unused default camera stays on its own device. */
function listSharedRecords(library) {
  const records = listRecords(library);
  const usedCameraIds = new Set(selectStickers(library).map(({ cameraId }) => cameraId));
  records.cameras = records.cameras.filter(
    ({ id, isDefault, createdAt, updatedAt }) =>
      !isDefault || createdAt !== updatedAt || usedCameraIds.has(id),
  );
  return Object.values(records)
    .flat()
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function listLibraryFiles(device) {
  const directories = Object.values(LIBRARY_DIRECTORIES);
  return (await Promise.all(directories.map(device.files.listFiles))).flat().sort();
}

/** Holds after every step, not only once the devices have converged. */
async function expectUsableLibrary(device) {
  const library = device.getLibrary();
  const paths = new Set(await listLibraryFiles(device));
  const brokenStickers = selectStickers(library).filter(
    (sticker) =>
      library.cameras.get(sticker.cameraId)?.deleted !== false ||
      listStickerPaths(sticker).some((path) => !paths.has(path)),
  );
  expect({ hasCamera: selectCameras(library).length > 0, brokenStickers }).toEqual({
    hasCamera: true,
    brokenStickers: [],
  });
}

async function expectConvergedDevice(world, device, referenceLibrary) {
  const library = device.getLibrary();
  const liveIds = [...world.createdIds].filter((id) => !world.deletedIds.has(id));
  expect(new Set(selectStickers(library).map(({ id }) => id))).toEqual(new Set(liveIds));
  expect(listSharedRecords(library)).toEqual(listSharedRecords(referenceLibrary));
  expect(await device.service.getStatus()).toEqual({ pendingCount: 0, skippedCount: 0 });

  await device.store.removeUnreferencedFiles();
  const paths = [...listReferencedPaths(library, selectStickers(library))].sort();
  expect(await listLibraryFiles(device)).toEqual(paths);
  const contents = await Promise.all(paths.map(device.files.readBytes));
  expect(contents.map(String)).toEqual(paths.map((path) => String(world.fileContents.get(path))));
}

async function expectScenarioToConverge({ idSeed, sharedStickerCount, clockSkews, steps }) {
  seedRandom(idSeed);
  const world = createSimulatedWorld();
  const devices = [];
  for (const skew of clockSkews) devices.push(await openSimulatedDevice(world, skew));
  for (let index = 0; index < sharedStickerCount; index++) await devices[0].steps.addSticker(0);
  for (const device of devices) await device.steps.finishSync();

  for (const { deviceIndex, name, argument } of steps) {
    // A mostly still clock makes equal `updatedAt` values common.
    if (argument % 4 === 0) world.time++;
    await devices[deviceIndex].steps[name](argument);
    await expectUsableLibrary(devices[deviceIndex].getDevice());
  }

  world.isQuotaFull = false;
  for (const device of devices) device.steps.setOffline(0);
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) await device.steps.finishSync();
  }
  const newDevice = await openSyncDevice(world.cloud);
  await newDevice.service.pullChanges();

  expect(world.unexpectedErrors).toEqual([]);
  const library = devices[0].getDevice().getLibrary();
  for (const { getDevice } of devices) await expectConvergedDevice(world, getDevice(), library);
  const livePaths = listReferencedPaths(library, selectStickers(library));
  expect(new Set(await listLibraryFiles(newDevice))).toEqual(livePaths);
  const cloudPaths = (await world.cloud.listNames('file.')).map((name) => parseFileName(name).path);
  expect(new Set(cloudPaths)).toEqual(livePaths);
}

test(
  'three devices converge without losing a live sticker or reviving a deleted one',
  async () => {
    await fc.assert(fc.asyncProperty(scenarioArbitrary, expectScenarioToConverge), {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
    });
  },
  TIMEOUT_MS,
);
