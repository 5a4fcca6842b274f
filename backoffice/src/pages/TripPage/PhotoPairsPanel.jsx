import { SimpleGrid, Stack, Text } from '@mantine/core';
import { INSPECTION_KINDS, pairBySide, photosOf, SIDE_NAMES } from '@towfolk/domain/inspections';
import { PhotoGrid, PhotoRow } from '../../components/photos/PhotoRow';
import { Panel } from '../../components/ui';

const Pair = ({ side, before, after }) => (
  <PhotoRow
    compare
    title={`${SIDE_NAMES[side]}, before and after`}
    items={[
      { photo: before, label: `${SIDE_NAMES[side]} at pickup` },
      { photo: after, label: `${SIDE_NAMES[side]} at return` },
    ]}
  />
);

const Extras = ({ kind, photos }) => (
  <Stack gap={6}>
    <Text size="sm" c="dimmed">
      {photos.length ? 'Extras' : 'No extras'} at {kind}
    </Text>
    <PhotoGrid title={`Extras at ${kind}`} photos={photos} columns={3} />
  </Stack>
);

export function PhotoPairsPanel({ inspections }) {
  if (!inspections.return) {
    return (
      <Panel title="Pickup photos">
        <PhotoGrid title="Pickup" photos={inspections.pickup.photos} />
      </Panel>
    );
  }
  const sets = INSPECTION_KINDS.map((kind) => inspections[kind].photos);
  const extras = sets.map((photos) => photosOf(photos, 'extra'));
  return (
    <Panel title="Pickup and return photos" note="Click a pair to zoom">
      {pairBySide(...sets).map((pair) => (
        <Pair key={`${pair.before?.id} ${pair.after?.id}`} {...pair} />
      ))}
      {extras.flat().length > 0 && (
        <SimpleGrid cols={2} spacing="xs">
          {INSPECTION_KINDS.map((kind, index) => (
            <Extras key={kind} kind={kind} photos={extras[index]} />
          ))}
        </SimpleGrid>
      )}
    </Panel>
  );
}
