import { listTemplates } from '@regulars/book/templates/templates.ts';
import { findBookingLink } from '@regulars/book/website/booking-link.ts';
import { CHANNELS, type MessageKind } from '@regulars/core/messages/message.ts';
import { getAvailableFields } from '@regulars/core/templates/message-form.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes.ts';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { IconButton } from '../../../ui/Button.tsx';
import { FormField, FormTextField } from '../../../ui/forms/FormField.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { BusinessNameNotice } from '../BusinessNameNotice.tsx';
import { MergeFieldInput } from '../MergeFieldInput.tsx';
import { CHANNEL_LABELS } from '../message-labels.ts';
import { useLateHourWarning } from '../use-late-hour-warning.ts';
import { useMessageRefresh } from '../use-message-refresh.ts';
import { QuotaNotice, SkippedNotice } from './AudienceNotices.tsx';
import { ComposerFooter } from './ComposerFooter.tsx';
import { DraftPreview } from './DraftPreview.tsx';
import { RecipientsField } from './RecipientsField.tsx';
import { TemplateSelect } from './TemplateSelect.tsx';
import { useDraft, type ComposerParams, type DraftOptions } from './use-draft.ts';

const TITLES: Partial<Record<MessageKind, string>> = { returnInvite: 'Invite back', reviewRequest: 'Review request' };

function Composer({ title, ...options }: DraftOptions & { title: string }): ReactElement {
  const navigation = useAppNavigation();
  const lateHourWarning = useLateHourWarning();
  const draft = useDraft(options);
  const { form, kind, channel, recipients, mergeContext } = draft;
  const needsReviewLink = kind === 'reviewRequest' && mergeContext.links.length === 0;
  if (!recipients) return <Screen title={title} />;

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="bookmark-plus-outline"
          label="Save as template"
          onPress={() => navigation.navigate('TemplateForm', { ...form.getValues(), kind })}
        />
      }
      footer={<ComposerFooter draft={draft} isDisabled={needsReviewLink} />}
    >
      {needsReviewLink && (
        <Notice
          icon="star-outline"
          message="Add a Google, Facebook or Yelp review link in Business profile to send this."
          action={{ label: 'Open Business profile', onPress: () => navigation.navigate('BusinessProfile') }}
        />
      )}
      <SegmentedControl
        label="Send as"
        options={CHANNELS}
        optionLabels={CHANNEL_LABELS}
        value={channel}
        onChange={draft.selectChannel}
      />
      <RecipientsField recipients={recipients} onChange={draft.selectClients} />
      <SkippedNotice audience={draft.audience} />
      {kind === 'returnInvite' && <QuotaNotice draft={draft} />}
      {lateHourWarning && <Notice icon="weather-night" message={`${lateHourWarning} This goes out right away.`} />}
      <TemplateSelect draft={draft} templates={options.templates} />
      {channel === 'email' && <FormTextField control={form.control} name="subject" label="Subject" hasNextField />}
      <FormField
        control={form.control}
        name="body"
        render={(field) => <MergeFieldInput {...field} label="Message" fields={getAvailableFields(mergeContext)} />}
      />
      <DraftPreview draft={draft} />
      <BusinessNameNotice />
    </Screen>
  );
}

function ComposerLoader({ params }: { params: ComposerParams }): ReactElement {
  const templates = useBookQuery(listTemplates);
  const bookingLink = useBookQuery(findBookingLink);
  useMessageRefresh(false);

  const title = TITLES[params.kind ?? 'general'] ?? 'New message';
  if (!templates || bookingLink === undefined) return <Screen title={title} />;
  return <Composer title={title} params={params} templates={templates} bookingLink={bookingLink} />;
}

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  return <ComposerLoader params={route.params ?? {}} />;
}

export function ReviewRequestScreen({ route }: ScreenProps<'ReviewRequest'>): ReactElement {
  return <ComposerLoader params={{ ...route.params, kind: 'reviewRequest' }} />;
}
