import { listServices } from '@regulars/book/services/service-menu.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';

export function ServiceMenuScreen({ navigation }: ScreenProps<'ServiceMenu'>): ReactElement {
  const { formatPrice } = useVisitFormatter();
  const menu = useBookQuery(listServices);
  return (
    <Screen title="Service menu" fab={{ label: 'Add service', onPress: () => navigation.navigate('ServiceForm') }}>
      {menu?.length === 0 && (
        <EmptyState
          icon="content-cut"
          title="No services yet"
          message="Add what you offer. One tap then fills in the length and price of a booking."
        />
      )}
      {menu && menu.length > 0 && (
        <ListCard>
          {menu.map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              subtitle={joinDetails(
                formatDuration(service.durationMin),
                service.processingGap && `${formatDuration(service.processingGap.durationMin)} processing`,
              )}
              trailing={<Text variant="strong">{formatPrice(service.price)}</Text>}
              onPress={() => navigation.navigate('ServiceForm', { service })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
