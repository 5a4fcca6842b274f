import { Text } from '@mantine/core';

const Caption = ({ children }) =>
  children && (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );

/** A large number, with a `label` above it or a `note` below it. */
export const Figure = ({ label, note, children }) => (
  <div>
    <Caption>{label}</Caption>
    <Text fz={26} fw={800} lts="-0.02em" lh={1.25}>
      {children}
    </Text>
    <Caption>{note}</Caption>
  </div>
);
