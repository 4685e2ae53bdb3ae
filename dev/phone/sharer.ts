import type { Sharer } from '@regulars/app/services.ts';
import { setStringAsync } from 'expo-clipboard';
import { fileStore } from './file-store.ts';
import { createDomElement, showSystemDialog } from './system-dialog.ts';

export const sharer: Sharer = {
  async share({ file, text }) {
    const textContent = text ? [text] : [];
    if (!file)
      return (
        (await showSystemDialog({ title: 'Share sheet', content: textContent, buttons: ['Done', 'Cancel'] })) === 'Done'
      );

    const uri = await fileStore.getUri(file.path);
    const fileName = file.path.split('/').at(-1) ?? '';
    const preview = file.mimeType.startsWith('image/')
      ? createDomElement('img', { src: uri, alt: 'Shared image' })
      : fileName;
    const choice = await showSystemDialog({
      title: 'Share sheet',
      content: [preview, ...textContent],
      buttons: ['Download', 'Cancel'],
    });
    if (choice === 'Download') createDomElement('a', { href: uri, download: fileName }).click();
    return choice === 'Download';
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
