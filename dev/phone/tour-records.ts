/** The records that some screens need and a sample book lacks. */
import { appointmentCollection } from '@regulars/book/appointments/tables.ts';
import type { Book } from '@regulars/book/book.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { noteCollection } from '@regulars/book/notes/tables.ts';
import { addGalleryPhoto } from '@regulars/book/photos/photo-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import type { EncodedPhoto } from '@regulars/core/photos/photo.ts';
import { addDays, toInstant, toLocalDate } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { deriveSampleClientId, deriveSampleVisitId } from '../sample/sample-book.ts';
import { getSamplePerson } from '../sample/sample-people.ts';

const PHOTO_COUNT = 12;
const PHOTOS_PER_VISIT = 2;
const FEATURED_CLIENT_INDEX = 0;
const UNMARKED_CLIENT_INDEX = 6;

async function drawColorSwatch(width: number, height: number, photoIndex: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const hue = 20 + ((photoIndex * 13) % 24);
  const lightness = 62 + (photoIndex % 2) * 14;
  const gradient = context.createLinearGradient(0, 0, width, height);
  gradient.addColorStop(0, `hsl(${hue} 45% ${lightness}%)`);
  gradient.addColorStop(1, `hsl(${hue} 42% ${lightness - 36}%)`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  return (await canvas.convertToBlob({ type: 'image/jpeg' })).bytes();
}

async function createPhoto(photoIndex: number): Promise<EncodedPhoto> {
  const [width, height] = [1200, 1600];
  return {
    width,
    height,
    original: await drawColorSwatch(width, height, photoIndex),
    thumbnail: await drawColorSwatch(width / 4, height / 4, photoIndex),
  };
}

export async function addTourRecords(book: Book): Promise<void> {
  const clientId = deriveSampleClientId(FEATURED_CLIENT_INDEX);
  await book.write(async (tx) => {
    const yesterday = addDays(toLocalDate(tx.now, tx.timezone), -1);
    await tx.insert(appointmentCollection, {
      clientId: deriveSampleClientId(UNMARKED_CLIENT_INDEX),
      startAt: toInstant(`${yesterday}T18:00`, tx.timezone),
      durationMin: 45,
      service: 'Cut',
    });
    await tx.update(clientCollection, clientId, { email: getSamplePerson(FEATURED_CLIENT_INDEX).email });
    await tx.insert(clientCollection, { firstName: 'Cleo', lastName: 'Marsh', notes: 'Walked in on a Saturday.' });
    await tx.insert(noteCollection, { kind: 'note', title: 'Spring ideas', body: 'A gloss with every cut in March.' });
    await updateProfile(tx, { googleReviewLink: 'https://g.page/r/juniper/review' });
  });

  for (const photoIndex of range(PHOTO_COUNT)) {
    // Visit 0 is today's.
    const appointmentId = deriveSampleVisitId(clientId, 1 + Math.floor(photoIndex / PHOTOS_PER_VISIT));
    await addGalleryPhoto(book, { clientId, appointmentId }, await createPhoto(photoIndex));
  }
}
