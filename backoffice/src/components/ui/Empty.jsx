import { Stack, Text, ThemeIcon } from '@mantine/core';
import { Illustration } from './Drawing';

/** Fills a place that has nothing to show, with an illustration's name as `art` or with an icon. */
export const Empty = ({ art, icon: Icon, tone = 'neutral', title, text, children, ...rest }) => (
  <Stack align="center" justify="center" gap={6} p="xl" flex={1} ta="center" {...rest}>
    {art && <Illustration name={art} width={240} />}
    {Icon && (
      <ThemeIcon variant="light" color={tone} size={52} radius={52}>
        <Icon size={24} />
      </ThemeIcon>
    )}
    <Text fz={art ? 'xl' : 'lg'} fw={700} mt="xs">
      {title}
    </Text>
    <Text c="dimmed" maw={380} mb="xs">
      {text}
    </Text>
    {children}
  </Stack>
);

/** The small form, for a list inside a panel. */
export const NoneYet = ({ children }) => (
  <Text c="dimmed" px="lg" pb="lg">
    {children}
  </Text>
);
