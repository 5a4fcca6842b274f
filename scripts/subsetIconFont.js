// Run after using a new icon: node scripts/subsetIconFont.js
// Until then, a browser downloads the whole icon font to draw it.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ROOT = join(import.meta.dirname, '..');
const SOURCE_DIRECTORIES = ['mobile/src', 'domain/src'];
const OUTPUT_PATH = join(ROOT, 'mobile/assets/icon-subset');
// The font that @expo/vector-icons wraps but doesn't export as a file.
const ICONS_PACKAGE = '@react-native-vector-icons/ionicons';

const glyphMap = require(`${ICONS_PACKAGE}/glyphmaps/Ionicons.json`);
const font = readFileSync(require.resolve(`${ICONS_PACKAGE}/fonts/Ionicons.ttf`));

const readSources = (directory) =>
  readdirSync(join(ROOT, directory), { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map((path) => readFileSync(join(ROOT, directory, path), 'utf8'));

const source = SOURCE_DIRECTORIES.flatMap(readSources).join('\n');
const listMatches = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);
const usedNames = new Set([
  ...listMatches(/['"]([a-z-]+)['"]/g),
  // The tab bar derives these names.
  ...listMatches(/tab: \{ icon: '([a-z-]+)'/g).map((name) => `${name}-outline`),
]);
const usedGlyphs = Object.entries(glyphMap).filter(([name]) => usedNames.has(name));
const characters = String.fromCodePoint(...usedGlyphs.map(([, codePoint]) => codePoint));

writeFileSync(
  `${OUTPUT_PATH}.json`,
  `${JSON.stringify(Object.fromEntries(usedGlyphs), null, 2)}\n`,
);
writeFileSync(
  `${OUTPUT_PATH}.woff2`,
  await subsetFont(font, characters, { targetFormat: 'woff2' }),
);
