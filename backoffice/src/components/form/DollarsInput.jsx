import { TextInput } from '@mantine/core';

export const DollarsInput = (props) => (
  <TextInput inputMode="decimal" autoComplete="off" leftSection="$" {...props} />
);
