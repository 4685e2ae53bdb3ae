import { randomUUID } from 'node:crypto';
import type { ServerContext } from './context.ts';
import type { FileStore } from './files/file-store.ts';

async function verifyFileStore(files: FileStore): Promise<void> {
  const directory = `write-check-${randomUUID()}`;
  await files.writeFile(`${directory}/file`, Buffer.from('check'));
  await files.deleteDirectory(directory);
}

/** Reports a wrong setting at startup instead of at its first use. The server keeps running, since an outage looks the same. */
export async function checkDependencies({ mailer, files, logger }: ServerContext): Promise<void> {
  await Promise.all([
    mailer.verifyConnection().catch((error: unknown) => {
      logger.error({ err: error }, 'Cannot connect or authenticate to the mail server at SMTP_URL');
    }),
    verifyFileStore(files).catch((error: unknown) => {
      logger.error({ err: error }, 'Cannot write to the file store at FILES_DIRECTORY or S3_URL');
    }),
  ]);
}
