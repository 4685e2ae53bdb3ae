import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import {
  checkAccountRoute,
  deleteAccountRoute,
  getAccountRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
} from '@regulars/core/accounts/account-routes.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { pullBackupRoute } from '@regulars/core/sync/sync-routes.ts';
import { defineLocalRoute, type LocalRoute } from './local-api.ts';
import type { LocalContext } from './local-backend.ts';

const LOCAL_TOKEN = 'local';
const EMPTY_BACKUP = { changes: {}, cursor: '', commitToken: null, hasMore: false, progress: 1 };

/** Keeps the typed password out of browser storage. It is no substitute for the server's argon2id. */
function digestPassword(password: string): string {
  return deriveId('local-password', password);
}

async function selectValue(driver: SqlDriver, sql: string, params: string[]): Promise<string | undefined> {
  return (await driver.executeStatement(sql, params))[0]?.[0] as string | undefined;
}

/** There is no mail, so every address counts as confirmed and passwords cannot be reset. */
export function createAccountRoutes({ clock, createId }: LocalContext): LocalRoute[] {
  return [
    defineLocalRoute(signUpRoute, async (driver, { body }) => {
      const ownerId = await selectValue(
        driver,
        'insert or ignore into accounts (id, email, password_digest, created_at) values (?, ?, ?, ?) returning id',
        [createId(), body.email, digestPassword(body.password), clock.now().toISOString()],
      );
      if (!ownerId) throw new ApiError('conflict', 'There is already an account with this email. Sign in instead.');
      return { token: LOCAL_TOKEN, ownerId };
    }),
    defineLocalRoute(signInRoute, async (driver, { body }) => {
      const ownerId = await selectValue(driver, 'select id from accounts where email = ? and password_digest = ?', [
        body.email,
        digestPassword(body.password),
      ]);
      if (!ownerId) throw new ApiError('invalid_credentials', 'That email and password don’t match.');
      return { token: LOCAL_TOKEN, ownerId };
    }),
    defineLocalRoute(signOutRoute, () => Promise.resolve({})),
    defineLocalRoute(checkAccountRoute, async (driver, { body }) => ({
      exists: (await selectValue(driver, 'select id from accounts where id = ?', [body.ownerId])) !== undefined,
    })),
    defineLocalRoute(getAccountRoute, async (driver, { params }) => ({
      email: (await selectValue(driver, 'select email from accounts where id = ?', [params.ownerId])) ?? '',
      isEmailConfirmed: true,
    })),
    // Deletion first downloads the cloud copy, which is always empty here.
    defineLocalRoute(pullBackupRoute, () =>
      Promise.resolve({ ...EMPTY_BACKUP, serverTime: clock.now().toISOString() }),
    ),
    defineLocalRoute(deleteAccountRoute, async (driver, { params, body }) => {
      const deletedId = await selectValue(
        driver,
        'delete from accounts where id = ? and password_digest = ? returning id',
        [params.ownerId, digestPassword(body.password)],
      );
      if (!deletedId) throw new ApiError('invalid_credentials', 'That isn’t your password.');
      return {};
    }),
  ];
}
