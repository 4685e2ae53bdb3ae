import type { Appointment } from '@regulars/book/appointments/tables.ts';
import { formatRepeat } from '@regulars/core/appointments/repeat.ts';
import { getDatePart } from '@regulars/core/time/local-time.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { RowText } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { VisitPhotos } from '../photos/VisitPhotos.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { joinDetails, useVisitFormatter } from './visit-text.ts';

export const ClientVisitCard = memo(function ClientVisitCard({ visit }: { visit: Appointment }): ReactElement {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const { formatStart, formatPrice } = useVisitFormatter();
  const { id: appointmentId, localStart, service, status, repeatWeeks } = visit;
  const price = formatPrice(visit.price);
  const isDone = status === 'done';
  const canFinish = status === 'booked' && getDatePart(localStart) <= today;
  const hasBadge = isDone ? visit.paymentMethod === 'unpaid' : !canFinish;
  const title = isDone ? joinDetails(formatter.formatNearbyDate(localStart, today), service) : formatStart(localStart);
  const subtitle = isDone
    ? visit.formula || visit.note
    : joinDetails(service, price, repeatWeeks !== null && formatRepeat(repeatWeeks));

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Touchable onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })} style={styles.summary}>
          <RowText title={title} subtitle={subtitle} />
          {hasBadge && <StatusBadge visit={visit} />}
          {isDone && <Text variant="strong">{price}</Text>}
        </Touchable>
        {canFinish && (
          <Button
            isCompact
            variant="tonal"
            label="Finish visit"
            onPress={() => navigation.navigate('FinishVisit', { appointmentId })}
          />
        )}
      </Row>
      <VisitPhotos clientId={visit.clientId} appointmentId={appointmentId} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
