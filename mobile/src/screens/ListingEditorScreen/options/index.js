import * as registry from './registry';

/**
 * What a host can add to a published listing, by id. Each has a `group`, a `rank` within it, a
 * `name`, an `icon` and `summarize(form)`, which words its current state. One that edits listing
 * fields also has a step's `lead`, `fields` and `Fields`; any other has the `route` of its own
 * screen, which opens with `{ listingId }`.
 */
export const OPTIONS = { ...registry };

const GROUP_TITLES = {
  handover: 'Booking and handover',
  pricing: 'Rates and add-ons',
  management: 'Calendars and upkeep',
};

/** The options that pass `isIncluded(id)`, as `[{ title, optionIds }]` without empty groups. */
export const groupOptions = (isIncluded) =>
  Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({
      title,
      optionIds: Object.keys(OPTIONS)
        .filter((id) => OPTIONS[id].group === group && isIncluded(id))
        .sort((firstId, secondId) => OPTIONS[firstId].rank - OPTIONS[secondId].rank),
    }))
    .filter(({ optionIds }) => optionIds.length > 0);
