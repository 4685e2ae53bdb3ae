import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { restoreFromCloud, syncRecords } from '@regulars/book/sync/sync-records.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { createMemorySessionStore } from '../../support/session.ts';

/** A real book and HTTP client without the UI. It is also a `SyncTarget`. */
export class SyncedPhone {
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMs = 0;
  session = createMemorySessionStore();

  static async open(backend, owner, directory, options = {}) {
    const phone = new SyncedPhone(backend, directory, options);
    await phone.restart();
    await phone.linkTo(owner);
    return phone;
  }

  constructor(backend, directory, { fetch = globalThis.fetch, createId = randomUUID }) {
    this.directory = directory;
    /** Tests replace this to inject faults. */
    this.fetch = fetch;
    this.api = createHttpClient({
      serverUrl: backend.url,
      session: this.session,
      fetch: (url, init) => this.fetch(url, init),
    });
    const clock = { now: () => new Date(backend.clock.now().getTime() + this.clockErrorMs) };
    this.bookOptions = { driver: openNodeSqliteDriver(), clock, createId };
  }

  async restart() {
    this.book = await openNodeBook(this.directory, this.bookOptions);
  }

  async linkTo({ ownerId, email, token }) {
    this.ownerId = ownerId;
    await this.book.write((tx) => accountLinkState.write(tx, { ownerId, email }));
    await this.session.save({ ownerId, email, token });
  }

  /** Runs `command(tx, ...args)` in a transaction. */
  runCommand(command, ...args) {
    return this.book.write((tx) => command(tx, ...args));
  }

  sync(options) {
    return syncRecords(this, options);
  }

  restoreFromCloud(options) {
    return restoreFromCloud(this, options);
  }
}
