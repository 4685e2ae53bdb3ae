import { listPendingUploads } from '@regulars/book/sync/photo-uploads.ts';
import { updateWebsiteDraft, type WebsiteSnapshot } from '@regulars/book/website/website-draft.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { listImageIds, websiteContentSchema } from '@regulars/core/website/website-content.ts';
import { createPreviewRoute, publishWebsiteRoute } from '@regulars/core/website/website-routes.ts';
import { intersection } from 'es-toolkit';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import { useNetwork, useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';
import { useSync } from '../sync/SyncProvider.tsx';
import { usePublication } from './use-publication.ts';

interface WebsiteActions {
  preview: Action<[]>;
  publish: Action<[]>;
  /** From 0 to 1 while photos upload, and otherwise null. */
  uploadFraction: number | null;
}

export function useWebsiteActions(ownerId: string, { slug, content }: WebsiteSnapshot): WebsiteActions {
  const book = useBook();
  const sync = useSync();
  const network = useNetwork();
  const navigation = useAppNavigation();
  const { api, launcher } = useServices();
  const { confirm, showToast } = useFeedback();
  const { refresh: refreshEntitlements } = useEntitlements();
  const { setPublication } = usePublication();
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const params = { ownerId };
  const imageIds = listImageIds(content);

  function assertSendable(): void {
    const issue = websiteContentSchema.safeParse(content).error?.issues[0];
    if (issue) throw new UserError(issue.message);
    if (network === 'offline') throw new UserError('You’re offline. Your changes are saved on this phone.');
  }

  async function confirmMobileData(): Promise<boolean> {
    const pendingIds = (await listPendingUploads(book)).map(({ photoId }) => photoId);
    const pendingCount = intersection(imageIds, pendingIds).length;
    if (network !== 'mobile' || pendingCount === 0) return true;
    return confirm({
      title: 'Upload on mobile data?',
      message: `Your website needs ${formatCount(pendingCount, 'photo')} that you haven’t uploaded yet.`,
      confirmLabel: 'Use mobile data',
      cancelLabel: 'Not now',
    });
  }

  /** Also syncs the calendar, from which free times are computed. Resolves to `false` if the owner cancels. */
  async function uploadImages(): Promise<boolean> {
    if (!(await confirmMobileData())) return false;
    await sync.uploadPhotos(imageIds, setUploadFraction).finally(() => setUploadFraction(null));
    return true;
  }

  async function sendSnapshot(): Promise<void> {
    const { publication } = await api.request(publishWebsiteRoute, { params, body: { slug, content } });
    await setPublication(publication);
    // A suggested slug would otherwise change with the business name.
    await book.write((tx) => updateWebsiteDraft(tx, { slug }));
    const omittedCount = imageIds.length - listImageIds(publication.content).length;
    showToast(
      omittedCount === 0
        ? 'Your website is live.'
        : `Published without ${formatCount(omittedCount, 'photo')} that this phone couldn’t upload.`,
    );
  }

  const preview = useAction(async () => {
    assertSendable();
    const canUpload = (await refreshEntitlements()).tier !== 'none';
    if (canUpload && !(await uploadImages())) return;
    const { url } = await api.request(createPreviewRoute, { params, body: { content } });
    await launcher.openWebPage(url);
  });

  const publish = useAction(async () => {
    assertSendable();
    if ((await refreshEntitlements()).tier !== 'website') {
      return navigation.navigate('Plans', { notice: 'Publishing needs the Website plan. Your draft is saved.' });
    }
    if (!slug) return navigation.navigate('WebsiteAddress', { slug, error: 'Choose your web address first.' });
    if (!(await uploadImages())) return;
    try {
      await sendSnapshot();
    } catch (error) {
      if (!hasErrorCode(error, 'conflict')) throw error;
      navigation.navigate('WebsiteAddress', { slug, error: error.message });
    }
  });

  return { preview, publish, uploadFraction };
}
