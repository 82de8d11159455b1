import type { CloudStore } from './CloudStore';

export type CloudMethod = keyof CloudStore;

/** Decides whether, when and on which store `sendCall` runs. */
export type CloudInterceptor = <Result>(
  method: CloudMethod,
  sendCall: (cloudStore: CloudStore) => Promise<Result>,
) => Promise<Result>;

export function interceptCloudStore(interceptCall: CloudInterceptor): CloudStore {
  return {
    getAccountId: (isInteractive) =>
      interceptCall('getAccountId', (store) => store.getAccountId(isInteractive)),
    createStore: () => interceptCall('createStore', (store) => store.createStore()),
    listChanges: (cursor) => interceptCall('listChanges', (store) => store.listChanges(cursor)),
    uploadObject: (name, path) =>
      interceptCall('uploadObject', (store) => store.uploadObject(name, path)),
    downloadObject: (id, path) =>
      interceptCall('downloadObject', (store) => store.downloadObject(id, path)),
    deleteObject: (id) => interceptCall('deleteObject', (store) => store.deleteObject(id)),
  };
}
