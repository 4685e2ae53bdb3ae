import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import type { Book } from '@regulars/book/book.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { addGalleryPhoto } from '@regulars/book/photos/photo-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { addService } from '@regulars/book/services/service-menu.ts';
import { uploadPhotoFiles, listPendingUploads } from '@regulars/book/sync/photo-uploads.ts';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { buildWebsiteSnapshot } from '@regulars/book/website/website-draft.ts';
import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { sendMessageRoute } from '@regulars/core/messages/message-routes.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { hashPassword } from '@regulars/server/accounts/passwords.ts';
import { createSession } from '@regulars/server/accounts/sessions.ts';
import { owners } from '@regulars/server/accounts/tables.ts';
import type { ServerContext } from '@regulars/server/context.ts';
import { matchRecipients } from '@regulars/server/messages/message-store.ts';
import { recipients, type Recipient } from '@regulars/server/messages/tables.ts';
import { rateLimitWindows } from '@regulars/server/throttling/tables.ts';
import { eq } from 'drizzle-orm';
import { asyncNoop, invariant } from 'es-toolkit';
import sharp from 'sharp';
import type { Backend } from '../host/backend.ts';

export const SAMPLE_PASSWORD = 'sample account password';
export const SAMPLE_CLIENT = { firstName: 'Priyanka', email: 'priyanka@example.com', phone: '+12025550177' };
export const SAMPLE_SERVICE = { id: 'trim', name: 'Trim', durationMin: 30, price: 2500, processingGap: null };

const PHOTO_SIZE = { width: 600, height: 800 };
export const SAMPLE_JPEG = await sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();

interface SampleOwner {
  backend: Backend;
  context: ServerContext;
  ownerId: string;
  email: string;
  api: ApiClient;
  /** Undoes the effect of earlier requests on the password, the session and the rate limits. Returns the token. */
  resetAccess(): Promise<string>;
}

/** An owner on the website tier with a synced book, an uploaded photo, a sent email and a sent text. */
export interface SampleAccount extends SampleOwner {
  photoId: string;
  website: { slug: string; content: WebsiteContent };
  emailRecipient: Recipient;
  textRecipient: Recipient;
}

export async function createSampleOwner(backend: Backend): Promise<SampleOwner> {
  const { context } = backend.server;
  const { db, clock } = context;
  const ownerId = randomUUID();
  const email = `${ownerId.slice(0, 8)}@example.com`;
  const credentials = { passwordHash: await hashPassword(SAMPLE_PASSWORD), emailConfirmedAt: clock.now() };
  await db.insert(owners).values({ ...credentials, id: ownerId, email, createdAt: clock.now() });
  await backend.revenueCat.runCommand({
    type: 'purchase',
    storeAccountId: ownerId,
    ownerId,
    productId: 'website_monthly',
  });

  const session = { ownerId, email, token: '' };
  async function resetAccess(): Promise<string> {
    await db.delete(rateLimitWindows);
    await db.update(owners).set(credentials).where(eq(owners.id, ownerId));
    session.token = await createSession(db, ownerId, clock.now());
    return session.token;
  }

  await resetAccess();
  const api = createHttpClient({
    serverUrl: backend.url,
    session: { getValue: () => session, clear: asyncNoop },
    fetch,
  });
  return { backend, context, ownerId, email, api, resetAccess };
}

async function sendToSampleClient({ api, context, ownerId }: SampleOwner, channel: Channel): Promise<Recipient> {
  const to = channel === 'email' ? SAMPLE_CLIENT.email : SAMPLE_CLIENT.phone;
  const body = { channel, body: 'Hello', recipients: [{ clientId: 'client', to }] };
  const { messageId } = await api.request(sendMessageRoute, { params: { ownerId }, body });
  const [recipient] = await context.db.select().from(recipients).where(matchRecipients({ ownerId, messageId }));
  invariant(recipient, `Message ${messageId} has no recipient`);
  return recipient;
}

export async function createSampleAccount(backend: Backend, book: Book): Promise<SampleAccount> {
  const owner = await createSampleOwner(backend);
  const { ownerId, email, api } = owner;
  const clientId = await book.write(async (tx) => {
    await accountLinkState.write(tx, { ownerId, email });
    await updateProfile(tx, { businessName: 'Juniper Hair' });
    await addService(tx, SAMPLE_SERVICE);
    return addClient(tx, SAMPLE_CLIENT);
  });
  const image = { ...PHOTO_SIZE, original: SAMPLE_JPEG, thumbnail: SAMPLE_JPEG };
  const photoId = await addGalleryPhoto(book, { clientId }, image);
  await syncRecords({ book, api, ownerId });
  await uploadPhotoFiles({ book, api, ownerId }, await listPendingUploads(book));
  const { content } = await buildWebsiteSnapshot(book, 'en-US');

  return {
    ...owner,
    photoId,
    website: { slug: `site-${ownerId.slice(0, 8)}`, content: { ...content, photoIds: [photoId] } },
    emailRecipient: await sendToSampleClient(owner, 'email'),
    textRecipient: await sendToSampleClient(owner, 'text'),
  };
}
