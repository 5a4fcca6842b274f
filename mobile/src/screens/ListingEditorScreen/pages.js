import { OPTIONS } from './options';
import { STEPS } from './steps';

/** Every step and option of the editor, by id. */
export const PAGES = { ...STEPS, ...OPTIONS };

const GROUP_TITLES = {
  trailer: 'The trailer',
  pricing: 'Prices and add-ons',
  handover: 'Booking and handover',
  management: 'Calendars and upkeep',
  promotion: 'Find more renters',
};

/** A published listing's overview, as `[{ title, pageIds }]`: each step is beside its options. */
export const PAGE_GROUPS = Object.entries(GROUP_TITLES).map(([group, title]) => ({
  title,
  pageIds: Object.keys(PAGES)
    .filter((id) => PAGES[id].group === group)
    .sort((firstId, secondId) => PAGES[firstId].rank - PAGES[secondId].rank),
}));

/** The id of the page that holds a field like 'title' or 'specs.stalls'. */
export const findFieldPageId = (name) =>
  Object.keys(PAGES).find((id) => PAGES[id].fields?.includes(name.split('.')[0]));

/** The names of a page's fields that prevent saving or publishing, from the top down. */
export const listPageProblems = (pageId, { problems }) =>
  (PAGES[pageId]?.fields ?? []).flatMap((field) =>
    Object.keys(problems).filter((name) => name.split('.')[0] === field),
  );
