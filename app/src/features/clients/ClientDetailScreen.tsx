import type { Client } from '@regulars/book/clients/tables.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Tabs } from '../../ui/Tabs.tsx';
import { Text } from '../../ui/Text.tsx';
import { ClientVisits } from '../appointments/ClientVisits.tsx';
import { ClientRhythm } from '../insights/rhythms/ClientRhythm.tsx';
import { ClientMessages, ClientOptOuts } from '../messages/ClientMessages.tsx';
import { GalleryList } from '../photos/GalleryList.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { ConflictNotices } from '../sync/ConflictNotices.tsx';
import { ClientActions } from './ClientActions.tsx';
import { ClientAvatar } from './ClientAvatar.tsx';
import { ClientMenu } from './ClientMenu.tsx';
import { ClientNotes } from './ClientNotes.tsx';

const TAB_LABELS = ['Visits', 'Gallery', 'Notes', 'Messages'] as const;

export type ClientTab = (typeof TAB_LABELS)[number];

function ClientDetail({ client, initialTab = 'Visits' }: { client: Client; initialTab?: ClientTab }): ReactElement {
  const navigation = useAppNavigation();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  return (
    <Screen
      isScrollable={false}
      actions={<ClientMenu client={client} />}
      fab={{ label: 'Book', onPress: () => navigation.navigate('AppointmentForm', { clientId: client.id }) }}
    >
      <GalleryList clientId={client.id} isGalleryVisible={selectedTab === 'Gallery'}>
        <Row gap="md">
          <ClientAvatar client={client} isLarge />
          <Column fill>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              {formatClientName(client)}
            </Text>
            <ClientRhythm client={client} />
          </Column>
        </Row>
        <ClientActions client={client} />
        {client.alert ? <Notice message={client.alert} /> : null}
        {client.archived && (
          <Notice
            tone="neutral"
            icon="archive-outline"
            message="Archived: left out of return reminders and group messages."
          />
        )}
        <ClientOptOuts clientId={client.id} />
        <ConflictNotices clientId={client.id} />
        <Tabs labels={TAB_LABELS} selectedLabel={selectedTab} onSelect={setSelectedTab} />
        {selectedTab === 'Visits' && <ClientVisits client={client} />}
        {selectedTab === 'Notes' && <ClientNotes client={client} />}
        {selectedTab === 'Messages' && <ClientMessages clientId={client.id} />}
      </GalleryList>
    </Screen>
  );
}

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  return (
    <WithRecord
      kind="client"
      id={route.params.clientId}
      render={(client) => <ClientDetail client={client} initialTab={route.params.initialTab} />}
    />
  );
}
