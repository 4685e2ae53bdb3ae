import type { WebsiteSnapshot } from '@regulars/book/website/website-draft.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { websiteContentSchema } from '@regulars/core/website/website-content.ts';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useNetwork, useSession } from '../../state/use-services.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { useEntitlements } from '../plans/use-entitlements.ts';
import { PublishedCard } from './PublishedCard.tsx';
import { usePublication } from './use-publication.ts';

/** The published address, or what stands between the draft and a live website. */
export function WebsiteStatus({ snapshot }: { snapshot: WebsiteSnapshot }): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  const isOffline = useNetwork() === 'offline';
  const { entitlements } = useEntitlements();
  const { publication, error, refetch } = usePublication();

  if (session && publication) {
    const content = websiteContentSchema.safeParse(snapshot.content).data;
    const hasChanges = snapshot.slug !== publication.slug || !isEqual(content, publication.content);
    return <PublishedCard ownerId={session.ownerId} publication={publication} hasChanges={hasChanges} />;
  }
  if (session && publication === undefined) {
    if (isOffline) return <Notice tone="neutral" message="You’re offline. Edit now, and publish when you’re back." />;
    if (!error) return <Progress label="Checking your website" />;
    const message = error instanceof UserError ? error.message : 'We couldn’t check your website.';
    return <Notice message={message} action={{ label: 'Try again', onPress: refetch }} />;
  }
  if (entitlements.tier === 'website') {
    return <Notice tone="neutral" icon="eye-off-outline" message="Not published. Only you can see this draft." />;
  }
  return (
    <Notice
      tone="accent"
      icon="web"
      message="One link for your bio, with your work, prices and free times. Set it up now. Photos and publishing come with the Website plan."
      action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
    />
  );
}
