import { UserError } from '@regulars/core/errors/user-error.ts';

const MESSAGES = {
  damaged: 'This archive is damaged or incomplete. Copy or download it again, or use another export.',
  foreign: 'This file isn’t a Regulars archive. Choose the .zip that Export made. For a client list, use Import.',
  encrypted: 'This zip is locked with a password. Choose the .zip that Export made.',
  oversized: 'This archive is too large. The limits are 64 GB, 250,000 files, and 128 MB for any one file.',
  newer: 'This archive was made by a newer version of Regulars. Update the app to restore it.',
};

export class ArchiveError extends UserError {
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.reason = reason;
  }
}
