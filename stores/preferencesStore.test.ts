import { createMemoryStorage } from '@/test/memoryStorage';
import { createPreferencesStore } from './preferencesStore';

async function openStore({ keyValueStorage }) {
  const store = createPreferencesStore(keyValueStorage);
  await store.loadPreferences();
  return store;
}

test('a preference is there after a restart', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).updatePreferences({ appearance: 'dark' });

  expect((await openStore(storage)).getState().appearance).toBe('dark');
});

test('corrupt preferences give the defaults', async () => {
  const storage = createMemoryStorage();
  storage.values.set('v1/preferences', '{"language":');

  expect((await openStore(storage)).getState().language).toBe('system');
});
