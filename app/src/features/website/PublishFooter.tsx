import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { useWebsiteActions } from './use-website-actions.ts';

function PublishButtons({ ownerId }: { ownerId: string }): ReactElement {
  const { preview, publish, uploadFraction } = useWebsiteActions(ownerId);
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

export function PublishFooter(): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  return session ? (
    <PublishButtons ownerId={session.ownerId} />
  ) : (
    <Button label="Sign in to preview" onPress={() => navigation.navigate('SignIn')} />
  );
}
