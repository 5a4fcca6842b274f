import { Dependencies, Injectable } from '@nestjs/common';
import { getSharePath } from '@towfolk/domain/site';
import { Database } from '../database/database.js';
import { buildSearchFilter } from '../search/matching.js';
import { xml } from './html.js';
import { getCityPath, SiteLinks } from './siteLinks.js';

const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';
const FIXED_PATHS = ['/', '/privacy', '/terms', '/delete-account'];

/** The format's limit for one file. */
export const MAX_SITEMAP_URLS = 50_000;
export const LISTINGS_PER_SITEMAP = 5000;
// 4,096 files, which reach the format's limit at 200 million listings.
const MAX_ID_PREFIX_LENGTH = 3;

const IS_PUBLIC = buildSearchFilter({});

const LISTINGS_QUERY = `select id, updated_at as "updatedAt" from listings
  where id between $1 and $2 and ${IS_PUBLIC} order by id limit $3`;

/** A loose index scan of listings_cities: one probe for each distinct value of `columns`. */
const buildDistinctQuery = (columns, condition) => `
  with recursive found as (
    (select ${columns} from listings where ${condition} and ${IS_PUBLIC} order by ${columns} limit 1)
    union all
    select following.* from found, lateral (
      select ${columns} from listings
      where (${columns}) > (${columns.map((column) => `found.${column}`)})
        and ${condition} and ${IS_PUBLIC}
      order by ${columns} limit 1
    ) following
  )
  select * from found`;

const STATES_QUERY = buildDistinctQuery(['state'], 'state is not null');
const CITY_TYPES_QUERY = `select pairs.* from unnest($1::text[]) code,
  lateral (${buildDistinctQuery(['approx_city', 'type'], 'state = code')}) pairs`;

/**
 * The id prefixes that split the listings into files of at most about LISTINGS_PER_SITEMAP.
 * Ids are random, so the leading zeros of `boundaryId`, the id at that offset, measure their density.
 */
export function listIdPrefixes(boundaryId) {
  const length = Math.min(boundaryId.match(/^0*/)[0].length + 1, MAX_ID_PREFIX_LENGTH);
  return Array.from({ length: 16 ** length }, (_, index) =>
    index.toString(16).padStart(length, '0'),
  );
}

const renderDocument = (rootName, elements) =>
  String(xml`<?xml version="1.0" encoding="UTF-8"?>
<${rootName} xmlns="${NAMESPACE}">${elements}</${rootName}>`);

const toEntry = (path) => ({ path });

@Injectable()
@Dependencies(Database, SiteLinks)
export class Sitemaps {
  constructor({ pool }, links) {
    Object.assign(this, { pool, links });
  }

  /** Every page while they fit in one file, and an index of files after that. */
  async renderRoot() {
    const [listings, { rows }] = await Promise.all([
      this.#listListings('', LISTINGS_PER_SITEMAP),
      this.pool.query(STATES_QUERY),
    ]);
    const states = rows.map(({ state }) => state);
    if (listings.length < LISTINGS_PER_SITEMAP) {
      const cities = await this.#listCities(states);
      return this.#renderUrlSet([...FIXED_PATHS.map(toEntry), ...cities, ...listings]);
    }
    return this.#renderIndex([
      'pages',
      ...states.map((state) => `cities-${state.toLowerCase()}`),
      ...listIdPrefixes(listings.at(-1).id).map((prefix) => `trailers-${prefix}`),
    ]);
  }

  renderFixedPages() {
    return this.#renderUrlSet(FIXED_PATHS.map(toEntry));
  }

  async renderCities(state) {
    return this.#renderUrlSet(await this.#listCities([state]));
  }

  async renderListings(idPrefix) {
    return this.#renderUrlSet(await this.#listListings(idPrefix, MAX_SITEMAP_URLS));
  }

  async #listListings(idPrefix, limit) {
    const idRange = ['0', 'f'].map((digit) => idPrefix.padEnd(32, digit));
    const { rows } = await this.pool.query(LISTINGS_QUERY, [...idRange, limit]);
    return rows.map((row) => ({ ...row, path: getSharePath(row.id) }));
  }

  async #listCities(states) {
    const { rows } = await this.pool.query(CITY_TYPES_QUERY, [states]);
    const paths = rows.flatMap(({ approx_city: label, type }) => [
      getCityPath(label),
      getCityPath(label, type),
    ]);
    return [...new Set(paths)].map(toEntry);
  }

  #renderUrlSet(entries) {
    const renderUrl = ({ path, updatedAt }) =>
      xml`<url><loc>${this.links.toAbsolute(path)}</loc>${updatedAt && xml`<lastmod>${updatedAt.toISOString()}</lastmod>`}</url>`;
    return renderDocument('urlset', entries.map(renderUrl));
  }

  // At the root, because a sitemap may list only the pages under its own directory.
  #renderIndex(names) {
    const renderSitemap = (name) =>
      xml`<sitemap><loc>${this.links.toAbsolute(`/sitemap-${name}.xml`)}</loc></sitemap>`;
    return renderDocument('sitemapindex', names.map(renderSitemap));
  }
}
