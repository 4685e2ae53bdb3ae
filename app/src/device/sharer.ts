import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Sharer } from '../services.ts';
import { isCachePath, resolveFile } from './file-store.ts';

/**
 * On Android, react-native-share's FileProvider exposes only the cache directory. A copy stays there
 * until the next share, because the receiving app may read it after the sheet has closed.
 */
async function getShareableUri(path: string): Promise<string> {
  const source = resolveFile(path);
  if (isCachePath(path)) return source.uri;

  const directory = new Directory(Paths.cache, 'share');
  if (directory.exists) directory.delete();
  directory.create();
  const target = new File(directory, source.name);
  await source.copy(target);
  return target.uri;
}

export const sharer: Sharer = {
  async share({ file, text }) {
    const { success } = await Share.open({
      ...(file && { url: await getShareableUri(file.path), type: file.mimeType }),
      ...(text && { message: text }),
      failOnCancel: false,
    });
    return success;
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
