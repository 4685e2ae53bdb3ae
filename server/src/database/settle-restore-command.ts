/** `npm run settle-restore`, after restoring a backup and before starting a server. */
import { systemClock } from '@regulars/core/time/clock.ts';
import { runOperatorCommand } from '../operator-command.ts';
import { settleRestore } from './settle-restore.ts';

await runOperatorCommand(async ({ db }) => {
  const { recipientCount, reminderCount } = await db.transaction((tx) => settleRestore(tx, systemClock.now()));
  return `Recipients marked unknown: ${recipientCount}. Reminders dropped: ${reminderCount}.`;
});
