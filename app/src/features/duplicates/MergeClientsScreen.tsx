import { mergeClients, previewMerge, type MergePreview } from '@regulars/book/duplicates/merge-clients.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { joinDetails } from '../appointments/visit-text.ts';
import { ClientSummaryRow } from './ClientSummaryRow.tsx';

function MergedDetails({ preview: { fields, visitCount, photoCount } }: { preview: MergePreview }): ReactElement {
  const { formatter } = useProfile();
  const valuesByLabel = {
    Name: formatClientName(fields),
    Phone: fields.phone && formatter.formatPhone(fields.phone),
    Email: fields.email,
    History: joinDetails(formatCount(visitCount, 'appointment'), photoCount > 0 && formatCount(photoCount, 'photo')),
    Birthday: fields.birthday && formatter.formatBirthday(fields.birthday),
    'Client since': fields.clientSince && formatter.formatDate(fields.clientSince, 'shortWithYear'),
    Tags: fields.tags.join(', '),
    'Opted out of': joinDetails(fields.optOutEmail && 'Emails', fields.optOutText && 'Texts'),
    Alert: fields.alert,
    Notes: fields.notes,
  };
  return (
    <ListCard>
      {Object.entries(valuesByLabel).map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </ListCard>
  );
}

export function MergeClientsScreen({ navigation, route }: ScreenProps<'MergeClients'>): ReactElement {
  const { clientIds, returnTo } = route.params;
  const [firstId, secondId] = clientIds;
  const book = useBook();
  const { showToast } = useFeedback();
  const [primaryId, setPrimaryId] = useState(firstId);
  const secondaryId = primaryId === firstId ? secondId : firstId;
  const preview = useBookQuery(previewMerge, primaryId, secondaryId);

  const merge = useAction(async () => {
    const clientId = await book.write((tx) => mergeClients(tx, primaryId, secondaryId));
    showToast('Merged into one client');
    if (returnTo === 'ClientDetail') navigation.popTo(returnTo, { clientId });
    else navigation.popTo(returnTo);
  });

  if (!preview) {
    return (
      <Screen title="Merge clients">
        {preview === null && (
          <EmptyState
            icon="account-off-outline"
            title="Nothing to merge"
            message="One of these clients has already been merged or deleted."
          />
        )}
      </Screen>
    );
  }
  const footer = preview.problem ? (
    <Notice message={preview.problem} />
  ) : (
    <>
      <Text variant="caption" color="softText" isCentered>
        Nothing is lost, but it can’t be undone.
      </Text>
      <Button label="Merge into one client" isPending={merge.isPending} onPress={merge.run} />
    </>
  );
  return (
    <Screen title="Merge clients" footer={footer}>
      <Section title="Whose details come first?">
        <ListCard>
          {clientIds.map((clientId) => (
            <ClientSummaryRow
              key={clientId}
              clientId={clientId}
              isChecked={clientId === primaryId}
              onPress={() => setPrimaryId(clientId)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="After the merge">
        <MergedDetails preview={preview} />
      </Section>
    </Screen>
  );
}
