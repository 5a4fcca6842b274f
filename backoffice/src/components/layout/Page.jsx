import { Group, Stack, Title } from '@mantine/core';
import { usePageTitle } from '../../hooks/usePageTitle';
import classes from './Page.module.css';

/** A scrolling page. `title` names the browser's tab. */
export function Page({ title, children }) {
  usePageTitle(title);
  return (
    <div className={classes.scroller}>
      <Stack gap="lg" className={classes.content}>
        {children}
      </Stack>
    </div>
  );
}

/** `children` are the page's actions. A `pinned` heading keeps them in reach on a long page. */
export const Heading = ({ picture, title, badges, subtitle, size = 'h1', pinned, children }) => (
  <Group justify="space-between" className={pinned && classes.pinned}>
    <Group wrap="nowrap" flex="1 1 280px" miw={0}>
      {picture}
      <Stack gap={4} miw={0}>
        <Title size={size} lineClamp={2} title={title}>
          {title}
        </Title>
        <Group gap={8} c="dimmed">
          {badges}
          <span>{subtitle}</span>
        </Group>
      </Stack>
    </Group>
    <Group gap="xs">{children}</Group>
  </Group>
);

/** A wide column and a narrow one, which moves below where the page is short of room. */
export const Columns = ({ side, children }) => (
  <div className={classes.columns}>
    <Stack miw={0}>{children}</Stack>
    <div className={classes.side}>{side}</div>
  </div>
);
