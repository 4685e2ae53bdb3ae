import { getHomeSummary } from '@regulars/book/home/home-summary.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { TodaySection } from '../appointments/TodaySection.tsx';
import { UnmarkedVisitsCard } from '../appointments/UnmarkedVisitsCard.tsx';
import { ExportPrompt } from '../archive/ExportPrompt.tsx';
import { QueuedMessagesNotice } from '../messages/QueuedMessagesNotice.tsx';
import { UnreadRepliesCard } from '../messages/UnreadRepliesCard.tsx';
import { MessagesLeftCard } from '../plans/MessagesLeftCard.tsx';
import { CloudCopyCard } from '../sync/CloudCopyCard.tsx';
import { SignedOutNotice } from '../sync/SignedOutNotice.tsx';
import { SyncProgressCard } from '../sync/SyncProgressCard.tsx';
import { BookingRequestsCard } from '../booking-requests/BookingRequestsCard.tsx';
import { FailedRemindersNotice, OutboxNotice } from '../visit-reminders/ReminderNotices.tsx';
import { BirthdaysSection } from './BirthdaysSection.tsx';
import { BookFigures } from './BookFigures.tsx';
import { DueCard } from './DueCard.tsx';
import { WelcomeCard } from './WelcomeCard.tsx';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { profile, formatter, today, firstWeekday } = useProfile();
  const summary = useBookQuery(getHomeSummary, today, firstWeekday);
  return (
    <Screen overline={formatter.formatDate(today, 'long')} title={profile.businessName || 'Regulars'}>
      <SyncProgressCard />
      <SignedOutNotice />
      <OutboxNotice />
      <FailedRemindersNotice />
      <QueuedMessagesNotice />
      {summary && (
        <>
          {summary.clientCount === 0 && <CloudCopyCard fallback={<WelcomeCard />} />}
          <DueCard due={summary.due} />
          <BookingRequestsCard />
          <UnreadRepliesCard />
          <UnmarkedVisitsCard visitCount={summary.unmarkedVisitCount} />
          <TodaySection visits={summary.todayVisits} />
          <ExportPrompt />
          <Section title="Your book" action={{ label: 'Insights', onPress: () => navigation.navigate('Insights') }}>
            <BookFigures summary={summary} />
            <MessagesLeftCard />
          </Section>
          <BirthdaysSection />
        </>
      )}
    </Screen>
  );
}
