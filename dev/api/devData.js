import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { databaseNameOf, dropDatabase, ensureDatabase } from '../databases.js';

export const getPhotoDirectory = (databaseUrl) =>
  fileURLToPath(
    new URL(`../.data/${encodeURIComponent(databaseNameOf(databaseUrl))}`, import.meta.url),
  );

/** Replaces the database with an empty one, and deletes its photos. */
export async function resetDevData(databaseUrl) {
  await dropDatabase(databaseUrl);
  await rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true });
  await ensureDatabase(databaseUrl);
}
