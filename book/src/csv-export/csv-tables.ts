import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatMoneyInput } from '@regulars/core/money/money.ts';
import { getDatePart, getTimePart, type Instant } from '@regulars/core/time/local-time.ts';
import { asc, eq, getTableColumns, sql } from 'drizzle-orm';
import { capitalize } from 'es-toolkit';
import { appointments, type Appointment } from '../appointments/tables.ts';
import { clients, type Client } from '../clients/tables.ts';
import type { Person } from '../import/rows/read-person.ts';
import { formatTags } from '../import/values/tags.ts';
import { isOptedOutByClient } from '../messages/opt-outs.ts';
import { isInList, type BookReader } from '../store/database.ts';

export interface CsvContext {
  currency: string;
  now: Instant;
}

/** A table is read in pages: first all ids in order, then the rows of some ids in the same order. */
interface CsvTable {
  headers: string[];
  listIds(reader: BookReader): Promise<{ id: string }[]>;
  listRows(reader: BookReader, ids: string[], context: CsvContext): Promise<string[][]>;
}

type CsvColumns<Source> = Record<string, (source: Source, context: CsvContext) => string | number | null>;

const formatBoolean = (value: boolean): string => (value ? 'Yes' : 'No');

const CLIENT_COLUMNS: CsvColumns<Client> = {
  'First name': (client) => client.firstName,
  'Last name': (client) => client.lastName,
  Phone: (client) => client.phone,
  Email: (client) => client.email,
  Birthday: (client) => client.birthday,
  Tags: (client) => formatTags(client.tags),
  'Last visit': (client) => client.lastVisitOn,
  'Client since': (client) => client.clientSince,
  'Return interval (days)': (client) => client.returnIntervalDays,
  'Snoozed until': (client) => client.snoozedUntil,
  'Opted out of email': (client) => formatBoolean(client.optOutEmail),
  'Opted out of texts': (client) => formatBoolean(client.optOutText),
  Archived: (client) => formatBoolean(client.archived),
  Alert: (client) => client.alert,
  Notes: (client) => client.notes,
};

/** The import takes a past "Booked" as done, so an unmarked past visit has a status of its own. */
function formatStatus({ status, startAt }: Appointment, now: Instant): string {
  if (status === 'booked' && startAt < now) return 'Not marked';
  return status === 'noShow' ? 'No-show' : capitalize(status);
}

const APPOINTMENT_COLUMNS: CsvColumns<{ visit: Appointment; client: Person | null }> = {
  Date: ({ visit }) => getDatePart(visit.localStart),
  Time: ({ visit }) => getTimePart(visit.localStart),
  'First name': ({ client }) => client?.firstName || formatClientName({ firstName: '', lastName: '' }),
  'Last name': ({ client }) => client && client.lastName,
  Phone: ({ client }) => client && client.phone,
  Email: ({ client }) => client && client.email,
  Service: ({ visit }) => visit.service,
  'Duration (min)': ({ visit }) => visit.durationMin,
  Status: ({ visit }, { now }) => formatStatus(visit, now),
  Price: ({ visit }, { currency }) => formatMoneyInput(visit.price, currency),
  Tip: ({ visit }, { currency }) => formatMoneyInput(visit.tip, currency),
  'Payment method': ({ visit }) => visit.paymentMethod && capitalize(visit.paymentMethod),
  Formula: ({ visit }) => visit.formula,
  Notes: ({ visit }) => visit.note,
};

function formatRows<Source>(columns: CsvColumns<Source>, sources: Source[], context: CsvContext): string[][] {
  const getters = Object.values(columns);
  return sources.map((source) => getters.map((getValue) => String(getValue(source, context) ?? '')));
}

/** Includes a client's own unsubscribe or STOP, so that it is not lost wherever the file goes. */
const OPT_OUT_COLUMNS = {
  optOutEmail: sql`${clients.optOutEmail} or ${isOptedOutByClient('email')}`.mapWith(Boolean),
  optOutText: sql`${clients.optOutText} or ${isOptedOutByClient('text')}`.mapWith(Boolean),
};

const CLIENT_ORDER = [asc(clients.foldedName), asc(clients.id)];
const APPOINTMENT_ORDER = [asc(appointments.localStart), asc(appointments.id)];

export const CSV_TABLES = {
  clients: {
    headers: Object.keys(CLIENT_COLUMNS),
    listIds: ({ db }) =>
      db
        .select({ id: clients.id })
        .from(clients)
        .where(eq(clients.deleted, false))
        .orderBy(...CLIENT_ORDER),
    async listRows({ db }, ids, context) {
      const rows = await db
        .select({ ...getTableColumns(clients), ...OPT_OUT_COLUMNS })
        .from(clients)
        .where(isInList(clients.id, ids))
        .orderBy(...CLIENT_ORDER);
      return formatRows(CLIENT_COLUMNS, rows, context);
    },
  },
  appointments: {
    headers: Object.keys(APPOINTMENT_COLUMNS),
    listIds: ({ db }) =>
      db
        .select({ id: appointments.id })
        .from(appointments)
        .where(eq(appointments.deleted, false))
        .orderBy(...APPOINTMENT_ORDER),
    async listRows({ db }, ids, context) {
      const { firstName, lastName, phone, email } = clients;
      const rows = await db
        .select({ visit: appointments, client: { firstName, lastName, phone, email } })
        .from(appointments)
        .leftJoin(clients, eq(clients.id, appointments.clientId))
        .where(isInList(appointments.id, ids))
        .orderBy(...APPOINTMENT_ORDER);
      return formatRows(APPOINTMENT_COLUMNS, rows, context);
    },
  },
} satisfies Record<string, CsvTable>;

export type CsvTableName = keyof typeof CSV_TABLES;
