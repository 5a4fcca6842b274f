import { createHmac, timingSafeEqual } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { HOUR_MS } from '@towfolk/domain/dates';
import { isPublicPhoto } from '@towfolk/domain/photos';
import { SETTINGS } from '../config/parts.js';

/** Presents photos as `{ id, url, cardUrl, thumbUrl }`. */
@Injectable()
@Dependencies(SETTINGS)
export class PhotoLinks {
  constructor(settings) {
    this.settings = settings;
  }

  public(id) {
    return this.#links(id, '');
  }

  /** Only for a viewer who may see the photo. Links change on the hour, so caches can hit. */
  signed(id) {
    const expires = (Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS;
    return this.#links(
      id,
      `?expires=${expires}&signature=${this.#sign(id, expires).toString('hex')}`,
    );
  }

  presentUpload({ id, ownerId, purpose, width, height }) {
    return {
      ...(isPublicPhoto(purpose) ? this.public(id) : this.signed(id)),
      ownerId,
      width,
      height,
    };
  }

  isLive(id, { expires, signature }) {
    return (
      expires > Date.now() &&
      timingSafeEqual(Buffer.from(signature, 'hex'), this.#sign(id, expires))
    );
  }

  #links(id, query) {
    const link = (size) => `${this.settings.PUBLIC_URL}/photos/${id}/${size}${query}`;
    return { id, url: link('full'), cardUrl: link('card'), thumbUrl: link('thumb') };
  }

  #sign(id, expires) {
    return createHmac('sha256', this.settings.SESSION_SECRET)
      .update(`photo ${id} ${expires}`)
      .digest();
  }
}
