import type { RouteResponse } from '@regulars/core/api/route.ts';
import type { ErasureRequest } from '@regulars/core/messages/erasure-routes.ts';
import type {
  listMessagesRoute,
  ResendRequest,
  SendRequest,
  SendResponse,
  SentMessage,
} from '@regulars/core/messages/message-routes.ts';
import type { OptOut } from '@regulars/core/messages/opt-out-routes.ts';
import type { listRepliesRoute } from '@regulars/core/messages/reply-routes.ts';
import type { SenderProfile } from '@regulars/core/messages/sender-profile.ts';
import type { Book } from '../book.ts';

/** Sends emails and texts for an account, and reports what became of them. Every failure is an `ApiError`. */
export interface MessageSender {
  saveProfile(ownerId: string, profile: SenderProfile): Promise<void>;
  /** Accepts `request.id` once. Repeating a request sends nothing and returns the current results. */
  sendMessage(ownerId: string, request: SendRequest): Promise<SendResponse>;
  /** Sends again to those of `request.clientIds` whose status is `failed` or `unknown` and whose address is unchanged. */
  resendMessage(ownerId: string, messageId: string, request: Required<ResendRequest>): Promise<SendResponse>;
  getMessage(ownerId: string, messageId: string): Promise<SentMessage>;
  /** Returns the messages that changed after `cursor`, which starts at 0. */
  listMessages(ownerId: string, cursor: number): Promise<RouteResponse<typeof listMessagesRoute>>;
  listReplies(ownerId: string, cursor: number): Promise<RouteResponse<typeof listRepliesRoute>>;
  listOptOuts(ownerId: string): Promise<OptOut[]>;
  /** Erases deleted clients from the history. Repeating a request changes nothing. */
  eraseHistory(ownerId: string, request: ErasureRequest): Promise<void>;
}

/** What the functions that call a `MessageSender` for the signed-in owner need. */
export interface SenderContext {
  book: Book;
  sender: MessageSender;
  ownerId: string;
  /** The device's BCP 47 language tag. */
  locale: string;
}
