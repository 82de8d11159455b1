import { createMemoryStorage } from '@/test/memoryStorage';
import { CRASH_RETRY_DELAY_MS, createCrashGuard } from './crashGuard';

const completeTask = async () => 'result';

/** Starts a guarded task that never ends, as seen by the next process. */
function simulateCrash(storage) {
  return new Promise((resolve) => {
    void createCrashGuard(storage)(() => new Promise(() => resolve(undefined)));
  });
}

afterEach(() => jest.restoreAllMocks());

test('a task that rejected is not taken for a crash', async () => {
  const { keyValueStorage } = createMemoryStorage();
  const failTask = () => Promise.reject(new Error('Failed'));
  await expect(createCrashGuard(keyValueStorage)(failTask)).rejects.toThrow('Failed');

  expect(await createCrashGuard(keyValueStorage)(completeTask)).toBe('result');
});

test('after a crash, later launches skip the task', async () => {
  const { keyValueStorage } = createMemoryStorage();
  await simulateCrash(keyValueStorage);

  expect(await createCrashGuard(keyValueStorage)(completeTask)).toBeNull();
  expect(await createCrashGuard(keyValueStorage)(completeTask)).toBeNull();
});

test('the task is tried again after the retry delay', async () => {
  const { keyValueStorage } = createMemoryStorage();
  await simulateCrash(keyValueStorage);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + CRASH_RETRY_DELAY_MS);

  expect(await createCrashGuard(keyValueStorage)(completeTask)).toBe('result');
});
