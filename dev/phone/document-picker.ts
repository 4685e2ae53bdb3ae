import type { DocumentPicker } from '@regulars/app/services.ts';
import { createBlobReader } from './file-store.ts';

/** Opens the browser's file chooser. Resolves to no files if it is cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
    for (const eventName of ['change', 'cancel']) {
      input.addEventListener(eventName, () => {
        resolve([...(input.files ?? [])]);
        input.remove();
      });
    }
    document.body.append(input);
    input.click();
  });
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, reader: createBlobReader(file) } : null;
  },
};
