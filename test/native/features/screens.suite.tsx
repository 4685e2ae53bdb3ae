import { SCREENS } from '@regulars/app/navigation/screens.ts';
import { storeAcceptedMessage } from '@regulars/book/messages/message-storage.ts';
import { addItem } from '@regulars/book/notes/note-commands.ts';
import { noteCollection } from '@regulars/book/notes/tables.ts';
import { savePhotoFile } from '@regulars/book/photos/photo-files.ts';
import { photoCollection } from '@regulars/book/photos/tables.ts';
import { addService } from '@regulars/book/services/service-menu.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addTestVisit } from '../../support/appointments.ts';
import { createEncodedPhoto } from '../../support/archive.ts';
import { addDueClients, ANA, BEN, createSentMessage, linkBook } from '../../support/messages.ts';
import { openScreen, renderApp } from '../render-app.tsx';

const CLIENT = { clientId: ANA.id };
const VISIT = { appointmentId: 'visit' };
const PHOTO = { photoId: 'photo' };

/** The expected heading of each screen, then its parameters. */
const SCREEN_CASES = {
  AppointmentDetail: ['Appointment', VISIT],
  AppointmentForm: ['Edit appointment', VISIT],
  BookingRequests: ['Booking requests'],
  BusinessProfile: ['Business profile'],
  Calendar: ['January'],
  Checklist: ['Supplies', { noteId: 'list' }],
  ClientDetail: ['Ana Ruiz', CLIENT],
  ClientForm: ['Edit client', CLIENT],
  ClientNotesForm: ['Ana Ruiz', CLIENT],
  Clients: ['Clients'],
  CloudSync: ['Cloud sync'],
  Composer: ['New message', { clientIds: [ANA.id] }],
  DeleteAccount: ['Delete account'],
  Duplicates: ['No duplicates found'],
  Export: ['Your whole book in one file'],
  FigureClients: ['Takings', { figure: { kind: 'takings', range: { start: '2026-12-01', end: '2027-01-01' } } }],
  FillGap: ['Fill a gap', { localStart: '2027-01-08T10:00', durationMin: 60 }],
  FinishVisit: ['Finish visit', VISIT],
  GalleryPhoto: ['Ana Ruiz', PHOTO],
  Home: ['Today'],
  Import: ['Import'],
  Insights: ['Top services'],
  ListForm: ['New list'],
  ListItemForm: ['Edit item', { item: { id: 'item', text: 'Foils', qty: 1 } }],
  MergeClients: ['After the merge', { clientIds: [ANA.id, BEN.id], returnTo: 'Duplicates' }],
  MergeWith: ['Merge with…', CLIENT],
  MessageDetail: ['2 recipients', { messageId: 'message' }],
  Messages: ['Messages'],
  More: ['More'],
  NoteForm: ['New note'],
  Notes: ['Notes & Lists'],
  PhotoForm: ['Caption and tags', PHOTO],
  Plans: ['Plans & Packs'],
  Reschedule: ['Reschedule', VISIT],
  ResetPassword: ['Reset password', { email: '' }],
  ReturnReminders: ['Return reminders'],
  ReviewRequest: ['Preview for Ana', { clientIds: [ANA.id] }],
  Rhythms: ['Nothing to adjust'],
  ServiceForm: ['New service'],
  ServiceMenu: ['Service menu'],
  Settings: ['Settings'],
  SignIn: ['Welcome back'],
  TemplateForm: ['New template'],
  Templates: ['Built in'],
  TimeBlockForm: ['Block time', { localStart: '2027-01-08T10:00' }],
  UnmarkedVisits: ['All caught up'],
  VisitMessageWording: ['Preview', { kind: 'reminder' }],
  VisitReminders: ['Visit reminders'],
  Website: ['Website'],
  WebsiteAddress: ['Web address', { slug: 'ana-cuts' }],
  WebsiteContact: ['Contact buttons'],
  WebsitePhotos: ['Photos'],
  WebsiteServices: ['Services and prices'],
  WebsiteText: ['Headline and about'],
  WorkingHours: ['Working hours'],
};

async function seedBook(book) {
  await addDueClients(book);
  await linkBook(book, { ownerId: 'owner', email: 'owner@example.com' });
  await addTestVisit(book, '2026-12-03T11:00', { ...CLIENT, status: 'done', price: 5000 });
  await addTestVisit(book, '2027-01-07T11:00', { ...CLIENT, id: VISIT.appointmentId });
  await book.write(async (tx) => {
    await addService(tx, { name: 'Cut', durationMin: 60 });
    await tx.insert(photoCollection, { ...CLIENT, id: PHOTO.photoId });
    await tx.insert(noteCollection, { id: 'list', kind: 'list', title: 'Supplies' });
    await addItem(tx, 'list', 'Foils');
    await storeAcceptedMessage(tx, 'owner', createSentMessage({ ana: 'sent', ben: 'failed' }, { id: 'message' }));
  });
}

test.each(Object.keys(SCREENS))('%s shows its heading', async (screenName) => {
  expect(SCREEN_CASES).toHaveProperty(screenName);
  const [expectedHeading, params] = SCREEN_CASES[screenName];
  const { services } = await renderApp({ seedBook });
  await openScreen(screenName, params);
  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

test('GalleryPhoto shows the original once its pager has a size', async () => {
  const { book } = await renderApp({ seedBook });
  await savePhotoFile(book, PHOTO.photoId, 'original', createEncodedPhoto().original);
  await openScreen('GalleryPhoto', PHOTO);
  const pager = await screen.findByLabelText('Photo 1 of 1');
  await fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  const showsOriginal = ({ props }) => JSON.stringify(props.source)?.includes('original.jpg');
  await waitFor(() => expect(pager.queryAll(showsOriginal)).toHaveLength(1));
});
