import { Stack, Text } from '@mantine/core';
import { describeChanges } from '@towfolk/domain/inspections';
import { ROLE_NAMES } from '@towfolk/domain/staff';
import { Quote } from '../ui';

const NotesChange = ({ party, before, after }) => (
  <>
    {before && <Quote by={`${ROLE_NAMES[party]}’s notes before`}>{before}</Quote>}
    <Quote by={`${ROLE_NAMES[party]}’s notes`}>{after || '(removed)'}</Quote>
  </>
);

/** Renders the result of diffRevisions. */
export const InspectionChanges = ({ trip, changes }) => (
  <Stack gap={6}>
    {changes.notes?.map((change) => (
      <NotesChange key={change.party} {...change} />
    ))}
    {describeChanges(changes, trip).map((line) => (
      <Text key={line}>{line}</Text>
    ))}
  </Stack>
);
