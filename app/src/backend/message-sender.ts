import type { MessageSender } from '@regulars/book/messages/message-sender.ts';
import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { eraseHistoryRoute } from '@regulars/core/messages/erasure-routes.ts';
import {
  getMessageRoute,
  listMessagesRoute,
  resendMessageRoute,
  sendMessageRoute,
} from '@regulars/core/messages/message-routes.ts';
import { listOptOutsRoute } from '@regulars/core/messages/opt-out-routes.ts';
import { listRepliesRoute } from '@regulars/core/messages/reply-routes.ts';
import { putSenderProfileRoute } from '@regulars/core/messages/sender-profile.ts';

export function createMessageSender(api: ApiClient): MessageSender {
  return {
    async saveProfile(ownerId, profile) {
      await api.request(putSenderProfileRoute, { params: { ownerId }, body: profile });
    },
    sendMessage: (ownerId, request) => api.request(sendMessageRoute, { params: { ownerId }, body: request }),
    resendMessage: (ownerId, messageId, request) =>
      api.request(resendMessageRoute, { params: { ownerId, messageId }, body: request }),
    getMessage: (ownerId, messageId) => api.request(getMessageRoute, { params: { ownerId, messageId } }),
    listMessages: (ownerId, after) => api.request(listMessagesRoute, { params: { ownerId }, query: { after } }),
    listReplies: (ownerId, after) => api.request(listRepliesRoute, { params: { ownerId }, query: { after } }),
    async listOptOuts(ownerId) {
      const { optOuts } = await api.request(listOptOutsRoute, { params: { ownerId } });
      return optOuts;
    },
    async eraseHistory(ownerId, request) {
      await api.request(eraseHistoryRoute, { params: { ownerId }, body: request });
    },
  };
}
