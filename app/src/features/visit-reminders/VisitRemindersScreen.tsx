import { updateProfile } from '@regulars/book/profile/profile.ts';
import { getWording, isKindEnabled, setKindEnabled } from '@regulars/book/reminders/reminder-settings.ts';
import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import { CHANNELS, type Channel } from '@regulars/core/messages/message.ts';
import { getMessagesLeft } from '@regulars/core/plans/quota.ts';
import { VISIT_MESSAGE_KINDS, type VisitMessageKind } from '@regulars/core/reminders/visit-message.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookAction } from '../../state/use-action.ts';
import { useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../ui/theme/tokens.ts';
import { BusinessNameNotice } from '../messages/BusinessNameNotice.tsx';
import { CHANNEL_LABELS } from '../messages/message-labels.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';
import { useSampleValues } from './use-sample-values.ts';

const KIND_TEXTS: Record<VisitMessageKind, { label: string; hint: string }> = {
  confirmation: { label: 'Confirm new bookings', hint: 'Emails come with a calendar invite' },
  reminder: { label: 'Remind the day before', hint: 'For every upcoming visit, even when your phone is off' },
};

const CHANNEL_HINTS: Record<Channel, string> = {
  email: 'Clients you can’t email get a text.',
  text: 'Clients you can’t text get an email.',
};

function KindCard({ kind }: { kind: VisitMessageKind }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { profile } = useProfile();
  const sampleValues = useSampleValues();
  const setEnabled = useBookAction(setKindEnabled);
  const isEnabled = isKindEnabled(profile, kind);
  const backgroundColor = isEnabled ? colors.accentTint : colors.neutralTint;

  return (
    <Card style={{ gap: spacing.xs, paddingVertical: spacing.xs }}>
      <SwitchField {...KIND_TEXTS[kind]} value={isEnabled} onChange={(value) => setEnabled.run(kind, value)} />
      <View style={{ backgroundColor, borderRadius: radius.small, padding: spacing.md }}>
        <Text variant="caption">{fillMergeFields(getWording(profile, kind), sampleValues)}</Text>
      </View>
      <Button
        isCompact
        variant="text"
        label="Edit wording"
        accessibleName={`Edit wording of the ${kind}`}
        onPress={() => navigation.navigate('VisitMessageWording', { kind })}
      />
    </Card>
  );
}

export function VisitRemindersScreen({ navigation }: ScreenProps<'VisitReminders'>): ReactElement {
  const channel = useProfile().profile.visitMessageChannel;
  const isSignedIn = useSession() !== null;
  const { entitlements, isKnown } = useEntitlements();
  const saveProfile = useBookAction(updateProfile);

  return (
    <Screen title="Visit reminders">
      {!isSignedIn && (
        <Notice
          message="Sending needs a free account. Nothing goes out until you sign in."
          action={{ label: 'Sign up', onPress: () => navigation.navigate('SignIn', { mode: 'signUp' }) }}
        />
      )}
      <Section title="Send by">
        <SegmentedControl
          label="Send by"
          options={CHANNELS}
          optionLabels={CHANNEL_LABELS}
          value={channel}
          onChange={(visitMessageChannel) => saveProfile.run({ visitMessageChannel })}
        />
        <Text variant="caption" color="softText">
          {CHANNEL_HINTS[channel]} Each uses one of your emails or texts when it goes. No texts go out at night.
        </Text>
        {isSignedIn && isKnown && getMessagesLeft(entitlements, channel) === 0 && (
          <Notice
            message={`You have no ${channel}s left.`}
            action={{ label: 'Plans & Packs', onPress: () => navigation.navigate('Plans') }}
          />
        )}
      </Section>
      {VISIT_MESSAGE_KINDS.map((kind) => (
        <KindCard key={kind} kind={kind} />
      ))}
      <BusinessNameNotice />
    </Screen>
  );
}
