import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { NotificationSettings } from '../notifications/NotificationSettings.tsx';
import { VisitRemindersCard } from '../visit-reminders/VisitRemindersCard.tsx';
import { LocaleSettings } from './LocaleSettings.tsx';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Section title="Reminders">
        <NotificationSettings />
        <VisitRemindersCard />
      </Section>
      <Section title="Where you work">
        <LocaleSettings />
      </Section>
    </Screen>
  );
}
