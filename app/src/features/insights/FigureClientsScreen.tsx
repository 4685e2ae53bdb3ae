import {
  getFigureSummary,
  listFigureClients,
  type FigureClient,
  type FigureKind,
} from '@regulars/book/insights/figure-clients.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { Text } from '../../ui/Text.tsx';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';
import { formatRange } from './figure-text.ts';

const FIGURE_LABELS: Record<FigureKind, string> = {
  takings: 'Takings',
  tips: 'Tips',
  unpaid: 'Unpaid',
  seen: 'Clients seen',
  new: 'New',
  returning: 'Returning',
  rebooked: 'Rebooked',
  notRebooked: 'Didn’t rebook',
  noShow: 'No-shows',
  wonBack: 'Won back',
};

/** The figures of one chart. The list can switch between them. */
const RELATED_KINDS: FigureKind[][] = [
  ['takings', 'tips', 'unpaid'],
  ['seen', 'returning', 'new'],
  ['rebooked', 'notRebooked'],
];

function Amount({ amount }: { amount: number }): ReactElement | null {
  const { formatter } = useProfile();
  return amount === 0 ? null : <Text variant="strong">{formatter.formatMoney(amount)}</Text>;
}

function FigureClientRow({ client }: { client: FigureClient }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={formatClientName(client)}
      subtitle={formatCount(client.visitCount, 'visit')}
      leading={<ClientAvatar client={client} />}
      trailing={<Amount amount={client.amount} />}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    />
  );
}

export function FigureClientsScreen({ navigation, route }: ScreenProps<'FigureClients'>): ReactElement {
  const { figure } = route.params;
  const { formatter, today } = useProfile();
  const summary = useBookQuery(getFigureSummary, figure);
  const { items, loadMore } = usePagedBookQuery(listFigureClients, figure);
  const title = figure.kind === 'service' ? figure.name : FIGURE_LABELS[figure.kind];
  const subtitle = formatRange(figure.range, formatter, today);
  if (!summary) return <Screen title={title} subtitle={subtitle} />;

  const { clientCount, recipientIds, total, unnamed } = summary;
  const relatedKinds = RELATED_KINDS.find((kinds) => kinds.some((kind) => kind === figure.kind));
  const header = (
    <>
      <ChipScroller>
        {relatedKinds?.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={FIGURE_LABELS[kind]}
            isSelected={kind === figure.kind}
            onPress={() => navigation.setParams({ figure: { kind, range: figure.range } })}
          />
        ))}
      </ChipScroller>
      {total.visitCount > 0 && (
        <ListRow
          title={formatCount(clientCount, 'client')}
          subtitle={formatCount(total.visitCount, 'visit')}
          trailing={total.amount > 0 && <Text variant="title">{formatter.formatMoney(total.amount)}</Text>}
        />
      )}
    </>
  );
  const messageButton = (
    <Button
      icon="message-outline"
      label={`Message ${formatCount(recipientIds.length, recipientIds.length < clientCount ? 'active client' : 'client')}`}
      onPress={() => navigation.navigate('Composer', { clientIds: recipientIds })}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} isScrollable={false} footer={recipientIds.length > 0 && messageButton}>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item }) => <FigureClientRow client={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          unnamed.visitCount > 0 ? (
            <ListRow
              icon="account-off-outline"
              iconTone="neutral"
              title="Deleted clients"
              subtitle={formatCount(unnamed.visitCount, 'visit')}
              trailing={<Amount amount={unnamed.amount} />}
            />
          ) : null
        }
        ListEmptyComponent={
          total.visitCount === 0 ? (
            <EmptyState
              icon="account-search-outline"
              title="Nobody here"
              message="Go back to try another week or month."
            />
          ) : null
        }
      />
    </Screen>
  );
}
