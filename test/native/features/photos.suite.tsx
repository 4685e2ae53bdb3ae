import { addClient } from '@regulars/book/clients/client-commands.ts';
import { savePhotoFile } from '@regulars/book/photos/photo-files.ts';
import { getPhotoPath } from '@regulars/book/photos/photo-paths.ts';
import { photoCollection } from '@regulars/book/photos/tables.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEncodedPhoto } from '../../support/archive.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

const addAna = (book, values) => book.write((tx) => addClient(tx, { firstName: 'Ana', lastName: 'Ruiz', ...values }));
const createPickedPhoto = () => ({ encode: async () => createEncodedPhoto(), release: jest.fn() });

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
  const { services } = await addPhotoFromLibrary([createPickedPhoto()]);
  await pressControl('Photo 1');
  await pressControl(/^Edit caption and tags/);
  await typeText('Tags', 'fade');
  await pressControl('Save');
  await screen.findByText('#fade');
  await pressControl('Share');

  const file = { path: expect.stringMatching(/original\.jpg$/), mimeType: 'image/jpeg' };
  await waitFor(() => expect(services.sharer.share).toHaveBeenCalledWith({ file, text: '#fade' }));
});

test('an accessibility action moves to the next photo', async () => {
  await addPhotoFromLibrary([createPickedPhoto(), createPickedPhoto()]);
  await screen.findByRole('button', { name: 'Photo 2' });
  await pressControl('Photo 1');
  const pager = await screen.findByLabelText('Photo 1 of 2');
  await fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'next' } });
  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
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
