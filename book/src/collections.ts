import { appointmentCollection, timeBlockCollection } from './appointments/tables.ts';
import { clientCollection } from './clients/tables.ts';
import { invitationCollection } from './invitations/tables.ts';
import { noteCollection, noteItemCollection } from './notes/tables.ts';
import { photoCollection } from './photos/tables.ts';
import { profileCollection } from './profile/tables.ts';
import { serviceCollection } from './services/tables.ts';
import type { Collection } from './store/collection.ts';
import { templateCollection } from './templates/tables.ts';
import { websiteCollection } from './website/tables.ts';

/** Every collection that is synced and archived, with parents before their children. */
export const COLLECTIONS: readonly Collection[] = [
  profileCollection,
  serviceCollection,
  clientCollection,
  appointmentCollection,
  timeBlockCollection,
  photoCollection,
  invitationCollection,
  noteCollection,
  noteItemCollection,
  templateCollection,
  websiteCollection,
];
