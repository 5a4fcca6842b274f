import { Text } from '@mantine/core';
import { Link } from 'react-router';
import classes from './RecordLink.module.css';

/** A picture and two lines that open a person, a listing, a trip or a ticket. */
export const RecordLink = ({ to, picture, title, detail }) => (
  <Link to={to} className={classes.link}>
    {picture}
    <div>
      <Text fw={600} truncate title={title} className={classes.title}>
        {title}
      </Text>
      <Text size="sm" c="dimmed" truncate>
        {detail}
      </Text>
    </div>
  </Link>
);
