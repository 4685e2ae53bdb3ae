import { listServices } from '@regulars/book/services/service-menu.ts';
import { getWebsiteDraft, setServiceShown } from '@regulars/book/website/website-draft.ts';
import type { MenuService } from '@regulars/core/appointments/service-selection.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBookAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';

function ServiceSwitch({ service, isShown }: { service: MenuService; isShown: boolean }): ReactElement {
  const { formatPrice } = useVisitFormatter();
  const setShown = useBookAction(setServiceShown);
  return (
    <SwitchField
      label={service.name}
      hint={joinDetails(formatDuration(service.durationMin), formatPrice(service.price))}
      value={isShown}
      onChange={(value) => setShown.run(service.id, value)}
    />
  );
}

export function WebsiteServicesScreen({ navigation }: ScreenProps<'WebsiteServices'>): ReactElement {
  const services = useBookQuery(listServices);
  const draft = useBookQuery(getWebsiteDraft);
  if (!services || !draft) return <Screen />;
  return (
    <Screen
      title="Services and prices"
      subtitle="Choose what your website shows"
      footer={<Button variant="tonal" label="Edit service menu" onPress={() => navigation.navigate('ServiceMenu')} />}
    >
      {services.length > 0 ? (
        <ListCard>
          {services.map((service) => (
            <ServiceSwitch key={service.id} service={service} isShown={!draft.hiddenServiceIds.includes(service.id)} />
          ))}
        </ListCard>
      ) : (
        <EmptyState icon="tag-outline" title="No services yet" message="Add them to your menu, and they show here." />
      )}
    </Screen>
  );
}
