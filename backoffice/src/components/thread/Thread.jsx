import { Text } from '@mantine/core';
import { Loaded, RowsSkeleton } from '../layout/Loaded';
import { MoreButton } from '../layout/Paged';
import { Message } from './Message';
import classes from './Thread.module.css';

/** A conversation that rests at its newest message. Of its `people`, the first is on the left. */
export const Thread = ({ query, people, maxHeight }) => (
  <Loaded query={query} skeleton={<RowsSkeleton flex={1} />}>
    {(newestFirst) => (
      <div
        className={classes.scroller}
        style={{ maxHeight }}
        role="log"
        aria-label="Messages"
        tabIndex={0}
      >
        <div className={classes.messages}>
          <MoreButton query={query} label="Show earlier messages" />
          {newestFirst.toReversed().map((message) => (
            <Message key={message.id} message={message} people={people} />
          ))}
          {!newestFirst.length && <Text className={classes.event}>No messages yet.</Text>}
        </div>
      </div>
    )}
  </Loaded>
);
