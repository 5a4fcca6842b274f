import { IdDesk } from '@towfolk/backend/staff/ids/idDesk.js';
import { MAX_PAGE_SIZE } from '@towfolk/domain/input';
import { DEV_STAFF_EMAILS } from '../logins.js';

/** Empties the ID queue, as an agent who looks at nothing. Safe to call twice at once. */
export async function approveIds({ app }) {
  const desk = app.get(IdDesk);
  const { items, nextCursor } = await desk.listWaiting({ limit: MAX_PAGE_SIZE });
  for (const { id, person } of items) {
    await desk
      .approve(DEV_STAFF_EMAILS[0], id, { name: person.name, isAdult: true })
      .catch((error) => {
        if (error.code !== 'already_decided') throw error;
      });
  }
  return items.length + (nextCursor ? await approveIds({ app }) : 0);
}
