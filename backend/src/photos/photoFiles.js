import { readFile } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { isPublicPhoto, PHOTO_SIZES } from '@towfolk/domain/photos';
import { SETTINGS } from '../config/parts.js';
import { IMMUTABLE_CACHING } from '../http/caching.js';

// Faster than the promise API, which wraps each descriptor in a FileHandle.
const readWholeFile = promisify(readFile);

export const PHOTO_TREES = ['public', 'private'];
/** Holds each upload until its sizes are stored. */
export const INCOMING_DIRECTORY = 'incoming';

/** Public and private photos lie in separate trees, so serving one needs no query. */
@Injectable()
@Dependencies(SETTINGS)
export class PhotoFiles {
  constructor(settings) {
    this.root = settings.PHOTO_DIR;
  }

  relativePath(id, size, isPublic) {
    return join(isPublic ? 'public' : 'private', id.slice(0, 2), `${id}-${size}.jpg`);
  }

  readPublicFile(id, size) {
    return readWholeFile(join(this.root, this.relativePath(id, size, true)));
  }

  /** Streams one size of a photo to an Express `response`. Rejects if the file is unreadable. */
  sendFile(response, { id, size, isPublic }) {
    const headers = { 'Cache-Control': isPublic ? IMMUTABLE_CACHING : 'private, max-age=3600' };
    const path = this.relativePath(id, size, isPublic);
    return new Promise((resolve, reject) => {
      response.sendFile(path, { root: this.root, headers }, (error) =>
        error ? reject(error) : resolve(),
      );
    });
  }

  async write(photo, files) {
    await mkdir(dirname(this.#path(photo, 'full')), { recursive: true });
    await Promise.all(files.map(([size, bytes]) => writeFile(this.#path(photo, size), bytes)));
  }

  async copy(source, target) {
    await mkdir(dirname(this.#path(target, 'full')), { recursive: true });
    for (const size of Object.keys(PHOTO_SIZES)) {
      await copyFile(this.#path(source, size), this.#path(target, size));
    }
  }

  async remove(photo) {
    for (const size of Object.keys(PHOTO_SIZES)) await rm(this.#path(photo, size), { force: true });
  }

  #path({ id, purpose }, size) {
    return join(this.root, this.relativePath(id, size, isPublicPhoto(purpose)));
  }
}
