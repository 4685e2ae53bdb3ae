import { COLLECTIONS } from '@regulars/book/collections.ts';
import { updateWebsiteDraft } from '@regulars/book/website/website-draft.ts';

/** The profile, a service and a photo are added by the website test helpers. */
const VALUES_BY_COLLECTION = {
  clients: [
    {
      id: 'jose',
      firstName: 'José',
      lastName: 'Muñoz',
      phone: '+12025550151',
      birthday: '--02-29',
      tags: ['VIP'],
      notes: 'Mornings 💇',
    },
    { id: 'tombstone', deleted: true },
  ],
  appointments: [
    {
      clientId: 'jose',
      startAt: '2026-11-03T15:00:00.000Z',
      durationMin: 45,
      service: 'Cut',
      status: 'done',
      price: 5000,
      tip: 1000,
      formula: '6N',
    },
  ],
  timeBlocks: [{ title: 'Lunch', startAt: '2027-01-12T17:00:00.000Z', durationMin: 60 }],
  invitations: [{ clientId: 'jose', invitedAt: '2026-12-20T15:00:00.000Z' }],
  notes: [{ id: 'supplies', kind: 'list', title: 'Supplies' }],
  noteItems: [{ noteId: 'supplies', text: 'Foils', qty: 2, order: 'a0' }],
  templates: [{ name: 'Holiday hours', subject: 'Holiday hours', body: 'Hi {first_name}!' }],
};

export async function addRecordToEveryCollection(tx) {
  for (const collection of COLLECTIONS) await tx.insertMany(collection, VALUES_BY_COLLECTION[collection.name] ?? []);
  await updateWebsiteDraft(tx, { headline: 'Cuts that grow out well' });
}
