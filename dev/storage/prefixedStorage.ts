import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

/** The part of AsyncStorage whose keys start with `prefix`. */
export function createPrefixedStorage(prefix: string): KeyValueStorage {
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await AsyncStorage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: (entries) =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
  };
}
