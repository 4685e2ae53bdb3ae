import type { WebsiteSnapshot } from '@regulars/book/website/website-draft.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { useWebsiteActions } from './use-website-actions.ts';

function PublishButtons({ ownerId, snapshot }: { ownerId: string; snapshot: WebsiteSnapshot }): ReactElement {
  const { preview, publish, uploadFraction } = useWebsiteActions(ownerId, snapshot);
  return (
    <>
      {uploadFraction !== null && <Progress label="Uploading your photos" fraction={uploadFraction} />}
      <Row gap="sm">
        <Button fill variant="outline" label="Preview" isPending={preview.isPending} onPress={preview.run} />
        <Button fill label="Publish" isPending={publish.isPending} onPress={publish.run} />
      </Row>
    </>
  );
}

export function PublishFooter({ snapshot }: { snapshot: WebsiteSnapshot }): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  return session ? (
    <PublishButtons ownerId={session.ownerId} snapshot={snapshot} />
  ) : (
    <Button label="Sign in to preview" onPress={() => navigation.navigate('SignIn')} />
  );
}
