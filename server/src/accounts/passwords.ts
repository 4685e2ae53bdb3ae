import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

interface Argon2Cost {
  memory: number;
  passes: number;
  parallelism: number;
}

const COST: Argon2Cost = { memory: 19_456, passes: 2, parallelism: 1 };
const HASH_PATTERN = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

function deriveKey(password: string, salt: Buffer, cost: Argon2Cost): Promise<Buffer> {
  return promisify(argon2)('argon2id', { ...cost, message: password.normalize('NFKC'), nonce: salt, tagLength: 32 });
}

function encodeUnpadded(bytes: Buffer): string {
  return bytes.toString('base64').replace(/=+$/, '');
}

/** Returns a PHC string, which records the cost so that it can be raised later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const key = await deriveKey(password, salt, COST);
  return `$argon2id$v=19$m=${COST.memory},t=${COST.passes},p=${COST.parallelism}$${encodeUnpadded(salt)}$${encodeUnpadded(key)}`;
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, memory, passes, parallelism, salt, expectedKey] = HASH_PATTERN.exec(passwordHash) ?? [];
  if (!salt || !expectedKey) throw new Error('passwordHash is not an argon2id PHC string');
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  return timingSafeEqual(
    await deriveKey(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(expectedKey, 'base64'),
  );
}
