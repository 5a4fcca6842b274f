import { Badge, Group, Table, Text } from '@mantine/core';
import { IconCheck } from '@tabler/icons-react';
import { formatMoment } from '@towfolk/domain/format';
import {
  listChecklistItems,
  INSPECTION_KINDS,
  INSPECTION_NAMES,
} from '@towfolk/domain/inspections';
import { ROLE_NAMES } from '@towfolk/domain/staff';
import { PARTIES } from '@towfolk/domain/trips';
import { Panel } from '../../components/ui';

const IN_ORDER = (
  <Group gap={4} c="good" fw={500}>
    <IconCheck size={16} /> In order
  </Group>
);

const nothing = (words) => <Text c="dimmed">{words}</Text>;

function renderChecklistItem({ photos, checklist }, itemId) {
  if (photos.length === 0) return nothing('Not inspected');
  return checklist[itemId] ? IN_ORDER : <Badge color="bad">Left unchecked</Badge>;
}

function confirmationOf(inspection, party, timeZone) {
  if (inspection.staffConfirmedFor.includes(party)) return `By support: ${inspection.staffReason}`;
  if (party === 'owner' && inspection.autoConfirmed) return 'By silence (self-service)';
  const confirmedAt = inspection[`${party}ConfirmedAt`];
  return confirmedAt ? formatMoment(confirmedAt, timeZone) : nothing('Not yet');
}

const rowsFor = ({ type, priceTerms, timeZone }) => [
  ...listChecklistItems({ type, priceTerms }).map(({ id, label }) => [
    label,
    (inspection) => renderChecklistItem(inspection, id),
  ]),
  ...PARTIES.map((party) => [
    `${ROLE_NAMES[party]}’s notes`,
    (inspection) => inspection[`${party}Notes`] || nothing('None'),
  ]),
  [
    'Recorded, by the phone’s clock',
    ({ recordedAt }) => (recordedAt ? formatMoment(recordedAt, timeZone) : nothing('Unknown')),
  ],
  ['Received', ({ createdAt }) => formatMoment(createdAt, timeZone)],
  ...PARTIES.map((party) => [
    `${ROLE_NAMES[party]} confirmed`,
    (inspection) => confirmationOf(inspection, party, timeZone),
  ]),
];

export function ChecklistsPanel({ trip }) {
  const recorded = INSPECTION_KINDS.map((kind) => trip.inspections[kind]).filter(Boolean);
  return (
    <Panel title="Checklists and notes" flush>
      <Table layout="fixed" verticalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="46%">Item</Table.Th>
            {recorded.map(({ kind }) => (
              <Table.Th key={kind}>{INSPECTION_NAMES[kind]}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rowsFor(trip).map(([label, cell]) => (
            <Table.Tr key={label}>
              <Table.Td>{label}</Table.Td>
              {recorded.map((inspection) => (
                <Table.Td key={inspection.kind}>{cell(inspection)}</Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
