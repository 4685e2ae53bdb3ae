import { listBirthdays } from '@regulars/book/home/birthdays.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { getWeekRange } from '@regulars/core/time/local-time.ts';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';

const COLLAPSED_ROW_COUNT = 4;

export function BirthdaysSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatter, today, firstWeekday } = useProfile();
  const weekBirthdays = useBookQuery(listBirthdays, getWeekRange(today, firstWeekday)) ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (weekBirthdays.length === 0) return null;

  const upcomingFirst = partition(weekBirthdays, ({ date }) => date >= today).flat();
  const birthdays = isExpanded ? upcomingFirst : upcomingFirst.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: `Show all ${weekBirthdays.length}`, onPress: () => setIsExpanded(true) };
  return (
    <Section title="Birthdays this week" action={birthdays.length < weekBirthdays.length ? expandAction : undefined}>
      <ListCard>
        {birthdays.map((client) => (
          <ListRow
            key={client.id}
            title={formatClientName(client)}
            subtitle={formatter.formatDate(client.date, 'long')}
            leading={<ClientAvatar client={client} />}
            trailing={client.date === today ? <Badge label="Today" /> : undefined}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
