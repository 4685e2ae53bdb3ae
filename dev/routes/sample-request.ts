import { PHOTO_CONTENT_TYPE } from '@regulars/core/sync/photo-files.ts';
import type { Backend } from '../host/backend.ts';
import type { SampleAccount } from './sample-account.ts';

export interface SampleRequest {
  /** The values of the path's `:name` segments, already percent-encoded. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  json?: unknown;
  form?: Record<string, string>;
  jpeg?: Uint8Array;
  authorization?: string;
}

/** Maps "METHOD PATH" to a function that brings the account into the state in which the returned request succeeds. */
export type SampleRequestFactories = Record<string, (account: SampleAccount) => SampleRequest | Promise<SampleRequest>>;

interface RequestContent {
  type: string;
  body: string | Uint8Array;
}

function encodeContent({ json, form, jpeg }: SampleRequest): RequestContent | undefined {
  if (jpeg) return { type: PHOTO_CONTENT_TYPE, body: jpeg };
  if (form) return { type: 'application/x-www-form-urlencoded', body: new URLSearchParams(form).toString() };
  return json === undefined ? undefined : { type: 'application/json', body: JSON.stringify(json) };
}

export function buildUrl(serverUrl: string, routeName: string, { params = {}, query }: SampleRequest): string {
  const path = routeName.replace(/^\w+ /, '').replace(/:(\w+)/g, (_match, name: string) => params[name] ?? '');
  return `${serverUrl}${path}${query ? `?${new URLSearchParams(query).toString()}` : ''}`;
}

export function sendSampleRequest(backend: Backend, routeName: string, request: SampleRequest): Promise<Response> {
  const url = buildUrl(backend.url, routeName, request);
  if (routeName.includes('/webhooks/twilio/')) return backend.twilio.postWebhook(url, request.form ?? {});
  const content = encodeContent(request);
  return fetch(url, {
    method: routeName.split(' ')[0],
    headers: { authorization: request.authorization ?? '', ...(content && { 'content-type': content.type }) },
    body: content?.body as RequestInit['body'],
    redirect: 'manual',
  });
}
