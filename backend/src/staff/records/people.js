import { eq } from 'drizzle-orm';
import { users } from '../../database/schema/accounts.js';
import { conflict, notFound } from '../../http/refusal.js';

export async function findPerson(db, id) {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  if (!user) throw notFound('person');
  return user;
}

export async function assertHasAccount(db, id) {
  const { deletedAt } = await findPerson(db, id);
  if (deletedAt) throw conflict('account_deleted', 'This person has deleted their account.');
}
