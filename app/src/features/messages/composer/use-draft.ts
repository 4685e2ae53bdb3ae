import { zodResolver } from '@hookform/resolvers/zod';
import { listRecipients } from '@regulars/book/messages/recipient-queries.ts';
import { getReviewLinks } from '@regulars/book/messages/sender-profile.ts';
import type { Channel, MessageKind } from '@regulars/core/messages/message.ts';
import { getReviewButtons } from '@regulars/core/messages/review-buttons.ts';
import { getAudience, getDefaultChannel, type Audience, type Recipient } from '@regulars/core/templates/audience.ts';
import { appendBookingLink, type Template } from '@regulars/core/templates/built-in-templates.ts';
import { createMessageFormSchema, type MergeContext, type MessageText } from '@regulars/core/templates/message-form.ts';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { useEntitlements } from '../../plans/use-entitlements.ts';

/** `subject` and `body` replace those of the default template for `kind`. */
export interface ComposerParams extends Partial<MessageText> {
  clientIds?: string[];
  channel?: Channel;
  kind?: MessageKind;
}

export interface DraftOptions {
  params: ComposerParams;
  templates: Template[];
  bookingLink: string | null;
}

export interface DraftState {
  form: UseFormReturn<MessageText>;
  kind: MessageKind;
  channel: Channel;
  template: Template | undefined;
  /** Undefined until they have loaded. */
  recipients: Recipient[] | undefined;
  audience: Audience;
  mergeContext: MergeContext;
  hasUnsavedChanges: boolean;
  selectChannel: (channel: Channel) => void;
  selectClients: (clientIds: string[]) => void;
  applyTemplate: (template: Template | undefined) => void;
}

function getInitialText(source: Partial<Template> | undefined, bookingLink: string | null): MessageText {
  const { kind, subject = '', body = '' } = source ?? {};
  return { subject, body: kind === 'returnInvite' && bookingLink ? appendBookingLink(body) : body };
}

export function useDraft({ params, templates, bookingLink }: DraftOptions): DraftState {
  const { profile } = useProfile();
  const { entitlements } = useEntitlements();
  const fixedKind = params.kind === 'general' ? undefined : params.kind;
  const defaultTemplate = templates.find(({ kind }) => kind === fixedKind);
  const [template, setTemplate] = useState(params.body === undefined ? defaultTemplate : undefined);
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [selectedChannel, setSelectedChannel] = useState(params.channel);

  const recipients = useBookQuery(listRecipients, selectedIds ?? params.clientIds ?? []);
  const defaultChannel = useMemo(() => getDefaultChannel(recipients ?? [], entitlements), [recipients, entitlements]);
  const channel = selectedChannel ?? defaultChannel;
  const audience = useMemo(() => getAudience(recipients ?? [], channel), [recipients, channel]);
  const firstNames = audience.reachable.map(({ firstName }) => firstName);
  const kind = fixedKind ?? template?.kind ?? 'general';
  const mergeContext: MergeContext = {
    values: { business_name: profile.businessName, booking_link: bookingLink },
    links: kind === 'reviewRequest' ? getReviewButtons(getReviewLinks(profile)) : [],
  };

  const form = useForm<MessageText>({
    resolver: zodResolver(createMessageFormSchema(channel, mergeContext, firstNames)),
    defaultValues: getInitialText({ ...defaultTemplate, ...params }, bookingLink),
    mode: 'onChange',
  });

  return {
    form,
    kind,
    channel,
    template,
    recipients,
    audience,
    mergeContext,
    hasUnsavedChanges: form.formState.isDirty || Boolean(selectedIds?.length),
    selectClients: setSelectedIds,
    selectChannel(nextChannel) {
      setSelectedChannel(nextChannel);
      if (nextChannel !== channel) form.clearErrors();
    },
    applyTemplate(nextTemplate) {
      setTemplate(nextTemplate);
      form.reset(getInitialText(nextTemplate, bookingLink));
    },
  };
}
