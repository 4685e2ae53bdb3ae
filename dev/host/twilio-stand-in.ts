import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';
import twilio from 'twilio';
import type { CarrierText } from '../protocol.ts';

const ACCOUNT_SID = `AC${'0'.repeat(32)}`;
const AUTH_TOKEN = 'stand-in-auth-token';
const SHARED_PHONE = '+18005550100';
const MAX_BODY_LENGTH = 1600;
const OPT_OUT_WORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'REVOKE', 'OPTOUT'];
const OPT_IN_WORDS = ['START', 'UNSTOP', 'YES'];

type CreateForm = Partial<Record<'To' | 'From' | 'Body' | 'StatusCallback', string>>;

/** Replaces the normal handling of one request. */
type Fault =
  | { type: 'refusal'; status: number; code: number }
  /** Accepts the text without reporting its status. `lostResponse` also drops the connection. */
  | { type: 'lostCallbacks' | 'lostResponse' };

export interface TwilioStandIn {
  /** The server settings that select this stand-in. */
  environment: Record<string, string>;
  /** The texts that clients received, in order. */
  texts: CarrierText[];
  /** By recipient number. Each fault applies to one request. */
  faults: Map<string, Fault>;
  /** Posts a form with Twilio's signature. */
  postWebhook(url: string, form: Record<string, string>): Promise<Response>;
  /** Sends a client's text to `to`, which defaults to the number that last texted them. */
  replyAsClient(text: { from: string; body: string; to?: string }): Promise<void>;
  close(): Promise<void>;
}

function createMessageSid(): string {
  return `SM${randomUUID().replaceAll('-', '')}`;
}

function postWebhook(url: string, form: Record<string, string>): Promise<Response> {
  const headers = { 'X-Twilio-Signature': twilio.getExpectedTwilioSignature(AUTH_TOKEN, url, form) };
  return fetch(url, { method: 'POST', headers, body: new URLSearchParams(form) });
}

/** Twilio neither orders nor retries status callbacks, so they are posted at once and failures are ignored. */
function reportDelivery({ sid, statusCallback }: CarrierText): void {
  if (!statusCallback) return;
  void Promise.allSettled(
    ['sent', 'delivered'].map((status) => postWebhook(statusCallback, { MessageSid: sid, MessageStatus: status })),
  );
}

function sendError(reply: FastifyReply, status: number, code: number): FastifyReply {
  const moreInfo = `https://www.twilio.com/docs/errors/${code}`;
  return reply.status(status).send({ code, message: `Error ${code}`, more_info: moreInfo, status });
}

/** Starts an HTTP server that speaks Twilio's messaging protocol to the server at `serverUrl`. */
export async function startTwilioStandIn(serverUrl: string): Promise<TwilioStandIn> {
  const texts: CarrierText[] = [];
  const faults = new Map<string, Fault>();
  /** "SENDER CLIENT" for each client who opted out of a sending number. */
  const blockedPairs = new Set<string>();

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.post<{ Body: CreateForm }>(`/2010-04-01/Accounts/${ACCOUNT_SID}/Messages.json`, (request, reply) => {
    const { To: to = '', From: from, Body: body, StatusCallback: statusCallback } = request.body;
    const fault = faults.get(to);
    faults.delete(to);

    if (request.headers.authorization !== `Basic ${btoa(`${ACCOUNT_SID}:${AUTH_TOKEN}`)}`) {
      return sendError(reply, 401, 20003);
    }
    if (!/^\+\d{8,15}$/.test(to)) return sendError(reply, 400, 21211);
    if (!from) return sendError(reply, 400, 21603);
    if (!body) return sendError(reply, 400, 21602);
    if (body.length > MAX_BODY_LENGTH) return sendError(reply, 400, 21617);
    if (blockedPairs.has(`${from} ${to}`)) return sendError(reply, 400, 21610);
    if (fault?.type === 'refusal') return sendError(reply, fault.status, fault.code);

    const text = { sid: createMessageSid(), from, to, body, statusCallback };
    texts.push(text);
    if (!fault) reportDelivery(text);
    if (fault?.type === 'lostResponse') request.socket.destroy();
    return reply.status(201).send({ sid: text.sid, status: 'queued', from, to, body });
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    environment: {
      TWILIO_API_URL: url,
      TWILIO_ACCOUNT_SID: ACCOUNT_SID,
      TWILIO_AUTH_TOKEN: AUTH_TOKEN,
      TWILIO_FROM: SHARED_PHONE,
      PHONE_HASH_KEY: 'stand-in-key-for-hashing-phone-numbers',
    },
    texts,
    faults,
    postWebhook,
    async replyAsClient({ from, body, to = texts.findLast((text) => text.to === from)?.from ?? SHARED_PHONE }) {
      const word = body.trim().toUpperCase();
      if (OPT_OUT_WORDS.includes(word)) blockedPairs.add(`${to} ${from}`);
      if (OPT_IN_WORDS.includes(word)) blockedPairs.delete(`${to} ${from}`);

      const form = { MessageSid: createMessageSid(), From: from, To: to, Body: body };
      const response = await postWebhook(`${serverUrl}/webhooks/twilio/inbound`, form);
      if (!response.ok) throw new Error(`The inbound webhook responded with status ${response.status}`);
      const autoReply = /<Message>(.*)<\/Message>/s.exec(await response.text())?.[1];
      if (autoReply) texts.push({ sid: createMessageSid(), from: to, to: from, body: autoReply });
    },
    close: () => app.close(),
  };
}
