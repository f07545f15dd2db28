import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { EncryptJWT, jwtDecrypt, type JWTPayload } from 'jose';

import { keptValue } from '../db/openDatabase';
import type { Database } from '../db/tables';
import { SECRET_LENGTH, type Settings } from '../settings';

export const randomSecret = (): string => randomBytes(32).toString('hex');
export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

export interface Keys {
  signing: Uint8Array;
  /** For values that are few enough to guess, such as codes and addresses. */
  hash: (...parts: string[]) => string;
  seal: (claims: JWTPayload) => Promise<string>;
  unseal: <Claims>(sealed: string) => Promise<Claims>;
}

function secretInFile(file: string): string {
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomSecret(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  const secret = readFileSync(file, 'utf8');
  // Anyone could sign with an empty key.
  if (secret.length < SECRET_LENGTH)
    throw new Error(`${file} is damaged. Restore it, or delete it for a new key`);
  return secret;
}

/** Instances on PostgreSQL share no folder, so without a setting they share a secret in the database. */
export async function loadKeys(settings: Settings, db: Database): Promise<Keys> {
  const secret =
    settings.SHIFTPAY_SECRET ??
    (settings.DATABASE_URL
      ? await keptValue(db, 'secret', randomSecret())
      : secretInFile(join(settings.SHIFTPAY_DATA, 'signing.key')));
  const keyFor = (use: string) => new Uint8Array(createHmac('sha256', secret).update(use).digest());
  const [hashing, sealing] = [keyFor('hashing'), keyFor('sealing')];
  return {
    signing: keyFor('signing'),
    hash: (...parts) => createHmac('sha256', hashing).update(JSON.stringify(parts)).digest('hex'),
    seal: (claims) =>
      new EncryptJWT(claims).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(sealing),
    unseal: async <Claims>(sealed: string) => (await jwtDecrypt<Claims>(sealed, sealing)).payload,
  };
}
