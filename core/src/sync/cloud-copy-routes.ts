import { kebabCase } from 'es-toolkit';
import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { DEFAULT_RETURN_INTERVAL_DAYS } from '../clients/due.ts';
import { recordIdSchema } from './record.ts';
import { MAX_PAGE_SIZE } from './sync-routes.ts';

const SCHEDULE_DEFAULTS = { startAt: '', durationMin: 0, seriesId: null, repeatWeeks: null };

/** Records omit default values, so the list routes add these. A test compares them with the book's tables. */
export const CLOUD_COPY_DEFAULTS = {
  clients: {
    firstName: '',
    lastName: '',
    phone: null,
    email: null,
    birthday: null,
    tags: [],
    returnIntervalDays: DEFAULT_RETURN_INTERVAL_DAYS,
    snoozedUntil: null,
    optOutEmail: false,
    optOutText: false,
    archived: false,
    alert: '',
    notes: '',
    createdAt: null,
    distinctFromIds: [],
  },
  appointments: {
    ...SCHEDULE_DEFAULTS,
    clientId: '',
    service: '',
    price: null,
    tip: null,
    status: 'booked',
    note: '',
    formula: '',
  },
  timeBlocks: { ...SCHEDULE_DEFAULTS, title: '' },
  photos: { kind: 'gallery', clientId: null, appointmentId: null, caption: '', tags: [], takenAt: '' },
  notes: { title: '', kind: 'note', body: '' },
  noteItems: { noteId: '', text: '', qty: 1, checked: false, order: '' },
  services: { name: '', durationMin: 0, price: null },
  invitations: { clientId: '', invitedAt: '', messageId: null },
  templates: { name: '', kind: 'general', subject: '', body: '' },
};

export type ListedCollection = keyof typeof CLOUD_COPY_DEFAULTS;

const cloudItemSchema = z.looseObject({ id: z.string(), updatedAt: z.string(), deleted: z.boolean() });
export type CloudItem = z.infer<typeof cloudItemSchema>;

export const listCloudCopyRoutes = (Object.keys(CLOUD_COPY_DEFAULTS) as ListedCollection[]).map((collection) => ({
  collection,
  route: defineRoute({
    method: 'GET',
    path: `/owners/:ownerId/${kebabCase(collection)}`,
    summary: `List the cloud copy of collection "${collection}" in id order`,
    query: z.object({
      after: recordIdSchema.optional(),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
    }),
    response: z.object({
      /** Includes tombstones. */
      items: z.array(cloudItemSchema),
      /** The `after` parameter for the next page, or null on the last page. */
      nextCursor: z.string().nullable(),
    }),
  }),
}));
