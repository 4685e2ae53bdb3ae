import { addClient } from '@regulars/book/clients/client-commands.ts';
import { savePhotoFile } from '@regulars/book/photos/photo-files.ts';
import { getPhotoPath } from '@regulars/book/photos/photo-paths.ts';
import { photoCollection } from '@regulars/book/photos/tables.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createEncodedPhoto } from '../../support/archive.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

const addAna = (book, values) => book.write((tx) => addClient(tx, { firstName: 'Ana', lastName: 'Ruiz', ...values }));

async function addPhotoFromLibrary(pickerResult) {
  const app = await renderApp({ seedBook: addAna, photoPicker: { pickPhotos: async () => pickerResult } });
  await pressControl('Clients', 'tab');
  await pressControl(/Ana Ruiz/);
  await pressControl('Gallery', 'tab');
  await pressControl('Add photos');
  await pressControl(/Choose from library/);
  return app;
}

test('a tagged photo is shared with its hashtag', async () => {
  const { services } = await addPhotoFromLibrary([{ encode: async () => createEncodedPhoto(), release: jest.fn() }]);
  await pressControl('Photo 1');
  await pressControl(/^Edit caption and tags/);
  await typeText('Tags', 'fade');
  await pressControl('Save');
  await screen.findByText('#fade');
  await pressControl('Share');

  const file = { path: expect.stringMatching(/original\.jpg$/), mimeType: 'image/jpeg' };
  await waitFor(() => expect(services.sharer.share).toHaveBeenCalledWith({ file, text: '#fade' }));
});

test('a denied permission offers the app settings', async () => {
  const { services } = await addPhotoFromLibrary('denied');
  await pressControl('Settings');
  await waitFor(() => expect(services.launcher.openAppSettings).toHaveBeenCalled());
});

test('an avatar shows initials until its file is downloaded', async () => {
  const { book } = await renderApp({
    async seedBook(book) {
      const clientId = await addAna(book, { avatarPhotoId: 'avatar' });
      await book.write((tx) => tx.insert(photoCollection, { id: 'avatar', kind: 'avatar', clientId }));
    },
  });
  await pressControl('Clients', 'tab');
  await screen.findByText('AR', { includeHiddenElements: true });

  await act(() => savePhotoFile(book, 'avatar', 'thumbnail', createEncodedPhoto().thumbnail));
  const showsAvatar = ({ props }) => JSON.stringify(props.source)?.includes(getPhotoPath('avatar', 'thumbnail'));
  await waitFor(() => expect(screen.container.queryAll(showsAvatar)).toHaveLength(1));
});
