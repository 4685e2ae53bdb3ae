import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { ApiError, errorResponseSchema } from '@regulars/core/api/api-error.ts';
import type { RouteContract, RouteRequest, RouteResponse } from '@regulars/core/api/route.ts';
import type { SessionStore } from './session-store.ts';

const REQUEST_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 120_000;
const UNREACHABLE_MESSAGE = 'We couldn’t reach Regulars. Check your connection and try again.';

interface HttpClientOptions {
  serverUrl: string;
  session: Pick<SessionStore, 'getValue' | 'clear'>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

interface HttpRequest<Result> {
  method: string;
  path: string;
  content?: { type: string; body: string | Uint8Array };
  timeoutMs: number;
  readResponse: (response: Response) => Promise<Result>;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function buildPath(pattern: string, { params = {}, query = {} }: RequestParts): string {
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs).toString()}` : path;
}

/** A body that is not ours comes from a proxy or a captive portal. */
async function readError(response: Response): Promise<ApiError> {
  const { data } = errorResponseSchema.safeParse(await response.json());
  return data ? new ApiError(data.code, data.message) : new ApiError('unreachable', UNREACHABLE_MESSAGE);
}

export function createHttpClient({ serverUrl, session, fetch }: HttpClientOptions): ApiClient {
  async function sendRequest<Result>({
    method,
    path,
    content,
    timeoutMs,
    readResponse,
  }: HttpRequest<Result>): Promise<Result> {
    const token = session.getValue()?.token;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let error: ApiError;
    try {
      const response = await fetch(`${serverUrl}${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(content && { 'content-type': content.type }),
        },
        body: content?.body as RequestInit['body'],
        signal: controller.signal,
      });
      if (response.ok) return await readResponse(response);
      error = await readError(response);
    } catch {
      error = controller.signal.aborted
        ? new ApiError('timeout', 'Regulars took too long to answer. Please try again.')
        : new ApiError('unreachable', UNREACHABLE_MESSAGE);
    } finally {
      clearTimeout(timer);
    }
    // An expired token signs the owner out. The book stays as it is.
    if (error.code === 'unauthorized' && token === session.getValue()?.token) await session.clear();
    throw error;
  }

  return {
    request<Route extends RouteContract>(route: Route, input: RouteRequest<Route>) {
      const parts = input as RequestParts;
      return sendRequest({
        method: route.method,
        path: buildPath(route.path, parts),
        content: parts.body === undefined ? undefined : { type: 'application/json', body: JSON.stringify(parts.body) },
        timeoutMs: REQUEST_TIMEOUT_MS,
        readResponse: async (response) => route.response.parse(await response.json()) as RouteResponse<Route>,
      });
    },
    async uploadFile(path, bytes, contentType) {
      await sendRequest({
        method: 'PUT',
        path,
        content: { type: contentType, body: bytes },
        timeoutMs: FILE_TIMEOUT_MS,
        readResponse: (response) => response.text(),
      });
    },
    downloadFile: (path) =>
      sendRequest({
        method: 'GET',
        path,
        timeoutMs: FILE_TIMEOUT_MS,
        readResponse: async (response) => new Uint8Array(await response.arrayBuffer()),
      }),
  };
}
