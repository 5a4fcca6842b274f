import { dropDatabase } from '../../../dev/databases.js';

/** Jest's global teardown. */
export default function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
