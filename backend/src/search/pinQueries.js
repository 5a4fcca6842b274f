import { centerOf } from '@towfolk/domain/places';
import { buildQuery, buildSearchFilter } from './matching.js';
import { CARD_COLUMNS } from './search.presenter.js';

const atPoint = (lat, lng) =>
  `floor(public_lng) = floor(${lng}) and public_lat = ${lat} and public_lng = ${lng}`;

/**
 * The `pins` public points nearest to the middle of `bounds` that have a match, each with its lowest
 * price and a count that stops at `countUpTo`. It hops through the index from point to point, one
 * degree of longitude at a time, so its cost follows the number of ZIP codes, not of listings.
 */
export const buildPinsQuery = (criteria, { bounds, pins, countUpTo }) =>
  buildQuery((bind) => {
    const degrees = (value) => `${bind(value)}::float8`;
    const [south, west, north, east] = [bounds.south, bounds.west, bounds.north, bounds.east].map(
      degrees,
    );
    const middle = centerOf(bounds);
    const firstPointWhere = (condition) => `lateral (
      select public_lat as lat, public_lng as lng from listings
      where status = 'active' and floor(public_lng) = strip and ${condition} and public_lat <= ${north}
      order by public_lat, public_lng
      limit 1
    ) next`;
    return `
      with recursive points as (
        select strip::float8, next.*
        from generate_series(floor(${west})::int, floor(${east})::int) strip,
          ${firstPointWhere(`public_lat >= ${south}`)}
        union all
        select strip, next.*
        from points, ${firstPointWhere('(public_lat, public_lng) > (points.lat, points.lng)')}
      )
      select lat, lng, tally.*
      from (
        select lat, lng,
          (lat - ${degrees(middle.lat)}) ^ 2 + ((lng - ${degrees(middle.lng)}) * cosd(lat)) ^ 2 as remoteness
        from points
        where lng between ${west} and ${east}
        order by remoteness
      ) in_view, lateral (
        select count(*)::int, min(day_price_cents) as "lowestPriceCents", min(approx_city) as "approxCity"
        from (
          select day_price_cents, approx_city from listings
          where ${atPoint('in_view.lat', 'in_view.lng')} and ${buildSearchFilter(criteria, bind)}
          order by day_price_cents
          limit ${bind(countUpTo)}
        ) cheapest
        having count(*) > 0
      ) tally
      order by remoteness
      limit ${bind(pins)}`;
  });

/** The `count` cheapest matches at the criteria's point, past the `[price, id]` in `after`. */
export const buildPinListingsQuery = (criteria, { count, after }) =>
  buildQuery(
    (bind) => `
      select ${CARD_COLUMNS} from listings
      where ${atPoint(bind(criteria.lat), `${bind(criteria.lng)}::float8`)}
        ${after ? `and (day_price_cents, id) > (${after.map(bind)})` : ''}
        and ${buildSearchFilter(criteria, bind)}
      order by day_price_cents, id
      limit ${bind(count)}`,
  );
