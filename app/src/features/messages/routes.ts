import type { Template } from '@regulars/core/templates/built-in-templates.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ComposerScreen, ReviewRequestScreen } from './composer/ComposerScreen.tsx';
import type { ComposerParams } from './composer/use-draft.ts';
import { MessageDetailScreen } from './history/MessageDetailScreen.tsx';
import { MessagesScreen, type MessageFilter } from './MessagesScreen.tsx';
import { TemplateFormScreen } from './templates/TemplateFormScreen.tsx';
import { TemplatesScreen } from './templates/TemplatesScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Messages: { filter: MessageFilter } | undefined;
    MessageDetail: { messageId: string };
    Composer: ComposerParams | undefined;
    ReviewRequest: { clientIds?: string[] } | undefined;
    Templates: undefined;
    /** Without an `id`, the form adds a template that starts from the other values. */
    TemplateForm: Partial<Template> | undefined;
  }
}

export const messageScreens: ScreenDefinitions = {
  Messages: { getComponent: () => MessagesScreen },
  MessageDetail: { getComponent: () => MessageDetailScreen },
  Composer: { getComponent: () => ComposerScreen, hidesTabBar: true },
  ReviewRequest: { getComponent: () => ReviewRequestScreen, hidesTabBar: true },
  Templates: { getComponent: () => TemplatesScreen },
  TemplateForm: { getComponent: () => TemplateFormScreen, hidesTabBar: true },
};
