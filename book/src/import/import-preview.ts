import type { DeviceDefaults } from '../profile/profile.ts';
import { fillDownDates } from './columns/fill-down.ts';
import { NO_FIRST_NAME_MESSAGE } from './import-clients.ts';
import type { ImportPlan } from './import-plan.ts';
import { describeMissingDate, readAppointment, type ImportedAppointment } from './rows/read-appointment.ts';
import { readClient, type ImportedClient } from './rows/read-client.ts';
import { describePerson, readPerson } from './rows/read-person.ts';
import { createRowContext, RowReader } from './rows/row-reader.ts';

export interface PreviewRow {
  rowNumber: number;
  name: string;
  client?: ImportedClient;
  appointment?: ImportedAppointment;
  problems: string[];
}

const PREVIEW_ROW_COUNT = 10;

/** Reads the first rows as the import will. Duplicates are found only by the import itself. */
export function previewImport(plan: ImportPlan, profile: DeviceDefaults, now: Date): PreviewRow[] {
  const context = createRowContext(plan, profile, now);
  const rows = fillDownDates(plan).slice(0, PREVIEW_ROW_COUNT);
  return rows.map(({ rowNumber, cells }) => {
    const row = new RowReader(cells, context);
    if (plan.kind === 'clients') {
      const client = readClient(row);
      const problems = client.firstName ? row.warnings : [`${NO_FIRST_NAME_MESSAGE}, so it will be skipped.`];
      return { rowNumber, name: describePerson(client), client, problems };
    }
    const name = describePerson(readPerson(row));
    const appointment = readAppointment(row);
    const problems = appointment ? row.warnings : [`${describeMissingDate(row)}, so it will be skipped.`];
    return { rowNumber, name, appointment, problems };
  });
}
