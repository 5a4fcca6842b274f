import { Dependencies, Injectable } from '@nestjs/common';
import { getSharePath } from '@towfolk/domain/site';
import { Database } from '../database/database.js';
import { ID_HASH } from '../database/schema/listings.js';
import { buildSearchFilter } from '../search/matching.js';
import { xml } from './html.js';
import { getCityPath, SiteLinks } from './siteLinks.js';

const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';
const FIXED_ENTRIES = ['/', '/privacy', '/terms', '/delete-account'].map((path) => ({ path }));

/** A file averages from half of this many listings to all of it, however many listings exist. */
export const LISTINGS_PER_SITEMAP = 1000;
export const MAX_LISTINGS_PER_SITEMAP = 2 * LISTINGS_PER_SITEMAP;
// The format allows 50,000 files in an index.
const MAX_FILE_COUNT = 2 ** 15;
// Files split the listings by the first eight hex digits of ID_HASH.
const HASH_PREFIX_COUNT = 16 ** 8;

const IS_PUBLIC = buildSearchFilter({});

const BOUNDARY_QUERY = `select ${ID_HASH} as hash from listings where ${IS_PUBLIC}
  order by hash offset ${LISTINGS_PER_SITEMAP} limit 1`;

// `previousType` is that of the listing before this one in its city, by type and id.
const LISTINGS_QUERY = `
  select id, updated_at as "updatedAt", approx_city as city, type, (
    select type from listings
    where approx_city = listed.approx_city and (type, id) < (listed.type, listed.id) and ${IS_PUBLIC}
    order by type desc, id desc limit 1
  ) as "previousType"
  from listings listed
  where ${ID_HASH} between $1 and $2 and ${IS_PUBLIC}
  order by ${ID_HASH} limit ${MAX_LISTINGS_PER_SITEMAP}`;

/**
 * A power of two, so that the files keep their names until the listings double. `boundaryHash`, the
 * hash at offset LISTINGS_PER_SITEMAP, measures their density.
 */
export function countFiles(boundaryHash) {
  const neededCount = HASH_PREFIX_COUNT / parseInt(boundaryHash.slice(0, 8), 16);
  return Math.min(2 ** Math.ceil(Math.log2(neededCount)), MAX_FILE_COUNT);
}

/** The lowest and highest hash of a file. `fileNumber` starts at 1. */
function getHashRange({ fileNumber, fileCount }) {
  const getPrefix = (index) => Math.floor((HASH_PREFIX_COUNT * index) / fileCount);
  const formatHash = (prefix, digit) => prefix.toString(16).padStart(8, '0').padEnd(32, digit);
  return [formatHash(getPrefix(fileNumber - 1), '0'), formatHash(getPrefix(fileNumber) - 1, 'f')];
}

/** A city's page, and its page for a type, go with their first listing, so each is listed once. */
const listEntriesOf = ({ id, updatedAt, city, type, previousType }) =>
  [
    !previousType && { path: getCityPath(city) },
    previousType !== type && { path: getCityPath(city, type) },
    { path: getSharePath(id), updatedAt },
  ].filter(Boolean);

const renderDocument = (rootName, elements) =>
  String(xml`<?xml version="1.0" encoding="UTF-8"?>
<${rootName} xmlns="${NAMESPACE}">${elements}</${rootName}>`);

@Injectable()
@Dependencies(Database, SiteLinks)
export class Sitemaps {
  constructor({ pool }, links) {
    Object.assign(this, { pool, links });
  }

  /** Every page while they fit in one file, and an index of files after that. */
  async renderRoot() {
    const [boundary] = (await this.pool.query(BOUNDARY_QUERY)).rows;
    return boundary
      ? this.#renderIndex(countFiles(boundary.hash))
      : this.renderFile({ fileNumber: 1, fileCount: 1 });
  }

  async renderFile(file) {
    const { rows } = await this.pool.query(LISTINGS_QUERY, getHashRange(file));
    const entries = [
      ...(file.fileNumber === 1 ? FIXED_ENTRIES : []),
      ...rows.flatMap(listEntriesOf),
    ];
    const renderUrl = ({ path, updatedAt }) =>
      xml`<url><loc>${this.links.toAbsolute(path)}</loc>${updatedAt && xml`<lastmod>${updatedAt.toISOString()}</lastmod>`}</url>`;
    return renderDocument('urlset', entries.map(renderUrl));
  }

  // At the root, because a sitemap may list only the pages under its own directory.
  #renderIndex(fileCount) {
    const renderSitemap = (_, index) =>
      xml`<sitemap><loc>${this.links.toAbsolute(`/sitemap-${index + 1}-of-${fileCount}.xml`)}</loc></sitemap>`;
    return renderDocument('sitemapindex', Array.from({ length: fileCount }, renderSitemap));
  }
}
