// Prints the assistant's reply to each question of a JSON file. docs/assistant.md has the format.
import { readFileSync } from 'node:fs';
import { replyAsText, replyTo } from '../../src/help/index.js';
import { buildListing } from './listings.js';

const [inputPath] = process.argv.slice(2);
if (!inputPath) throw new Error('Usage: node domain/test/questions/ask.js <questions.json>');

const countsByKind = {};
JSON.parse(readFileSync(inputPath)).forEach(({ question, listing: fields, dates }, index) => {
  const listing = fields ? buildListing(fields) : undefined;
  const reply = replyTo(question, { listing, dates, blocked: {} });
  countsByKind[reply.kind] = (countsByKind[reply.kind] ?? 0) + 1;
  console.log(`${index + 1}. ${listing ? `(${listing.title}) ` : ''}${question}`);
  console.log(`[${reply.kind}] ${replyAsText(reply)}\n`);
});
console.log(countsByKind);
