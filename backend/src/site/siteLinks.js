import { Dependencies, Injectable } from '@nestjs/common';
import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { BROWSER_APP_PATH } from '@towfolk/domain/site';
import { SETTINGS } from '../config/parts.js';
import { toSlug } from '../places/placeWords.js';

export const findTypeBySlug = (slug) =>
  TRAILER_TYPE_IDS.find((type) => toSlug(type) === toSlug(slug));

/** "/rent/austin-tx", or "/rent/austin-tx/car-hauler" with a `type`. */
export const getCityPath = (label, type) =>
  `/rent/${[label, type].filter(Boolean).map(toSlug).join('/')}`;

/** Omits the parameters of `query` that have no value. */
export function appendQuery(path, query = {}) {
  const parameters = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  return parameters.size > 0 ? `${path}?${parameters}` : path;
}

/** The site's links that depend on settings. */
@Injectable()
@Dependencies(SETTINGS)
export class SiteLinks {
  constructor({ PUBLIC_URL, APP_URL }) {
    const isWebAppUrl = /^https?:/.test(APP_URL);
    this.publicUrl = PUBLIC_URL;
    this.browserAppUrl = isWebAppUrl ? APP_URL : `${BROWSER_APP_PATH}/`;
    this.phoneAppUrl = isWebAppUrl ? null : APP_URL;
  }

  toAbsolute(path) {
    return this.publicUrl + path;
  }

  toBrowserApp(appPath = '', query) {
    return appendQuery(this.browserAppUrl + appPath, query);
  }

  /** Null if APP_URL is a web address. */
  toPhoneApp(appPath) {
    return this.phoneAppUrl && this.phoneAppUrl + appPath;
  }
}
