import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { HOUR_MS } from '@towfolk/domain/dates';
import { LOG, SETTINGS } from '../config/parts.js';
import { attributeToSetting } from '../config/settings.js';
import { Database } from '../database/database.js';
import { photos } from '../database/schema/photos.js';
import { unavailable } from '../http/refusal.js';
import { coalesceCalls } from '../queue/coalesceCalls.js';
import { INCOMING_DIRECTORY, PHOTO_TREES } from './photoFiles.js';

const CHECK_INTERVAL_MS = 15_000;
const NOT_MOUNTED_MESSAGE =
  'It has neither public/ nor private/. Mount the photo volume, or create them to start a new one.';

export const createVolumeRefusal = () =>
  unavailable(
    'photos_unavailable',
    'Photos aren’t available right now. Try again in a minute.',
    30,
  );

/**
 * Watches PHOTO_DIR. An unmounted volume leaves a writable directory behind, so the volume is
 * recognized by its photo trees, which a server creates only while the database has no photo.
 */
@Injectable()
@Dependencies(SETTINGS, Database, LOG)
export class PhotoVolume {
  /** The result of the latest check. */
  isWritable = true;
  #timer;

  constructor(settings, database, log) {
    Object.assign(this, { settings, database, log, root: settings.PHOTO_DIR });
    // A hung network volume then blocks one of Node's file system threads, not all four.
    this.check = coalesceCalls(() => this.#check());
  }

  async onModuleInit() {
    const [photo] = await this.database.db.select({ id: photos.id }).from(photos).limit(1);
    await attributeToSetting('PHOTO_DIR', () =>
      photo ? mkdir(this.root, { recursive: true }) : this.#createDirectories(),
    );
    await this.check();
    this.#timer = setInterval(
      coalesceCalls(() => this.maintain()),
      CHECK_INTERVAL_MS,
    ).unref();
  }

  onModuleDestroy() {
    clearInterval(this.#timer);
  }

  async assertWritable() {
    if (!(await this.check())) throw createVolumeRefusal();
  }

  /** Runs file `work` if the volume is mounted. A failure that the volume caused becomes a 503. */
  async runOnVolume(work) {
    try {
      await this.#assertMounted();
      return await work();
    } catch (error) {
      await this.assertWritable();
      throw error;
    }
  }

  /** Checks the volume, and removes the partial uploads that a killed server left on it. */
  async maintain() {
    if (!(await this.check())) return;
    const directory = join(this.root, INCOMING_DIRECTORY);
    const removeIfStale = async (path) => {
      if ((await stat(path)).mtimeMs < Date.now() - HOUR_MS) await rm(path);
    };
    // Uploads finish, and other servers clean up, meanwhile. The next call retries any failure.
    const names = await readdir(directory).catch(() => []);
    await Promise.allSettled(names.map((name) => removeIfStale(join(directory, name))));
  }

  async #check() {
    try {
      await this.#assertMounted();
      await this.#createDirectories();
      await this.#assertFreeSpace();
      await this.#writeProbeFile();
      if (!this.isWritable) this.log.info('PHOTO_DIR accepts photos again');
      this.isWritable = true;
    } catch (err) {
      if (this.isWritable) this.log.error({ err }, 'PHOTO_DIR is unusable, so uploads are refused');
      this.isWritable = false;
    }
    return this.isWritable;
  }

  async #assertMounted() {
    const names = await readdir(this.root);
    if (!PHOTO_TREES.some((tree) => names.includes(tree))) throw new Error(NOT_MOUNTED_MESSAGE);
  }

  async #createDirectories() {
    for (const name of [...PHOTO_TREES, INCOMING_DIRECTORY]) {
      await mkdir(join(this.root, name), { recursive: true });
    }
  }

  async #assertFreeSpace() {
    const { bavail, bsize } = await statfs(this.root);
    const freeMb = Math.floor((bavail * bsize) / 1e6);
    if (freeMb < this.settings.PHOTO_DIR_MIN_FREE_MB) {
      throw new Error(`It has ${freeMb} MB free, less than PHOTO_DIR_MIN_FREE_MB.`);
    }
  }

  async #writeProbeFile() {
    const path = join(this.root, INCOMING_DIRECTORY, randomUUID());
    await writeFile(path, 'probe');
    await rm(path);
  }
}
