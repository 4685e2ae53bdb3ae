import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import { composeText, countTextSegments, MAX_TEXT_SEGMENTS } from '@regulars/core/messages/text-message.ts';
import type { MergeContext, MessageText } from '@regulars/core/templates/message-form.ts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../ui/Card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../../ui/theme/tokens.ts';
import { FIRST_NAME_PLACEHOLDER } from '../message-labels.ts';
import type { DraftState } from './use-draft.ts';

function EmailPreview({ subject, body, values, links }: MessageText & MergeContext): ReactElement {
  const backgroundColor = useColors().accentTint;
  return (
    <Card>
      <Text variant="strong" color={subject ? 'text' : 'softText'}>
        {fillMergeFields(subject, values) || 'No subject yet'}
      </Text>
      <Divider />
      <Text>{fillMergeFields(body, values)}</Text>
      {links.map(({ label, url }) => (
        <View key={label} style={[styles.link, { backgroundColor }]}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          <Text variant="small" color="accent" numberOfLines={1}>
            {url}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function TextPreview(props: MessageText & MergeContext): ReactElement {
  const backgroundColor = useColors().accentTint;
  const text = composeText(props);
  const segmentCount = countTextSegments(text);
  return (
    <Column gap="xs" align="flex-start">
      <View style={[styles.bubble, { backgroundColor }]}>
        <Text>{text}</Text>
      </View>
      <Text variant="small" color={segmentCount > MAX_TEXT_SEGMENTS ? 'attention' : 'softText'}>
        Length: {segmentCount} of {MAX_TEXT_SEGMENTS} parts
      </Text>
    </Column>
  );
}

/** Shows the draft as its first recipient gets it. */
export function DraftPreview({ draft }: { draft: DraftState }): ReactElement | null {
  const { form, channel, audience, mergeContext } = draft;
  const [subject, body] = useWatch({ control: form.control, name: ['subject', 'body'] });
  const firstName = (audience.reachable[0] ?? draft.recipients?.[0])?.firstName;
  if (body.trim() === '') return null;

  const Preview = channel === 'email' ? EmailPreview : TextPreview;
  return (
    <Section title={firstName ? `Preview for ${firstName}` : 'Preview'}>
      <View role="group" aria-label="Preview">
        <Preview
          subject={subject}
          body={body}
          links={mergeContext.links}
          values={{ ...mergeContext.values, first_name: firstName ?? FIRST_NAME_PLACEHOLDER }}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: radius.small, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bubble: {
    maxWidth: '90%',
    borderRadius: radius.card,
    borderBottomLeftRadius: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
