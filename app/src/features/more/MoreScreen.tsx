import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { AccountSection } from '../account/AccountSection.tsx';
import { SyncStatusRow } from '../sync/SyncStatusRow.tsx';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  return (
    <Screen title="More">
      <Section title="Your business">
        <ListCard>
          <ListRow
            icon="storefront-outline"
            title="Business profile"
            subtitle="Name, services, hours, review links"
            onPress={() => navigation.navigate('BusinessProfile')}
          />
          <ListRow icon="format-list-checks" title="Notes & Lists" onPress={() => navigation.navigate('Notes')} />
          <ListRow icon="chart-box-outline" title="Insights" onPress={() => navigation.navigate('Insights')} />
          <ListRow icon="web" title="Website" onPress={() => navigation.navigate('Website')} />
          <ListRow icon="star-circle-outline" title="Plans & Packs" onPress={() => navigation.navigate('Plans')} />
        </ListCard>
      </Section>
      <Section title="Your book">
        <ListCard>
          <SyncStatusRow />
          <ListRow
            icon="tray-arrow-down"
            title="Import"
            subtitle="From a file, another app or your contacts"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="tray-arrow-up"
            title="Export"
            subtitle="Back up, or restore from a file"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="account-multiple-check-outline"
            title="Duplicate clients"
            onPress={() => navigation.navigate('Duplicates')}
          />
          <ListRow icon="cog-outline" title="Settings" onPress={() => navigation.navigate('Settings')} />
        </ListCard>
      </Section>
      <AccountSection />
    </Screen>
  );
}
