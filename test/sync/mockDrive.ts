import type { DriveAuthorization, DriveAuthorizationModule } from '@/modules/cloud-storage';
import type { FileStorage } from '@/services/files/FileStorage';
import { createDriveStore } from '@/services/sync/cloud/driveStore';

const ORIGIN = 'https://www.googleapis.com';
const APP_DATA_SPACE = 'appDataFolder';

function createErrorResponse(status: number, reason: string, headers = {}): Response {
  return Response.json({ error: { code: status, errors: [{ reason }] } }, { status, headers });
}

/** Drive API v3 and Play services' tokens, in memory. It opens no socket. */
export function createMockDrive(maxPageSize = 1000) {
  const files = new Map<string, { name: string; bytes: Uint8Array }>();
  const changedIds: string[] = [];
  const uploadNames: string[] = [];
  let tokenNumber = 1;
  let cachedToken = 'token-1';

  const state = {
    authorizationStatus: 'authorized' as DriveAuthorization['status'],
    isQuotaFull: false,
    isOffline: false,
    /** Each of the next requests gets one of these errors. */
    queuedErrors: [] as Parameters<typeof createErrorResponse>[],
    requestCount: 0,
    uploadedNames: [] as string[],
    /** Request and response bodies together. */
    byteCount: 0,
  };

  const authorization: DriveAuthorizationModule = {
    getAccessToken: async () =>
      state.authorizationStatus === 'authorized'
        ? { status: 'authorized', accessToken: cachedToken }
        : { status: state.authorizationStatus },
    async clearAccessToken(token) {
      if (token === cachedToken) cachedToken = `token-${tokenNumber}`;
    },
  };

  function describeFile(id: string) {
    const file = files.get(id);
    return file && { id, name: file.name };
  }

  /** Both listings page through the change log, so a deletion does not shift later pages. */
  function listPage(resource: 'files' | 'changes', query: URLSearchParams): Response {
    const start = Number(query.get('pageToken') ?? 0);
    if (!(start <= changedIds.length)) return createErrorResponse(400, 'invalid');
    const end = start + Math.min(maxPageSize, Number(query.get('pageSize') ?? 100));
    const ids = query.get('spaces') === APP_DATA_SPACE ? changedIds.slice(start, end) : [];
    const nextPageToken = end < changedIds.length ? String(end) : undefined;
    if (resource === 'files') {
      return Response.json({ nextPageToken, files: ids.flatMap((id) => describeFile(id) ?? []) });
    }
    return Response.json({
      nextPageToken,
      newStartPageToken: nextPageToken ? undefined : String(changedIds.length),
      changes: ids.map((id) => ({ fileId: id, removed: !files.has(id), file: describeFile(id) })),
    });
  }

  function handleUpload(query: URLSearchParams, { method, body }: RequestInit): Response {
    if (state.isQuotaFull) return createErrorResponse(403, 'storageQuotaExceeded');
    if (method === 'POST') {
      const { name, parents } = JSON.parse(body as string);
      if (parents?.[0] !== APP_DATA_SPACE) return createErrorResponse(403, 'insufficientScopes');
      const sessionQuery = `uploadType=resumable&upload_id=${uploadNames.push(name) - 1}`;
      const headers = { Location: `${ORIGIN}/upload/drive/v3/files?${sessionQuery}` };
      return new Response(null, { headers });
    }
    const id = `file-${changedIds.length}`;
    const name = uploadNames[Number(query.get('upload_id'))];
    files.set(id, { name, bytes: body as Uint8Array });
    changedIds.push(id);
    state.uploadedNames.push(name);
    return Response.json(describeFile(id));
  }

  function handleFile(id: string, query: URLSearchParams, { method }: RequestInit): Response {
    const file = files.get(id);
    if (!file) return createErrorResponse(404, 'notFound');
    if (method !== 'DELETE') {
      if (query.get('alt') !== 'media') return Response.json(describeFile(id));
      return new Response(file.bytes.slice());
    }
    files.delete(id);
    changedIds.push(id);
    return new Response(null, { status: 204 });
  }

  function routeRequest({ pathname, searchParams: query }: URL, request: RequestInit): Response {
    const queuedError = state.queuedErrors.shift();
    if (queuedError) return createErrorResponse(...queuedError);
    if (new Headers(request.headers).get('Authorization') !== `Bearer token-${tokenNumber}`) {
      return createErrorResponse(401, 'authError');
    }
    switch (pathname) {
      case '/drive/v3/about':
        return Response.json({ user: { permissionId: 'drive-user' } });
      case '/drive/v3/changes/startPageToken':
        return Response.json({ startPageToken: String(changedIds.length) });
      case '/drive/v3/changes':
        return listPage('changes', query);
      case '/drive/v3/files':
        return listPage('files', query);
      case '/upload/drive/v3/files':
        return handleUpload(query, request);
      default:
        return handleFile(pathname.replace('/drive/v3/files/', ''), query, request);
    }
  }

  async function sendRequest(url: string, request: RequestInit): Promise<Response> {
    if (state.isOffline) throw new TypeError('Network request failed');
    const response = routeRequest(new URL(url), request);
    const requestBody = (request.body ?? '') as string | Uint8Array;
    const responseBody = await response.clone().arrayBuffer();
    state.requestCount++;
    state.byteCount += requestBody.length + responseBody.byteLength;
    return response;
  }

  return {
    state,
    /** Play services keeps returning the expired token until it is cleared. */
    expireToken: () => void tokenNumber++,
    connectCloud: (documentFiles: FileStorage) =>
      createDriveStore(() => authorization, documentFiles, sendRequest),
  };
}
