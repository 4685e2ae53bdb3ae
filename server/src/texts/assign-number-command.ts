/** `npm run assign-number -- OWNER_EMAIL NUMBER` */
import { UserError } from '@regulars/core/errors/user-error.ts';
import { runOperatorCommand } from '../operator-command.ts';
import { assignSenderNumber } from './sender-numbers.ts';

await runOperatorCommand(async (context) => {
  const [ownerEmail, number] = process.argv.slice(2);
  if (!ownerEmail || !number) {
    throw new UserError('Usage: npm run assign-number -- OWNER_EMAIL (+12025550143 | shared)');
  }
  const phone = number === 'shared' ? null : number;
  await assignSenderNumber(context, ownerEmail, phone);
  return `${ownerEmail} now sends texts from ${phone ?? 'the shared number'}.`;
});
