import { createDevSyncPlatform } from '@/dev/sync/devSyncPlatform';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createMockCloudKit } from '@/test/sync/mockCloudKit';
import { createMockDrive } from '@/test/sync/mockDrive';

const IMAGE_BYTES = Uint8Array.of(0x89, 0x50, 0, 0xff);
const RETRY_AFTER_SECONDS = 30;

function connectDirectory(storage) {
  const { cloudStore, simulation } = createDevSyncPlatform(storage, storage.cacheFiles);
  const setFault = (fault) =>
    simulation.setState({ fault, retryAfterMs: RETRY_AFTER_SECONDS * 1000 });
  return { cloudStore, setFault };
}

function connectCloudKit(storage) {
  const { cloudStore, state } = createMockCloudKit(storage);
  const faults = {
    noAccount: { error: { code: 'notAuthenticated' } },
    offline: { error: { code: 'networkUnavailable' } },
    quotaFull: { isQuotaFull: true },
    retryLater: { error: { code: 'requestRateLimited', retryAfterSeconds: RETRY_AFTER_SECONDS } },
  };
  return { cloudStore, state, setFault: (fault) => Object.assign(state, faults[fault]) };
}

function connectDrive(storage) {
  const { connectCloud, state, expireToken } = createMockDrive(2);
  const headers = { 'Retry-After': String(RETRY_AFTER_SECONDS) };
  const faults = {
    noAccount: { authorizationStatus: 'unauthorized' },
    offline: { isOffline: true },
    quotaFull: { isQuotaFull: true },
    retryLater: { queuedErrors: [[429, 'rateLimitExceeded', headers]] },
  };
  const setFault = (fault) => Object.assign(state, faults[fault]);
  return { cloudStore: connectCloud(storage.documentFiles), state, expireToken, setFault };
}

async function openStore(connectStore) {
  const storage = createMemoryStorage();
  const connection = connectStore(storage);
  const { cloudStore } = connection;
  await storage.documentFiles.writeBytes('image.png', IMAGE_BYTES);
  await cloudStore.getAccountId(false);
  await cloudStore.createStore();
  const uploadImage = (name) => cloudStore.uploadObject(name, 'image.png');
  return { ...connection, files: storage.documentFiles, uploadImage };
}

async function listAllChanges(cloudStore, initialCursor = null) {
  const changes = { added: [], removedIds: [], cursor: initialCursor };
  for (let hasMore = true; hasMore;) {
    const page = await cloudStore.listChanges(changes.cursor);
    changes.added.push(...page.added);
    changes.removedIds.push(...page.removedIds);
    changes.cursor = page.cursor;
    hasMore = page.hasMore;
  }
  return changes;
}

describe.each([
  ['directory', connectDirectory],
  ['CloudKit', connectCloudKit],
  ['Drive', connectDrive],
])('the %s store', (_storeName, connectStore) => {
  test('downloads the uploaded bytes', async () => {
    const { cloudStore, files, uploadImage } = await openStore(connectStore);

    await cloudStore.downloadObject(await uploadImage('a'), 'new/copy.png');

    expect([...(await files.readBytes('new/copy.png'))]).toEqual([...IMAGE_BYTES]);
  });

  test('lists every object, over as many pages as needed', async () => {
    const { cloudStore, uploadImage } = await openStore(connectStore);
    const expectedObjects = [];
    for (const name of 'abcde') expectedObjects.push({ id: await uploadImage(name), name });

    expect((await listAllChanges(cloudStore)).added).toEqual(expectedObjects);
  });

  test('lists only the additions and removals after a cursor', async () => {
    const { cloudStore, uploadImage } = await openStore(connectStore);
    await uploadImage('unchanged');
    const removedId = await uploadImage('removed');
    const { cursor } = await listAllChanges(cloudStore);
    await cloudStore.deleteObject(removedId);
    const addedId = await uploadImage('added');

    expect(await listAllChanges(cloudStore, cursor)).toMatchObject({
      added: [{ id: addedId, name: 'added' }],
      removedIds: [removedId],
    });
  });

  test('accepts a repeated upload, and lists the ID of each attempt', async () => {
    const { cloudStore, uploadImage } = await openStore(connectStore);

    const ids = [await uploadImage('a'), await uploadImage('a')];

    const { added } = await listAllChanges(cloudStore);
    expect(new Set(added.map(({ id }) => id))).toEqual(new Set(ids));
  });

  test('accepts a repeated deletion', async () => {
    const { cloudStore, uploadImage } = await openStore(connectStore);
    const id = await uploadImage('a');
    await cloudStore.deleteObject(id);

    await expect(cloudStore.deleteObject(id)).resolves.toBeUndefined();
  });

  test('rejects the download of a deleted object with notFound', async () => {
    const { cloudStore, uploadImage } = await openStore(connectStore);
    const id = await uploadImage('a');
    await cloudStore.deleteObject(id);

    await expect(cloudStore.downloadObject(id, 'copy.png')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(['noAccount', 'offline'])('reports %s when asked for the account', async (code) => {
    const { cloudStore, setFault } = await openStore(connectStore);
    setFault(code);

    await expect(cloudStore.getAccountId(false)).rejects.toMatchObject({ code });
  });

  test('rejects an upload with quotaFull when it is full', async () => {
    const { setFault, uploadImage } = await openStore(connectStore);
    setFault('quotaFull');

    await expect(uploadImage('a')).rejects.toMatchObject({ code: 'quotaFull' });
  });

  test('still deletes and lists when it is full', async () => {
    const { cloudStore, setFault, uploadImage } = await openStore(connectStore);
    const id = await uploadImage('a');
    setFault('quotaFull');

    await cloudStore.deleteObject(id);

    expect((await listAllChanges(cloudStore)).added).toEqual([]);
  });

  test("passes on the server's retry delay", async () => {
    const { cloudStore, setFault } = await openStore(connectStore);
    setFault('retryLater');

    await expect(cloudStore.listChanges(null)).rejects.toMatchObject({
      code: 'retryLater',
      retryAfterMs: RETRY_AFTER_SECONDS * 1000,
    });
  });
});

describe('CloudKit', () => {
  test.each([
    ['accountTemporarilyUnavailable', 'noAccount'],
    ['changeTokenExpired', 'cursorExpired'],
    ['zoneNotFound', 'storeMissing'],
    ['userDeletedZone', 'storeDeleted'],
    ['zoneBusy', 'retryLater'],
    ['other', 'unknown'],
  ])('%s becomes %s', async (nativeCode, code) => {
    const { cloudStore, state } = await openStore(connectCloudKit);
    state.error = { code: nativeCode };

    await expect(cloudStore.listChanges(null)).rejects.toMatchObject({ code });
  });
});

describe('Drive', () => {
  test.each([
    [403, 'userRateLimitExceeded', 'retryLater'],
    [403, 'rateLimitExceeded', 'retryLater'],
    [503, 'backendError', 'retryLater'],
    [403, 'insufficientPermissions', 'noAccount'],
    [403, 'accessNotConfigured', 'unknown'],
  ])('%i %s becomes %s', async (status, reason, code) => {
    const { state, uploadImage } = await openStore(connectDrive);
    state.queuedErrors.push([status, reason]);

    await expect(uploadImage('a')).rejects.toMatchObject({ code });
  });

  test('an expired token is replaced during the account check', async () => {
    const { cloudStore, expireToken } = await openStore(connectDrive);
    expireToken();

    await expect(cloudStore.getAccountId(false)).resolves.toBe('drive-user');
  });

  test('a token that expires during a sync ends it, since a new one may have another account', async () => {
    const { expireToken, uploadImage } = await openStore(connectDrive);
    expireToken();

    await expect(uploadImage('a')).rejects.toMatchObject({ code: 'retryLater' });
  });

  test('a rejected new token means noAccount', async () => {
    const { cloudStore, state } = await openStore(connectDrive);
    state.queuedErrors.push([401, 'authError'], [401, 'authError']);

    await expect(cloudStore.getAccountId(false)).rejects.toMatchObject({ code: 'noAccount' });
  });

  test('a rejected page token means cursorExpired', async () => {
    const { cloudStore, state } = await openStore(connectDrive);
    const { cursor } = await listAllChanges(cloudStore);
    state.queuedErrors.push([400, 'invalid']);

    await expect(cloudStore.listChanges(cursor)).rejects.toMatchObject({ code: 'cursorExpired' });
  });

  test('a file deleted during the first listing is reported by that listing', async () => {
    const { cloudStore, uploadImage } = await openStore(connectDrive);
    const id = await uploadImage('a');
    const firstPage = await cloudStore.listChanges(null);
    await cloudStore.deleteObject(id);

    expect(firstPage.hasMore).toBe(true);
    expect((await listAllChanges(cloudStore, firstPage.cursor)).removedIds).toEqual([id]);
  });
});
