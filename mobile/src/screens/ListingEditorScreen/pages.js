import { OPTIONS } from './options';
import { STEPS } from './steps';

/** Every step and option of the editor, by id. */
export const PAGES = { ...STEPS, ...OPTIONS };

/** The id of the page that holds a field like 'title' or 'specs.stalls'. */
export const findFieldPageId = (name) =>
  Object.keys(PAGES).find((id) => PAGES[id].fields?.includes(name.split('.')[0]));

/** The names of a page's fields that prevent saving or publishing, from the top down. */
export const listPageProblems = (pageId, { problems }) =>
  (PAGES[pageId]?.fields ?? []).flatMap((field) =>
    Object.keys(problems).filter((name) => name.split('.')[0] === field),
  );
