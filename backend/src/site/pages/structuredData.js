// schema.org objects for search engines.
import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { getSharePath } from '@towfolk/domain/site';

const toListItems = (items) =>
  items.map((item, index) => ({ '@type': 'ListItem', position: index + 1, ...item }));

export const describeSite = (links) => ({
  '@type': 'WebSite',
  name: 'Towfolk',
  url: links.toAbsolute('/'),
});

export const describeBreadcrumbs = (links, crumbs) => ({
  '@type': 'BreadcrumbList',
  itemListElement: toListItems(
    crumbs.map(({ name, path }) => ({ name, item: links.toAbsolute(path) })),
  ),
});

export const describeTrailerList = (links, cards) => ({
  '@type': 'ItemList',
  itemListElement: toListItems(
    cards.map(({ id, title }) => ({ name: title, url: links.toAbsolute(getSharePath(id)) })),
  ),
});

export function describeTrailer(links, listing) {
  const { id, type, title, description, photos, approxCity, ratingAvg, ratingCount } = listing;
  const price = { price: (listing.dayPriceCents / 100).toFixed(2), priceCurrency: 'USD' };
  return {
    '@type': 'Product',
    name: title,
    description,
    category: TRAILER_TYPES[type].noun,
    image: photos.map(({ url }) => url),
    offers: {
      '@type': 'Offer',
      ...price,
      url: links.toAbsolute(getSharePath(id)),
      areaServed: approxCity,
      availability: 'https://schema.org/InStock',
      businessFunction: 'http://purl.org/goodrelations/v1#LeaseOut',
      priceSpecification: { '@type': 'UnitPriceSpecification', ...price, unitCode: 'DAY' },
    },
    aggregateRating: ratingCount
      ? { '@type': 'AggregateRating', ratingValue: ratingAvg.toFixed(1), ratingCount }
      : undefined,
  };
}
