import type { MessageSender } from '@regulars/book/messages/message-sender.ts';
import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { SendRequest, SentMessage } from '@regulars/core/messages/message-routes.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import { getMessageStatus } from '@regulars/core/messages/recipients.ts';
import { senderProfileSchema, type SenderProfile } from '@regulars/core/messages/sender-profile.ts';
import { findQuotaShortfall, getChargeSource } from '@regulars/core/plans/quota.ts';
import type { LocalContext } from './local-backend.ts';
import { planDeliveries } from './local-deliveries.ts';
import { readBillingState, writeEntitlements } from './local-entitlements.ts';

async function readProfile(driver: SqlDriver, ownerId: string): Promise<SenderProfile> {
  const [row] = await driver.executeStatement('select profile from sender_profiles where owner_id = ?', [ownerId]);
  return senderProfileSchema.parse(row ? JSON.parse(row[0] as string) : {});
}

async function findMessage(driver: SqlDriver, ownerId: string, id: string): Promise<SentMessage | undefined> {
  const [row] = await driver.executeStatement('select message from messages where owner_id = ? and id = ?', [
    ownerId,
    id,
  ]);
  return row && (JSON.parse(row[0] as string) as SentMessage);
}

async function chargeCost(
  driver: SqlDriver,
  ownerId: string,
  channel: Channel,
  cost: number,
  now: Date,
): Promise<void> {
  const { entitlements } = await readBillingState(driver, ownerId, now);
  const shortfall = findQuotaShortfall(entitlements, channel, cost);
  if (shortfall) throw new ApiError('quota_exceeded', shortfall);

  entitlements[channel === 'email' ? 'emailsUsedThisMonth' : 'textsUsedThisMonth'] += cost;
  if (getChargeSource(entitlements.tier, channel) === 'pack') entitlements.textBalance -= cost;
  await writeEntitlements(driver, ownerId, entitlements);
}

/** Records sends in SQLite. Every delivery succeeds at once, and no client replies or opts out. */
export function createLocalMessageSender({ database, clock, createId, deliverMessages }: LocalContext): MessageSender {
  async function acceptMessage(driver: SqlDriver, ownerId: string, request: SendRequest): Promise<SentMessage> {
    const { id = createId(), kind = 'general', channel, body } = request;
    const existing = await findMessage(driver, ownerId, id);
    if (existing) return existing;

    const { results, deliveries } = planDeliveries(request, await readProfile(driver, ownerId));
    await chargeCost(driver, ownerId, channel, deliveries.length, clock.now());
    const message: SentMessage = {
      id,
      kind,
      channel,
      body,
      subject: channel === 'email' ? request.subject || null : null,
      status: getMessageStatus(results),
      perRecipient: results,
      createdAt: clock.now().toISOString(),
    };
    await driver.executeStatement('insert into messages (owner_id, id, message) values (?, ?, ?)', [
      ownerId,
      id,
      JSON.stringify(message),
    ]);
    await deliverMessages(deliveries);
    return message;
  }

  return {
    async getMessage(ownerId, messageId) {
      const message = await database.runTransaction((driver) => findMessage(driver, ownerId, messageId));
      if (!message) throw new ApiError('not_found', 'That message doesn’t exist.');
      return message;
    },
    async saveProfile(ownerId, profile) {
      await database.runTransaction((driver) =>
        driver.executeStatement('replace into sender_profiles values (?, ?)', [ownerId, JSON.stringify(profile)]),
      );
    },
    async sendMessage(ownerId, request) {
      const message = await database.runTransaction((driver) => acceptMessage(driver, ownerId, request));
      return { messageId: message.id, results: message.perRecipient };
    },
    resendMessage: () => Promise.reject(new ApiError('conflict', 'There is nobody to retry.')),
    async listMessages(ownerId, cursor) {
      const rows = (await database.runTransaction((driver) =>
        driver.executeStatement(
          'select revision, message from messages where owner_id = ? and revision > ? order by revision',
          [ownerId, cursor],
        ),
      )) as [revision: number, json: string][];
      const messages = rows.map(([, json]) => JSON.parse(json) as SentMessage);
      return { messages, cursor: rows.at(-1)?.[0] ?? cursor, hasMore: false };
    },
    listReplies: (_ownerId, cursor) => Promise.resolve({ replies: [], cursor, hasMore: false }),
    listOptOuts: () => Promise.resolve([]),
    async eraseHistory(ownerId, { clientIds }) {
      await database.runTransaction((driver) =>
        driver.executeStatement(
          `update messages set message = json_set(message, '$.subject', null, '$.body', '')
          where owner_id = ? and json_array_length(message, '$.perRecipient') = 1
            and message ->> '$.perRecipient[0].clientId' in (select value from json_each(?))`,
          [ownerId, JSON.stringify(clientIds)],
        ),
      );
    },
  };
}
