import * as registry from './registry';

/**
 * What a host can add to a published listing, by id. Each has a `group`, a `rank` within it, a
 * `name`, an `icon` and `summarize(form)`, which words its current state. One that edits listing
 * fields also has a step's `lead`, `fields` and `Fields`; any other has the `route` of its own
 * screen, which opens with `{ listingId }`.
 */
export const OPTIONS = { ...registry };
