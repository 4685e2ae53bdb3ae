import type { VisitListItem } from '@regulars/book/appointments/appointment-queries.ts';
import { sumTakings } from '@regulars/core/appointments/takings.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { CircledIcon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { joinDetails } from './visit-text.ts';

const TIME_COLUMN_STYLE = { minWidth: 48 };

function TodayVisitRow({ visit }: { visit: VisitListItem }): ReactElement {
  const navigation = useAppNavigation();
  const [time, ...dayPeriod] = useProfile().formatter.formatTime(visit.localStart).split(/\s/);
  const details = joinDetails(visit.service, formatDuration(visit.durationMin));
  const hasAlert = visit.status === 'booked' && visit.alert !== '';
  return (
    <ListRow
      title={formatClientName(visit)}
      subtitle={hasAlert ? `${details}\n${visit.alert}` : details}
      leading={
        <Column style={TIME_COLUMN_STYLE}>
          <Text variant="strong">{time}</Text>
          {dayPeriod.length > 0 && (
            <Text variant="caption" color="softText">
              {dayPeriod.join(' ')}
            </Text>
          )}
        </Column>
      }
      trailing={
        <>
          {visit.status !== 'booked' && <StatusBadge visit={visit} />}
          {hasAlert && <CircledIcon name="alert-outline" size={32} tone="attention" />}
        </>
      }
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
    />
  );
}

function TakingsRow({ visits }: { visits: VisitListItem[] }): ReactElement {
  const { formatter } = useProfile();
  const { paid, tips, unpaid } = sumTakings(visits);
  return (
    <ListRow
      title="Today’s takings"
      subtitle={joinDetails(
        tips > 0 && `Plus ${formatter.formatMoney(tips)} in tips`,
        unpaid > 0 && `${formatter.formatMoney(unpaid)} still unpaid`,
      )}
      trailing={<Text variant="title">{formatter.formatMoney(paid)}</Text>}
    />
  );
}

/** `visits` are today's, of any status. */
export function TodaySection({ visits }: { visits: VisitListItem[] }): ReactElement {
  const navigation = useAppNavigation();
  const listedVisits = visits.filter(({ status }) => status !== 'cancelled');
  return (
    <Section title="Today" action={{ label: 'Calendar', onPress: () => navigation.navigate('Calendar') }}>
      <ListCard>
        {listedVisits.map((visit) => (
          <TodayVisitRow key={visit.id} visit={visit} />
        ))}
        {listedVisits.length > 0 ? (
          <TakingsRow visits={visits} />
        ) : (
          <ListRow
            icon="calendar-plus-outline"
            title="Nothing booked today"
            subtitle="Book a visit"
            onPress={() => navigation.navigate('AppointmentForm')}
          />
        )}
      </ListCard>
    </Section>
  );
}
