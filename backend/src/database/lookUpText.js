import { sql } from 'drizzle-orm';

const MARKED = 'áàâäãåéèêëíìîïóòôöõúùûüýñç';
const PLAIN = MARKED.normalize('NFD').replace(/\p{M}/gu, '');
const FOLDS = sql.raw(`'${MARKED}${MARKED.toUpperCase()}’', '${PLAIN}${PLAIN}'''`);

/** Lower case, without accents or curly apostrophes. `unaccent` can't be used in an index. */
export const folded = (text) => sql`translate(lower(${text}), ${FOLDS})`;

// What staff search. A query uses the trigram index only if it repeats the expression exactly.
export const PERSON_TEXT = folded(
  sql`name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')`,
);
export const LISTING_TEXT = folded(sql`title || ' ' || coalesce(approx_city, '')`);
