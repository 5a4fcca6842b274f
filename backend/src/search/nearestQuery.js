import { SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { distance } from 'geokdbush';
import { buildQuery, buildNearestFilter } from './matching.js';
import { CARD_COLUMNS } from './search.presenter.js';
import { getStatementName } from './statementNames.js';
import { toChord, toCube } from './unitSphere.js';

const RADIUS_CHORD = toChord(SEARCH_RADIUS_MI);
const KM_PER_MILE = 1.609344;

export const milesTo = ({ publicLat, publicLng }, from) =>
  distance(from.lng, from.lat, publicLng, publicLat) / KM_PER_MILE;

/**
 * The `count` matching listings nearest to the criteria's point, past the `[chord, id]` in `after`.
 *
 * The index can order by distance alone, so the inner query keeps all ties and the outer one breaks
 * them. The box ends the scan where little matches. The planner expects few rows in any box and
 * would fetch and sort them all; a count that it can't see makes it take the index's order.
 */
export function buildNearestQuery(criteria, { count, after }) {
  const query = buildQuery((bind) => {
    const here = `${bind(toCube(criteria))}::cube`;
    const limit = `${bind(count)}::int`;
    return `
      select * from (
        select ${CARD_COLUMNS}, pos <-> ${here} as chord
        from listings
        where pos <@ cube_enlarge(${here}, ${RADIUS_CHORD}, 3)
          ${after ? `and (pos <-> ${here}, id) > (${after.map(bind)})` : ''}
          and ${buildNearestFilter(criteria, bind)}
        order by chord
        fetch first (select ${limit}) rows with ties
      ) nearest
      where chord <= ${RADIUS_CHORD}
      order by chord, id
      limit ${limit}`;
  });
  return { name: getStatementName(query.text), ...query };
}
