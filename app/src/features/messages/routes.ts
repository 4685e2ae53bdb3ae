import type { Channel, MessageKind } from '@regulars/core/messages/message.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Messages: undefined;
    /** `subject` and `body` replace those of the default template for `kind`. */
    Composer:
      { clientIds?: string[]; channel?: Channel; kind?: MessageKind; subject?: string; body?: string } | undefined;
    ReviewRequest: { clientIds?: string[] } | undefined;
  }
}

export const messageScreens: ScreenDefinitions = {};
