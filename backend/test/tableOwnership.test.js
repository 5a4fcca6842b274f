import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../src', import.meta.url));
const SCHEMA_IMPORT = /import \{([^}]+)\} from '[./]+database\/schema\/\w+\.js'/g;
// Drizzle's `.update(table)`, or `update ${table}` in an SQL template.
const TABLE_WRITE =
  /\.(?:insert|update|delete)\((\w+)\)|(?:insert into|update|delete from) \$\{(\w+)\}/g;

/** Maps the local name of each import from the schema to its exported name. */
function mapSchemaImports(source) {
  const specifiers = [...source.matchAll(SCHEMA_IMPORT)].flatMap(([, list]) => list.split(','));
  return new Map(
    specifiers.map((specifier) => {
      const [exportedName, localName = exportedName] = specifier.trim().split(' as ');
      return [localName, exportedName];
    }),
  );
}

function listWrittenTables(source) {
  const tablesByLocalName = mapSchemaImports(source);
  return [...source.matchAll(TABLE_WRITE)].flatMap(
    ([, argument, placeholder]) => tablesByLocalName.get(argument ?? placeholder) ?? [],
  );
}

/** `{ table: [module, …] }` for every table that the source writes. */
async function findWritersByTable() {
  const filePaths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const writersByTable = {};
  for (const filePath of filePaths.filter((name) => name.endsWith('.js'))) {
    const [moduleName] = filePath.split(path.sep);
    const source = await readFile(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
    for (const table of listWrittenTables(source)) {
      writersByTable[table] = [...new Set([...(writersByTable[table] ?? []), moduleName])];
    }
  }
  return writersByTable;
}

test('a write is found through an aliased import', async () => {
  expect((await findWritersByTable()).lineItems).toEqual(['bookings']);
});

test('no table is written by two modules', async () => {
  const entries = Object.entries(await findWritersByTable());
  expect(entries.filter(([, moduleNames]) => moduleNames.length > 1)).toEqual([]);
});
