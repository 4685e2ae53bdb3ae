import { formatPhone } from '@regulars/core/clients/phone.ts';
import { addDays, type LocalDate } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import writeExcelFile from 'write-excel-file/node';
import { createRandom } from './random.ts';
import { getSamplePerson } from './sample-people.ts';

/** Returns an .xlsx client list with last visits in the 120 days before `today`. */
export function createSampleWorkbook(rowCount: number, today: LocalDate): Promise<Buffer> {
  const random = createRandom(1);
  const rows = range(rowCount).map((index) => {
    const { firstName, lastName, phone, email } = getSamplePerson(index);
    const lastVisit = new Date(addDays(today, -random.pickInteger(1, 120)));
    return [
      firstName,
      lastName,
      formatPhone(phone, 'US'),
      email,
      lastVisit,
      random.pickItem([null, null, 'Color', 'VIP']),
    ];
  });
  const header = ['First name', 'Last name', 'Phone', 'Email', 'Last visit', 'Tags'];
  return writeExcelFile([header, ...rows], { dateFormat: 'mm/dd/yyyy' }).toBuffer();
}
