import { ApiError } from '@regulars/core/api/api-error.ts';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../database/connection.ts';
import { cloudCommits } from './tables.ts';

export interface Commit {
  sequence: number;
  token: string | null;
}

export async function getLatestCommit(db: Database, ownerId: string): Promise<Commit> {
  const [commit] = await db
    .select()
    .from(cloudCommits)
    .where(eq(cloudCommits.ownerId, ownerId))
    .orderBy(desc(cloudCommits.sequence))
    .limit(1);
  return commit ?? { sequence: 0, token: null };
}

/** An unknown token means that the database was restored from a backup and lacks a commit that the phone saw. */
export async function assertCommitsExist(db: Database, ownerId: string, commitTokens = ''): Promise<void> {
  if (commitTokens === '') return;
  const tokens = uniq(commitTokens.split(','));
  const knownCount = await db.$count(
    cloudCommits,
    and(eq(cloudCommits.ownerId, ownerId), inArray(cloudCommits.token, tokens)),
  );
  if (knownCount < tokens.length)
    throw new ApiError('conflict', 'The cloud copy was restored. Sync again to update it.');
}
