import { unpublishWebsiteRoute, type Publication } from '@regulars/core/website/website-routes.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { formatWebAddress } from './format-web-address.ts';
import { QrCodeSheet } from './QrCodeSheet.tsx';
import { usePublication } from './use-publication.ts';

function UnpublishButton({ ownerId }: { ownerId: string }): ReactElement {
  const { api } = useServices();
  const { confirm, showToast } = useFeedback();
  const { setPublication } = usePublication();

  const unpublish = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Unpublish your website?',
      message: 'It goes offline right away. The address stays yours, and you can publish again any time.',
      confirmLabel: 'Unpublish',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.request(unpublishWebsiteRoute, { params: { ownerId } });
    await setPublication(null);
    showToast('Your website is offline.');
  });
  return <Button isCompact variant="text" label="Unpublish" onPress={unpublish.run} />;
}

function ShareButtons({ url }: { url: string }): ReactElement {
  const { sharer } = useServices();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const share = useAction(() => sharer.share({ text: url }));
  return (
    <Row gap="sm">
      <Button fill isCompact variant="tonal" icon="share-variant-outline" label="Share" onPress={share.run} />
      <Button fill isCompact variant="tonal" icon="qrcode" label="QR code" onPress={() => setIsQrCodeOpen(true)} />
      {isQrCodeOpen && <QrCodeSheet url={url} onClose={() => setIsQrCodeOpen(false)} />}
    </Row>
  );
}

interface PublishedCardProps {
  ownerId: string;
  publication: Publication;
  hasChanges: boolean;
}

export function PublishedCard({
  ownerId,
  publication: { url, isOnline },
  hasChanges,
}: PublishedCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { launcher } = useServices();
  const openWebsite = useAction(() => launcher.openWebPage(url));
  const changeStatus = hasChanges ? 'You have changes to publish' : 'All your changes are published';
  return (
    <Card style={{ gap: 0, paddingTop: spacing.xs }}>
      <Row justify="space-between" style={{ marginRight: -spacing.lg, marginBottom: -spacing.sm }}>
        <Badge label={isOnline ? 'Live' : 'Offline'} tone={isOnline ? 'accent' : 'attention'} />
        <UnpublishButton ownerId={ownerId} />
      </Row>
      <ListRow
        title={formatWebAddress(url)}
        subtitle={isOnline ? changeStatus : 'Visitors can’t open it'}
        trailing={<Icon name="open-in-new" color="softText" />}
        onPress={openWebsite.run}
      />
      {isOnline ? (
        <ShareButtons url={url} />
      ) : (
        <Notice
          message="Your Website plan has ended. The address stays yours, and the site comes back when you renew."
          action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
        />
      )}
    </Card>
  );
}
