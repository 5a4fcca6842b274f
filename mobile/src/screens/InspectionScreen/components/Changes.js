import { describeChanges } from '@towfolk/domain/inspections';
import { Quote } from '../../../components/trips/Quote';
import { Column, Text } from '../../../components/ui';
import { nameParty } from './nameParty';

function NotesChange({ name, before, after }) {
  if (!before) return <Quote label={`${name} wrote`} text={after} />;
  return (
    <>
      <Quote label={`${name} had written`} text={before} />
      {after ? <Quote label="Changed to" text={after} /> : <Text>That note was removed.</Text>}
    </>
  );
}

/** Renders the result of diffRevisions. */
export function Changes({ booking, changes }) {
  const lines = describeChanges(changes, booking);
  const notes = changes.notes ?? [];
  if (lines.length === 0 && notes.length === 0) {
    return <Text color="muted">The photos, checklist and notes are as they were.</Text>;
  }
  return (
    <Column gap="md">
      {notes.map(({ party, ...change }) => (
        <NotesChange key={party} name={nameParty(party, booking)} {...change} />
      ))}
      {lines.length > 0 && (
        <Column gap="xs">
          {lines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Column>
      )}
    </Column>
  );
}
