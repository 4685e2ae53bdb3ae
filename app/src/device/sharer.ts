import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Sharer } from '../services.ts';

/**
 * On Android, react-native-share's FileProvider exposes only the cache directory. The copy stays
 * until the next share, because the receiving app may read it after the sheet has closed.
 */
async function copyToCache(path: string): Promise<string> {
  const directory = new Directory(Paths.cache, 'share');
  if (directory.exists) directory.delete();
  directory.create();
  const source = new File(Paths.document, path);
  const target = new File(directory, source.name);
  await source.copy(target);
  return target.uri;
}

export const sharer: Sharer = {
  async share({ file, text }) {
    const { success } = await Share.open({
      ...(file && { url: await copyToCache(file.path), type: file.mimeType }),
      ...(text && { message: text }),
      failOnCancel: false,
    });
    return success;
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
