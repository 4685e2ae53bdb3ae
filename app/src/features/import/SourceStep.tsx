import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';

interface SourceStepProps {
  /** Why the last file could not be read. */
  refusal?: string;
  isContactAccessDenied?: boolean;
  onChooseFile: () => void;
  onChooseContacts: () => void;
}

export function SourceStep({
  refusal,
  isContactAccessDenied,
  onChooseFile,
  onChooseContacts,
}: SourceStepProps): ReactElement {
  const { launcher } = useServices();
  const openSettings = useAction(() => launcher.openAppSettings());
  const footer = (
    <>
      <Button label="Choose a file" icon="file-table-outline" onPress={onChooseFile} />
      <Button label="Choose from contacts" icon="contacts-outline" variant="tonal" onPress={onChooseContacts} />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      {refusal ? <Notice message={refusal} /> : null}
      {isContactAccessDenied && (
        <Notice
          message="Access to your contacts is off. Turn it on in Settings. Regulars copies only the people you choose."
          action={{ label: 'Settings', onPress: openSettings.run }}
        />
      )}
      <Column gap="xs">
        <Text variant="display">Bring your book</Text>
        <Text color="softText">No need to tidy it first. You’ll see a preview, and you can undo the import.</Text>
      </Column>
      <ListCard>
        <ListRow
          icon="account-multiple-outline"
          title="Client lists"
          subtitle="An .xlsx or .csv from Square, GlossGenius, Vagaro, Fresha, Acuity or your own sheet"
        />
        <ListRow
          icon="calendar-blank-outline"
          title="Appointments"
          subtitle="Past and upcoming, matched to your clients. Import the clients first."
        />
        <ListRow icon="contacts-outline" title="Contacts" subtitle="From this phone, Google, Outlook or a .vcf file" />
      </ListCard>
    </Screen>
  );
}
