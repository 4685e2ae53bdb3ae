import {
  buildWebsiteSnapshot,
  updateWebsiteDraft,
  type WebsiteSnapshot,
} from '@regulars/book/website/website-draft.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { listImageIds, websiteContentSchema } from '@regulars/core/website/website-content.ts';
import { createPreviewRoute, publishWebsiteRoute } from '@regulars/core/website/website-routes.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';
import { useImageUpload } from './use-image-upload.ts';
import { usePublication } from './use-publication.ts';

interface WebsiteActions {
  preview: Action<[]>;
  publish: Action<[]>;
  uploadFraction: number | null;
}

export function useWebsiteActions(ownerId: string): WebsiteActions {
  const book = useBook();
  const navigation = useAppNavigation();
  const { api, launcher, sharer, network, deviceLocale } = useServices();
  const { showToast } = useFeedback();
  const { refresh: refreshEntitlements } = useEntitlements();
  const { setPublication } = usePublication();
  const { uploadImages, uploadFraction } = useImageUpload();
  const shareUrl = useAction((url: string) => sharer.share({ text: url }));
  const params = { ownerId };

  /** Reads the book, because the rendered snapshot can be older than an edit that was just saved. */
  async function loadSnapshot(): Promise<WebsiteSnapshot> {
    if (network.getValue() === 'offline') throw new UserError('You’re offline. Your changes are saved on this phone.');
    const snapshot = await buildWebsiteSnapshot(book, deviceLocale.locale);
    const issue = websiteContentSchema.safeParse(snapshot.content).error?.issues[0];
    if (issue) throw new UserError(issue.message);
    return snapshot;
  }

  async function sendSnapshot(snapshot: WebsiteSnapshot): Promise<void> {
    const { publication } = await api.request(publishWebsiteRoute, { params, body: snapshot });
    await setPublication(publication);
    const omittedCount = listImageIds(snapshot.content).length - listImageIds(publication.content).length;
    const omission =
      omittedCount > 0 ? `, without ${formatCount(omittedCount, 'photo')} that couldn’t be uploaded` : '';
    showToast(`Your website is live${omission}.`, {
      label: 'Share link',
      onPress: () => shareUrl.run(publication.url),
    });
  }

  const preview = useAction(async () => {
    const { content } = await loadSnapshot();
    const canUpload = (await refreshEntitlements()).tier !== 'none';
    if (canUpload && !(await uploadImages(listImageIds(content)))) return;
    const { url } = await api.request(createPreviewRoute, { params, body: { content } });
    await launcher.openWebPage(url);
  });

  const publish = useAction(async () => {
    const { slug, content } = await loadSnapshot();
    if ((await refreshEntitlements()).tier !== 'website') {
      return navigation.navigate('Plans', { notice: 'Publishing needs the Website plan. Your draft is saved.' });
    }
    if (!slug) return navigation.navigate('WebsiteAddress', { slug, error: 'Choose your web address first.' });
    // A suggested slug would otherwise change with the business name.
    await book.write((tx) => updateWebsiteDraft(tx, { slug }));
    if (!(await uploadImages(listImageIds(content)))) return;
    try {
      await sendSnapshot({ slug, content });
    } catch (error) {
      if (!hasErrorCode(error, 'conflict')) throw error;
      navigation.navigate('WebsiteAddress', { slug, error: error.message });
    }
  });

  return { preview, publish, uploadFraction };
}
