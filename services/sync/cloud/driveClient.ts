import { z } from 'zod';
import type { DriveAuthorizationModule } from '@/modules/cloud-storage';
import { parseJson } from '../../keyValue/KeyValueStorage';
import { CloudError, type CloudErrorCode } from './CloudStore';

export const HTTP_UNAUTHORIZED = 401;
const METADATA_TIMEOUT_MS = 60_000;
export const TRANSFER_TIMEOUT_MS = 600_000;

/** The signature of `fetch`. */
export type SendRequest = (url: string, request: RequestInit) => Promise<Response>;

interface DriveRequest {
  method?: 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  timeoutMs?: number;
}

export interface DriveResponse {
  headers: Headers;
  bytes: Uint8Array;
}

export class DriveError extends CloudError {
  constructor(
    readonly status: number,
    reason: string,
    retryAfterMs: number | null,
  ) {
    super(getErrorCode(status, reason), `Drive responded ${status} (${reason}).`, retryAfterMs);
  }
}

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

function getErrorCode(status: number, reason: string): CloudErrorCode {
  if (reason === 'storageQuotaExceeded') return 'quotaFull';
  if (reason === 'insufficientPermissions') return 'noAccount';
  if (status === 404) return 'notFound';
  const isRateLimit = status === 429 || /rateLimitExceeded$/i.test(reason);
  // After a 401, the next sync gets a new token and checks which account it belongs to.
  return isRateLimit || status >= 500 || status === HTTP_UNAUTHORIZED ? 'retryLater' : 'unknown';
}

function createResponseError(status: number, { headers, bytes }: DriveResponse): DriveError {
  const body = parseJson(new TextDecoder().decode(bytes), errorBodySchema);
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000;
  return new DriveError(status, body?.error.errors[0]?.reason ?? 'no reason', retryAfterMs || null);
}

export function parseResponse<Body>({ bytes }: DriveResponse, schema: z.ZodType<Body>): Body {
  return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

/** Sends authorized requests, and turns every failure into a `CloudError`. */
export function createDriveClient(
  getAuthorization: () => DriveAuthorizationModule,
  sendRequest: SendRequest,
) {
  let accessToken: string | null = null;

  async function exchangeMessages(url: string, token: string, request: DriveRequest) {
    const { method = 'GET', headers, body, timeoutMs = METADATA_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await sendRequest(url, {
        method,
        headers: { ...headers, Authorization: `Bearer ${token}` },
        body: body as BodyInit | undefined,
        signal: controller.signal,
      });
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, bytes };
    } catch (error) {
      throw new CloudError('offline', `${method} request to Drive failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /** Gets the token that later requests use. */
    async authorizeRequests(isInteractive: boolean): Promise<void> {
      const authorization = await getAuthorization().getAccessToken(isInteractive);
      accessToken = authorization.status === 'authorized' ? authorization.accessToken : null;
      if (authorization.status === 'offline') {
        throw new CloudError('offline', 'Play services could not fetch an access token.');
      }
    },

    async requestResource(url: string, request: DriveRequest = {}): Promise<DriveResponse> {
      const token = accessToken;
      if (token === null) throw new CloudError('noAccount', 'Drive access is not authorized.');
      const response = await exchangeMessages(url, token, request);
      if (response.status < 300) return response;
      if (response.status === HTTP_UNAUTHORIZED) await getAuthorization().clearAccessToken(token);
      throw createResponseError(response.status, response);
    },
  };
}
