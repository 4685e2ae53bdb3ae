import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../services.ts';
import { openFileReader } from './file-store.ts';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // There is no type filter: Android providers label CSV, vCard and zip files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const cachedFile = new File(asset.uri);
    const reader = openFileReader(cachedFile);
    async function close(): Promise<void> {
      await reader.close();
      cachedFile.delete();
    }
    return { name: asset.name, reader: { ...reader, close } };
  },
};
