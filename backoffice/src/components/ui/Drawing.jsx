import { Group, Text, useComputedColorScheme } from '@mantine/core';
import { drawIllustration, drawMark } from '@towfolk/domain/drawings';

/** Decoration. `draw({ scheme })` gives the SVG. */
export function Drawing({ draw, width }) {
  const scheme = useComputedColorScheme();
  const source = `data:image/svg+xml,${encodeURIComponent(draw({ scheme }))}`;
  return <img src={source} alt="" width={width} />;
}

export const Illustration = ({ name, width }) => (
  <Drawing draw={(options) => drawIllustration(name, options)} width={width} />
);

export const Wordmark = ({ nameClassName }) => (
  <Group gap="xs" wrap="nowrap">
    <Drawing draw={drawMark} width={40} />
    <div className={nameClassName}>
      <Text fz="xl" fw={800} lh={1.1} lts="-0.02em">
        Towfolk
      </Text>
      <Text size="xs" c="dimmed" fw={500}>
        Back office
      </Text>
    </div>
  </Group>
);
