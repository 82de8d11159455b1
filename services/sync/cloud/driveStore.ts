import { z } from 'zod';
import type { DriveAuthorizationModule } from '@/modules/cloud-storage';
import type { FileStorage } from '../../files/FileStorage';
import { parseJson } from '../../keyValue/KeyValueStorage';
import { CloudError, isCloudError, type CloudChanges, type CloudStore } from './CloudStore';
import {
  createDriveClient,
  DriveError,
  HTTP_UNAUTHORIZED,
  parseResponse,
  TRANSFER_TIMEOUT_MS,
  type SendRequest,
} from './driveClient';

const API_URL = 'https://www.googleapis.com/drive/v3';
const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable';
const APP_DATA_SPACE = 'appDataFolder';
const LIST_PARAMETERS = { spaces: APP_DATA_SPACE, pageSize: '1000' };
const INVALID_PAGE_TOKEN_STATUSES = [400, 404, 410];

const fileSchema = z.object({ id: z.string(), name: z.string() });
const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });
const startTokenSchema = z.object({ startPageToken: z.string() });
const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});
const changeListSchema = z.object({
  changes: z.array(
    z.object({ fileId: z.string(), removed: z.boolean(), file: fileSchema.optional() }),
  ),
  nextPageToken: z.string().optional(),
  newStartPageToken: z.string().optional(),
});
/** `filePageToken` is present until the initial listing of the files has ended. */
const cursorSchema = z.object({ changeToken: z.string(), filePageToken: z.string().optional() });

function hasStatus(error: unknown, statuses: number[]): error is DriveError {
  return error instanceof DriveError && statuses.includes(error.status);
}

/** Each object is one file in the app's hidden Drive folder. */
export function createDriveStore(
  getAuthorization: () => DriveAuthorizationModule,
  files: FileStorage,
  sendRequest: SendRequest,
): CloudStore {
  const { authorizeRequests, requestResource } = createDriveClient(getAuthorization, sendRequest);

  async function getJson<Body>(
    resource: string,
    parameters: Record<string, string>,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const url = `${API_URL}/${resource}?${new URLSearchParams(parameters)}`;
    return parseResponse(await requestResource(url), schema);
  }

  /** Resolves to null if Drive rejects the access token. */
  async function fetchAccountId(isInteractive: boolean): Promise<string | null> {
    await authorizeRequests(isInteractive);
    try {
      const { user } = await getJson('about', { fields: 'user(permissionId)' }, aboutSchema);
      return user.permissionId;
    } catch (error) {
      if (hasStatus(error, [HTTP_UNAUTHORIZED])) return null;
      throw error;
    }
  }

  async function listFilePage(changeToken: string, pageToken?: string): Promise<CloudChanges> {
    const fields = 'nextPageToken,files(id,name)';
    const parameters = { ...LIST_PARAMETERS, fields, ...(pageToken && { pageToken }) };
    const page = await getJson('files', parameters, fileListSchema);
    const cursor = JSON.stringify({ changeToken, filePageToken: page.nextPageToken });
    // The changes since `changeToken` follow the last page, since paging is not a snapshot.
    return { added: page.files, removedIds: [], cursor, hasMore: true };
  }

  async function listChangePage(pageToken: string): Promise<CloudChanges> {
    const fields = 'nextPageToken,newStartPageToken,changes(fileId,removed,file(id,name))';
    const parameters = { ...LIST_PARAMETERS, fields, pageToken };
    const page = await getJson('changes', parameters, changeListSchema);
    return {
      added: page.changes.flatMap(({ removed, file }) => (file && !removed ? [file] : [])),
      removedIds: page.changes.filter(({ removed }) => removed).map(({ fileId }) => fileId),
      cursor: JSON.stringify({ changeToken: page.nextPageToken ?? page.newStartPageToken }),
      hasMore: page.nextPageToken !== undefined,
    };
  }

  return {
    async getAccountId(isInteractive) {
      // The client clears a rejected token, so the second attempt has a new one.
      const accountId =
        (await fetchAccountId(isInteractive)) ?? (await fetchAccountId(isInteractive));
      if (accountId === null)
        throw new CloudError('noAccount', 'Drive rejected a new access token.');
      return accountId;
    },

    /** Drive creates the folder itself. */
    createStore: async () => undefined,

    async listChanges(cursor) {
      if (cursor === null) {
        const { startPageToken } = await getJson('changes/startPageToken', {}, startTokenSchema);
        return listFilePage(startPageToken);
      }
      const tokens = parseJson(cursor, cursorSchema);
      if (!tokens) throw new CloudError('cursorExpired', `cursor is malformed: ${cursor}`);
      try {
        return await (tokens.filePageToken
          ? listFilePage(tokens.changeToken, tokens.filePageToken)
          : listChangePage(tokens.changeToken));
      } catch (error) {
        if (!hasStatus(error, INVALID_PAGE_TOKEN_STATUSES)) throw error;
        throw new CloudError('cursorExpired', error.message);
      }
    },

    async uploadObject(name, path) {
      const body = await files.readBytes(path);
      const session = await requestResource(UPLOAD_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json; charset=UTF-8' },
        body: JSON.stringify({ name, parents: [APP_DATA_SPACE] }),
      });
      const sessionUrl = session.headers.get('Location');
      if (!sessionUrl) throw new CloudError('unknown', `The upload of ${name} has no Location.`);
      const response = await requestResource(sessionUrl, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      return parseResponse(response, fileSchema).id;
    },

    async downloadObject(id, path) {
      const url = `${API_URL}/files/${encodeURIComponent(id)}?alt=media`;
      const { bytes } = await requestResource(url, { timeoutMs: TRANSFER_TIMEOUT_MS });
      await files.writeBytes(path, bytes);
    },

    async deleteObject(id) {
      try {
        await requestResource(`${API_URL}/files/${encodeURIComponent(id)}`, { method: 'DELETE' });
      } catch (error) {
        if (!isCloudError(error, 'notFound')) throw error;
      }
    },
  };
}
